import {
  judgeFields,
  memberPathOf,
  ownerMayWrite,
  partsOf,
  pathOf,
  pathsDownTo,
  pickFields,
  readFields,
  stepsOf,
  valueAt,
  withCompanionFields,
  type EntityRules,
  type FieldValues,
  type OfferOutcome,
} from '@companion/domain';
import { readStamps, stampAt, writeStamps, type Stamps } from './stamps.ts';

/** More than two rows within their limits can have. */
const MOST_DIFFERENCES = 400;

interface StampedRow {
  fields: FieldValues;
  stamps?: string;
}

export type MergedOffer = Required<StampedRow> & Pick<OfferOutcome, 'leftOut'>;

/** Those of an offer's stamps that are about something which the owner may write. */
export function offeredStamps(rules: EntityRules, text: string | undefined): Stamps {
  const { protocol, byPath } = readStamps(text);
  const isEditable = (path: string): boolean =>
    ownerMayWrite(rules, path) && withCompanionFields(rules, [path]).includes(path);
  return { protocol, byPath: Object.fromEntries(Object.entries(byPath).filter(([path]) => isEditable(path))) };
}

/** Each path at which two rows differ: a value, or a member that only one of them has. */
function differingPaths(ours: unknown, theirs: unknown, steps: string[] = []): string[] {
  if (JSON.stringify(ours) === JSON.stringify(theirs)) return [];
  const [here, there] = [partsOf(ours), partsOf(theirs)];
  if (!here || !there) return [pathOf(steps)];
  const keys = new Set([...here.keys(), ...there.keys()]);
  return [...keys].flatMap((key) => differingPaths(here.get(key), there.get(key), [...steps, key]));
}

/**
 * Takes each value and list member that was edited later than the server's, so the order in which phones return does
 * not matter. Null if the offer has nothing newer.
 */
export function mergeOffer(rules: EntityRules, row: StampedRow, offer: StampedRow): MergedOffer | null {
  const [ours, theirs] = [readStamps(row.stamps), offeredStamps(rules, offer.stamps)];
  const later = Object.entries(theirs.byPath).filter(([path, stamp]) => stamp > stampAt(ours, path));
  const offered = later.length > 0 && readFields(rules, offer.fields);
  if (!offered) return null;

  const differing = withCompanionFields(rules, differingPaths(readFields(rules, row.fields), offered));
  if (differing.length > MOST_DIFFERENCES) return null;
  const isNewer = (path: string): boolean => stampAt(theirs, path) > stampAt(ours, path);
  const newer = differing.filter((path) => ownerMayWrite(rules, path) && isNewer(path));
  const removalsFirst = newer.toSorted(
    (a, b) => Number(valueAt(offered, stepsOf(a)) !== undefined) - Number(valueAt(offered, stepsOf(b)) !== undefined),
  );

  let { fields } = row;
  let leftOut: MergedOffer['leftOut'];
  const whole = judgeFields(rules, pickFields(offered, withCompanionFields(rules, removalsFirst)), fields);
  // Two sound rows can make an unsound one, such as a list that is too long. Then as much as fits is taken.
  for (const path of whole.refusal ? removalsFirst : []) {
    const edit = pickFields(offered, withCompanionFields(rules, [path]));
    const verdict = judgeFields(rules, edit, fields);
    if (verdict.refusal) leftOut = { ...verdict.refusal, fields: { ...leftOut?.fields, ...edit } };
    else fields = verdict.fields ?? fields;
  }
  if (!whole.refusal) fields = whole.fields ?? fields;

  const isGone = (path: string): boolean => {
    const member = memberPathOf(rules, path);
    return member !== undefined && member !== path && valueAt(fields, stepsOf(member)) === undefined;
  };
  const wasLeftOut = (path: string): boolean =>
    pathsDownTo(path).some((it) => Object.hasOwn(leftOut?.fields ?? {}, it));
  const taken = later.filter(([path]) => !isGone(path) && !wasLeftOut(path));
  const stamps = writeStamps({ ...ours, byPath: { ...ours.byPath, ...Object.fromEntries(taken) } }, fields);
  return { fields, stamps, leftOut };
}
