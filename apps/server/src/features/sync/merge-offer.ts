import {
  changedFields,
  fieldNameOf,
  judgeFields,
  memberPathOf,
  missingMemberOf,
  ownerMayWrite,
  partsOf,
  pathOf,
  pickFields,
  readFields,
  stepsOf,
  withCompanionFields,
  withIdsOfAlike,
  type EntityRules,
  type FieldValues,
  type OfferOutcome,
} from '@companion/domain';
import { isLaterAt, readStamps, writeStamps, type Stamps } from './stamps.ts';

/** More than two rows within their limits can have. */
const MOST_DIFFERENCES = 200;

interface StampedRow {
  fields: FieldValues;
  stamps?: string;
}

export type MergedOffer = Required<StampedRow> & Pick<OfferOutcome, 'leftOut'>;

/**
 * An offer as this server reads it, with only those stamps that are about something which the owner may write.
 * A list that has lost its ids takes those of `ours`. Its other members stand for the ones that its stamps name.
 */
export function readOffer(
  rules: EntityRules,
  offer: StampedRow,
  ours: FieldValues = {},
): { fields: FieldValues | null; stamps: Stamps } {
  const { protocol, byPath: given } = readStamps(offer.stamps);
  const isEditable = (path: string): boolean =>
    ownerMayWrite(rules, path) && withCompanionFields(rules, [path]).includes(path);
  const byPath = new Map(Object.entries(given).filter(([path]) => isEditable(path)));
  const idless = Object.keys(rules.schema.shape).filter(
    (name) => Array.isArray(offer.fields[name]) && !partsOf(offer.fields[name]),
  );
  const named = idless.map((name) => [name, withIdsOfAlike(ours[name], offer.fields[name])]);
  const fields = readFields(rules, { ...offer.fields, ...Object.fromEntries(named) });
  for (const name of idless) {
    const members = partsOf(fields?.[name]) ?? new Map();
    const unplaced = [...byPath].filter(
      ([path]) => fieldNameOf(path) === name && memberPathOf(rules, path) && !members.has(stepsOf(path)[1]),
    );
    for (const [path] of unplaced) byPath.delete(path);
    const strangers = unplaced.length > 0 ? [...members.keys()].filter((id) => !partsOf(ours[name])?.has(id)) : [];
    const latest = Math.max(...unplaced.map(([, stamp]) => stamp));
    for (const id of strangers) byPath.set(pathOf([name, id]), latest);
  }
  return { fields, stamps: { protocol, byPath: Object.fromEntries(byPath) } };
}

/**
 * Takes each value and list member that was edited later than the server's, so the order in which phones return does
 * not matter. Null if the offer has nothing newer.
 */
export function mergeOffer(rules: EntityRules, row: StampedRow, offer: StampedRow): MergedOffer | null {
  const ours = readStamps(row.stamps);
  const hasNews = Object.entries(readStamps(offer.stamps).byPath).some(([path, at]) => at > (ours.byPath[path] ?? 0));
  const before = hasNews && readFields(rules, row.fields);
  if (!before) return null;
  const { fields: offered, stamps: theirs } = readOffer(rules, offer, before);
  if (!offered) return null;

  const differing = withCompanionFields(rules, Object.keys(changedFields(before, offered)));
  if (differing.length > MOST_DIFFERENCES) return null;
  const newer = differing.filter((path) => ownerMayWrite(rules, path) && isLaterAt(path, theirs, ours));

  let { fields } = row;
  let leftOut: MergedOffer['leftOut'];
  function take(paths: string[]): MergedOffer['leftOut'] {
    const edit = pickFields(offered, withCompanionFields(rules, paths));
    const verdict = judgeFields(rules, edit, fields);
    if (verdict.refusal) return { ...verdict.refusal, fields: { ...leftOut?.fields, ...edit } };
    fields = verdict.fields ?? fields;
    return undefined;
  }
  // Two sound rows can make an unsound one, such as a list that is too long. Then each field that fits is taken.
  for (const name of take(newer) ? new Set(newer.map(fieldNameOf)) : []) {
    leftOut = take(newer.filter((path) => fieldNameOf(path) === name)) ?? leftOut;
  }

  const unfit = new Set(Object.keys(leftOut?.fields ?? {}).map(fieldNameOf));
  const taken = Object.entries(theirs.byPath).filter(
    ([path, stamp]) =>
      stamp > (ours.byPath[path] ?? 0) && !unfit.has(fieldNameOf(path)) && !missingMemberOf(rules, fields, path),
  );
  const stamps = writeStamps({ ...ours, byPath: { ...ours.byPath, ...Object.fromEntries(taken) } }, fields);
  return { fields, stamps, leftOut };
}
