import { randomUUID } from 'node:crypto';
import type { LocalStore } from '@companion/client';
import { DRIVER_ROW_ID, type EntityName, type FieldValues } from '@companion/domain';
import { sql } from 'kysely';
import type { Referee } from './referee.ts';
import { newChange, OIL_CHANGE, PHOTO } from './sync-server.ts';

export interface PhoneRow {
  id: string;
  entity: string;
  parentId: string | null;
  fields: FieldValues;
}

/** Where an owner can type: in today's release, and in the later one alone. A star stands for a list member. */
const TEXT_PATHS: Record<string, [today: string[], later: string[]]> = {
  vehicle: [['nickname', 'color'], ['engine']],
  record: [['notes', 'performedBy', 'serviceTypes/*'], ['mechanic']],
  insurancePolicy: [['insurer', 'policyNumber'], []],
  driver: [['name', 'ownRoadsideName'], []],
  accidentReport: [
    ['otherParty/phone', 'otherParty/policyNumber', 'police/badge', 'witnesses/*/name', 'witnesses/*/phone'],
    ['otherParty/email', 'witnesses/*/email'],
  ],
  paper: [[], ['title']],
  photoNote: [[], ['title']],
};

export const pick = <Item>(items: Item[], number: number): Item | undefined => items[number % items.length];

export async function liveRows(store: LocalStore): Promise<PhoneRow[]> {
  const live = (await store.db()).selectFrom('rows').where('fields', 'is not', null);
  const stored = await live
    .select(['id', 'entity', 'parentId', 'fields'])
    .orderBy(sql`rowid`)
    .execute();
  return stored.map((row) => ({ ...row, fields: JSON.parse(row.fields ?? '') }));
}

export interface Owner {
  store: LocalStore;
  phone: number;
  isLater: boolean;
  referee: Referee;
  /** A text that no other edit writes. */
  mark: string;
  picks: [number, number];
}

async function save(owner: Owner, row: Omit<PhoneRow, 'fields'>, fields: FieldValues, path?: string): Promise<void> {
  const { store, referee, phone, mark } = owner;
  await store.edit((editor) => editor.create(row.entity as EntityName, row.parentId, fields, row.id));
  referee.link(row.id, row.parentId);
  if (path) referee.edited({ phone, rowId: row.id, path, mark });
}

const witnessesOf = ({ fields }: PhoneRow): { id: string }[] => (fields.witnesses as { id: string }[]) ?? [];

async function type(owner: Owner, row: PhoneRow, given: FieldValues = {}): Promise<void> {
  const { isLater, mark, picks } = owner;
  const [today = [], later = []] = TEXT_PATHS[row.entity] ?? [];
  const isNew = Object.keys(row.fields).length === 0;
  const paths = [...today, ...(isLater ? later : [])].filter((path) => !isNew || !path.includes('/'));
  const member = row.entity === 'record' ? mark : pick(witnessesOf(row).toReversed().slice(0, 2), picks[0])?.id;
  const path = pick(paths, picks[1])?.replace('*', member ?? '*');
  if (path && !path.includes('*')) await save(owner, row, { ...given, [path]: mark }, path);
}

function newRow(entity: string, parentId: string | null, id: string = randomUUID()): PhoneRow {
  return { id, entity, parentId, fields: {} };
}

async function create(owner: Owner, rows: PhoneRow[], row: PhoneRow): Promise<void> {
  const { store, referee, isLater, mark, picks } = owner;
  const photoEntity = { record: 'receiptPhoto', paper: isLater && 'paperPhoto' }[row.entity];
  if (photoEntity) {
    return referee.link(await store.addPhoto(photoEntity as 'receiptPhoto', row.id, Buffer.from(mark), PHOTO), row.id);
  }
  if (row.entity === 'receiptPhoto' && isLater) return type(owner, newRow('photoNote', row.id));
  const vehicleId = row.entity === 'vehicle' ? row.id : rows.find(({ entity }) => entity === 'vehicle')?.id;
  if (!vehicleId) return;
  const kind = picks[1] % 5;
  if (kind === 0) return type(owner, newRow('insurancePolicy', vehicleId));
  if (kind === 2 && isLater) return type(owner, newRow('paper', vehicleId));
  if (kind === 3 && isLater) return type(owner, newRow('record', vehicleId), { ...OIL_CHANGE, odometer: null });
  if (kind !== 1) return type(owner, newRow('record', vehicleId), OIL_CHANGE);
  // Some lists start nearly full, so that two phones together pass the limit.
  const witnesses = Array.from({ length: picks[0] % 3 === 0 ? 9 : 1 }, (_, at) => ({ id: `w${at}` }));
  const report = { occurredAt: PHOTO.takenAt, witnesses, description: mark, ...(isLater && { status: 'settled' }) };
  return save(owner, newRow('accidentReport', vehicleId), report, 'description');
}

async function changeWitnesses(owner: Owner, report: PhoneRow): Promise<void> {
  const { referee, phone, mark, picks } = owner;
  const leaving = picks[1] % 3 === 0 && pick(witnessesOf(report).toReversed().slice(0, 2), picks[0]);
  const id = leaving ? leaving.id : mark.replaceAll(/\W/g, '_');
  const path = `witnesses/${id}`;
  await save(owner, report, { [path]: leaving ? null : { id, name: mark } }, leaving ? undefined : `${path}/name`);
  if (leaving) referee.edited({ phone, rowId: report.id, path });
}

export const OWNER_EDITS = ['create', 'update', 'report', 'witnesses', 'remove', 'driver', 'invalid'] as const;

/** One edit by an owner, to whatever their phone has by then. */
export async function makeEdit(act: (typeof OWNER_EDITS)[number], owner: Owner): Promise<unknown> {
  const { store, referee, phone, picks } = owner;
  if (act === 'driver') return type(owner, newRow('driver', null, DRIVER_ROW_ID));
  const rows = (await liveRows(store)).filter(({ entity }) => owner.isLater || !/^(paper|photoNote)/.test(entity));
  const isAboutReport = act === 'report' || act === 'witnesses';
  const row = pick(isAboutReport ? rows.filter(({ entity }) => entity === 'accidentReport') : rows, picks[0]);
  if (!row) return;
  if (act === 'create') return create(owner, rows, row);
  if (act === 'witnesses') return changeWitnesses(owner, row);
  if (act === 'remove') return store.edit((editor) => editor.remove(row.id)).then(() => referee.removed(phone, row.id));
  if (act !== 'invalid') return type(owner, row);
  // As a release with a fault would have queued it.
  const change = newChange('update', row.entity, { rowId: row.id, parentId: row.parentId });
  const queued = { ...change, fields: JSON.stringify({ unheardOf: true }) };
  return (await store.db()).insertInto('outbox').values(queued).execute();
}
