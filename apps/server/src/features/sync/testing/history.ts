import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  CallFailure,
  createApi,
  EditRefused,
  listNotSynced,
  problemFailure,
  readSyncProgress,
  retryNotSynced,
  timeoutFailure,
  type Api,
  type NotSyncedItem,
  type Transport,
} from '@companion/client';
import { CANNED_VINS, memoryDevice, steppedPhone, testVehicle, type SteppedPhone } from '@companion/client/testing';
import {
  DRIVER_ROW_ID,
  rulesOf,
  type EntityName,
  type OfferOutcome,
  type RowChange,
  type SyncReply,
} from '@companion/domain';
import { sql } from 'kysely';
import { Referee } from './referee.ts';
import { newChange, OIL_CHANGE, PHOTO, type SyncServer } from './sync-server.ts';

const OWNER_ACTS = ['create', 'update', 'remove', 'driver', 'invalid', 'retry'] as const;
export const FAULTS = ['lostRequest', 'lostReply', 'repeated', 'late', 'tooLarge', 'editMeanwhile', 'killed'] as const;
export type Fault = (typeof FAULTS)[number] | 'none';

export interface Step {
  act: (typeof OWNER_ACTS)[number] | 'sync' | 'addVehicle' | 'deliverLate' | 'switchAccount' | 'backUp' | 'restore';
  phone: number;
  /** Choose among whatever exists by then. */
  picks: [number, number];
  /** What happens to each of the step's messages in turn. */
  faults: Fault[];
}

const TEXT_FIELDS: Record<string, string[]> = {
  vehicle: ['nickname', 'color'],
  record: ['notes', 'performedBy'],
  insurancePolicy: ['insurer', 'policyNumber'],
  driver: ['name'],
};
const CLOCK_ERRORS_MS = [0, 4e11, -4e11];
const VINS = [CANNED_VINS.jeep2016, CANNED_VINS.ram2011];

const pick = <Item>(items: Item[], number: number): Item | undefined => items[number % items.length];

/** A refusal or a lost message is part of a history. Any other error ends it. */
function passRefusal(error: unknown): void {
  if (!(error instanceof EditRefused || (error instanceof CallFailure && error.kind !== 'server'))) throw error;
}

interface Account {
  id: string;
  referee: Referee;
  phones: SteppedPhone[];
  held: NotSyncedItem[];
}

/** Three phones, each able to sign in to either of two accounts, and the network between them and one server. */
export class History {
  readonly #server: SyncServer;
  readonly #devices = CLOCK_ERRORS_MS.map((error) => memoryDevice(() => new Date(Date.now() + error)));
  readonly #accounts: Account[];
  readonly #signedInTo = [0, 0, 1];
  readonly #lateMessages: (() => Promise<unknown>)[] = [];
  readonly #backups: { file: string; receipts: Set<string>[] }[] = [];
  /** Both accounts use the same vehicle ids, so that a query which forgets the account is noticed. */
  readonly #vehicleIds: string[] = [];
  readonly #vehiclesAdded = [0, 0];
  #marks = 0;

  constructor(server: SyncServer, accountIds: string[]) {
    this.#server = server;
    const open = (id: string): SteppedPhone[] => this.#devices.map((device) => steppedPhone(id, device));
    this.#accounts = accountIds.map((id) => ({ id, referee: new Referee(), phones: open(id), held: [] }));
  }

  async take(step: Step): Promise<void> {
    await this.#take(step).catch(passRefusal);
  }

  /** Lets every phone sync undisturbed, and checks that all agree. */
  async settle(): Promise<void> {
    for (const deliver of this.#lateMessages) await deliver().catch(passRefusal);
    for (const account of this.#accounts) {
      const api = createApi(this.#watched(account), { token: () => null });
      for (const phone of [...account.phones, ...account.phones]) {
        await phone.exchangeRows(api);
        await phone.moveFiles(api).catch((error: CallFailure) => assert.equal(error.kind, 'notFound'));
      }
      const rows = await this.#server.rowsOf(account.id);
      const live = rows.filter(({ fields }) => fields);
      for (const phone of account.phones) {
        const { store } = phone;
        await phone.moveFiles(api);
        await store.sweepFiles();
        const here = (await this.#liveRows(phone)).map((row) => ({ ...row, fields: JSON.parse(row.fields ?? '') }));
        assert.deepEqual(new Map(here.map((row) => [row.id, row])), new Map(live.map((row) => [row.id, row])));
        assert.equal((await readSyncProgress(store)).unsent, 0, 'the outbox did not drain');
        for (const { id, fields } of live.filter(({ entity }) => rulesOf(entity)?.hasFile)) {
          assert.equal(await store.device.sha256Hex((await store.files.read(id)) ?? new Uint8Array()), fields?.sha256);
        }
        account.held.push(...(await listNotSynced(store)));
      }
      const foreign = `"#${1 - this.#accounts.indexOf(account)}-`;
      assert(!JSON.stringify([rows, account.held]).includes(foreign), 'an edit crossed accounts');
      account.referee.checkEnd(rows, account.held);
    }
  }

  close(): void {
    for (const device of this.#devices) for (const database of device.databases.values()) database.close();
  }

  async #take(step: Step): Promise<unknown> {
    const [first] = step.picks;
    const accountAt = this.#signedInTo[step.phone]!;
    const account = this.#accounts[accountAt]!;
    const phone = account.phones[step.phone]!;
    const api = this.#faultyApi(account, step);
    switch (step.act) {
      case 'sync':
        await phone.exchangeRows(api);
        await phone.store.sweepFiles();
        return phone.moveFiles(api);
      case 'addVehicle': {
        await phone.exchangeRows(api);
        const id = (this.#vehicleIds[this.#vehiclesAdded[accountAt]!++] ??= randomUUID());
        const added = await api.addVehicle({ body: testVehicle({ id, vin: pick(VINS, first) }) });
        await phone.exchangeRows(api);
        return account.referee.acknowledged(added.id);
      }
      case 'deliverLate':
        return pick(this.#lateMessages, first)?.();
      case 'switchAccount':
        return (this.#signedInTo[step.phone] = 1 - accountAt);
      case 'backUp': {
        const receipts = this.#accounts.map(({ referee }) => new Set(referee.receipts));
        return this.#backups.push({ file: await this.#server.backUp(), receipts });
      }
      case 'restore': {
        this.#backups.splice((first % this.#backups.length) + 1);
        const backup = this.#backups.at(-1);
        if (backup) await this.#server.restore(backup.file);
        return backup?.receipts.forEach((receipts, at) => this.#accounts[at]!.referee.restored(receipts));
      }
      default:
        return this.#edit(account, step);
    }
  }

  async #edit(account: Account, { act, phone: at, picks: [first, second] }: Step): Promise<unknown> {
    const { referee } = account;
    const { store } = account.phones[at]!;
    const mark = `#${this.#accounts.indexOf(account)}-${++this.#marks}`;
    const rows = await this.#liveRows(account.phones[at]!);
    const row = pick(rows, first);
    const write = async (entity: string, rowId: string, parentId: string | null, given = {}): Promise<void> => {
      const field = pick(TEXT_FIELDS[entity] ?? [], second);
      if (!field) return;
      await store.edit((editor) => editor.create(entity as EntityName, parentId, { ...given, [field]: mark }, rowId));
      referee.link(rowId, parentId);
      referee.edited({ phone: at, rowId, field, mark });
    };
    if (act === 'driver') return write('driver', DRIVER_ROW_ID, null);
    if (act === 'retry') {
      const item = pick(await listNotSynced(store), first);
      if (!item) return;
      account.held.push(item);
      const otherVehicle = pick(await store.list('vehicle'), second)?.id;
      const isOrphan = item.reason === 'deleted' && rulesOf(item.rows[0]?.entity ?? '')?.parent === 'vehicle';
      await retryNotSynced(store, item, isOrphan ? otherVehicle : undefined);
      for (const { id, parentId } of await this.#liveRows(account.phones[at]!)) referee.link(id, parentId);
      return;
    }
    if (!row) return;
    const { id, entity, parentId } = row;
    if (act === 'update') return write(entity, id, parentId);
    if (act === 'remove') return store.edit((editor) => editor.remove(id)).then(() => referee.removed(at, id));
    if (act === 'invalid') {
      // As a release with other rules would have queued it.
      const change = newChange('update', entity, { rowId: id, parentId });
      const queued = { ...change, fields: JSON.stringify({ unheardOf: true }) };
      return (await store.db()).insertInto('outbox').values(queued).execute();
    }
    if (entity === 'record')
      return referee.link(await store.addPhoto('receiptPhoto', id, Buffer.from(mark), PHOTO), id);
    const vehicleId = entity === 'vehicle' ? id : rows.find((other) => other.entity === 'vehicle')?.id;
    if (vehicleId && second % 3 === 0) return write('insurancePolicy', randomUUID(), vehicleId);
    if (vehicleId) return write('record', randomUUID(), vehicleId, OIL_CHANGE);
  }

  async #liveRows({
    store,
  }: SteppedPhone): Promise<{ id: string; entity: string; parentId: string | null; fields: string | null }[]> {
    const live = (await store.db()).selectFrom('rows').where('fields', 'is not', null);
    return live
      .select(['id', 'entity', 'parentId', 'fields'])
      .orderBy(sql`rowid`)
      .execute();
  }

  /** Shows the referee every call that reaches the server, and the server's rows after it. */
  #watched({ id, referee }: Account): Transport {
    const transport = this.#server.transportFor(id);
    return async (name, input) => {
      const reply = await transport(name, input, null);
      if (name === 'sync') referee.sawSync((input.body as { changes: RowChange[] }).changes, reply as SyncReply);
      if (name === 'offerRows') referee.sawOffers((reply as { outcomes: OfferOutcome[] }).outcomes);
      referee.checkServer(await this.#server.rowsOf(id));
      return reply;
    };
  }

  #faultyApi(account: Account, step: Step): Api {
    const transport = this.#watched(account);
    const faults = [...step.faults];
    const faulty: Transport = async (name, input) => {
      const fault = faults.shift() ?? 'none';
      const deliver = (): Promise<unknown> => transport(name, input, null);
      if (fault === 'late' || fault === 'repeated') this.#lateMessages.push(deliver);
      if (fault === 'late' || fault === 'lostRequest') throw timeoutFailure();
      if (fault === 'tooLarge') throw problemFailure({ status: 413, detail: 'Too large.' });
      const reply = await deliver();
      if (fault === 'editMeanwhile') await this.take({ ...step, act: pick([...OWNER_ACTS], step.picks[1])! });
      if (fault === 'killed') {
        await account.phones[step.phone]!.store.close();
        account.phones[step.phone] = steppedPhone(account.id, this.#devices[step.phone]!);
      }
      if (fault === 'lostReply' || fault === 'killed') throw timeoutFailure();
      return reply;
    };
    return createApi(faulty, { token: () => null });
  }
}
