import { joinEdits, pathsDownTo, stepsOf, SYNC_PROTOCOL, valueAt, type FieldValues } from '@companion/domain';
import { z } from 'zod';
import { rankAt, rankOf } from './epochs.ts';

const STAMPS_PER_RANK = 1e9;
const REMOVALS_KEPT = 100;

/** Which edit last set each part of a row. Phones hand them back after a restore, so that offers merge in any order. */
export interface Stamps {
  /** The latest that has written the row. */
  protocol: number;
  /** A number that grows with every edit. A member's stamp also stands for its values. */
  byPath: Record<string, number>;
}

// One short of the largest safe number, so that there is always a next one.
const stampsSchema = z.record(
  z.string(),
  z
    .int()
    .min(0)
    .max(Number.MAX_SAFE_INTEGER - 1),
);

/** Text that a phone has spoiled counts as no stamps, so it wins nothing. */
export function readStamps(text: string | undefined): Stamps {
  try {
    const { $protocol: protocol = 1, ...byPath } = stampsSchema.parse(JSON.parse(text ?? '{}'));
    return { protocol, byPath };
  } catch {
    return { protocol: 1, byPath: {} };
  }
}

/** A removed list member keeps its stamp, so that an older offer cannot bring it back. The oldest of those go. */
export function writeStamps({ protocol, byPath }: Stamps, fields: FieldValues): string {
  const removals = Object.entries(byPath).filter(([path]) => valueAt(fields, stepsOf(path)) === undefined);
  const kept = { $protocol: Math.max(protocol, SYNC_PROTOCOL), ...byPath };
  for (const [path] of removals.toSorted((a, b) => b[1] - a[1]).slice(REMOVALS_KEPT))
    Reflect.deleteProperty(kept, path);
  return JSON.stringify(kept);
}

/** What was set apart goes by its own stamps. Only the rest goes by the stamp of the whole group or list. */
export function isLaterAt(path: string, one: Stamps, other: Stamps): boolean {
  const [name = path, ...below] = pathsDownTo(path);
  const lead = (paths: string[]): number => {
    const latest = ({ byPath }: Stamps): number => Math.max(0, ...paths.map((it) => byPath[it] ?? 0));
    return latest(one) - latest(other);
  };
  return (lead(below) || lead([name])) > 0;
}

export interface WriteMoment {
  epoch: string;
  version: number;
  now: Date;
}

/**
 * Marks paths as set by an edit. Its stamp passes every other on the row, and all from earlier epochs. Another tool's
 * rollback starts no epoch and repeats the numbers, so there only the server's clock tells the later edit.
 */
export function stampEdit(text: string | undefined, paths: string[], fields: FieldValues, moment: WriteMoment): string {
  const { protocol, byPath } = readStamps(text);
  const stamp = Math.max(
    rankOf(moment.epoch) * STAMPS_PER_RANK + moment.version,
    Math.floor(rankAt(moment.now) * STAMPS_PER_RANK),
    ...Object.values(byPath).map((earlier) => earlier + 1),
  );
  const stamped = (some: string[]): Stamps['byPath'] => Object.fromEntries(some.map((path) => [path, stamp]));
  const apart = joinEdits(byPath, stamped(paths.filter((path) => path.includes('/'))));
  return writeStamps({ protocol, byPath: { ...apart, ...stamped(paths) } }, fields);
}
