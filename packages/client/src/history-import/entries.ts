import type { DistanceUnit } from '@companion/domain';
import type { DateOrder } from './dates.ts';

export const MAX_HISTORY_BYTES = 16 * 2 ** 20;

/** One visit, still in the file's own words. */
export interface Entry {
  line: number;
  date: string;
  odometer: string;
  unit: string;
  services: string[];
  /** They add up to the visit's cost. */
  costs: string[];
  notes: string;
  shop: string;
  vehicle: string;
  /** Names the values that are not exact. */
  estimates?: string;
}

export interface Problem {
  /** Null when it concerns the whole file. */
  line: number | null;
  message: string;
}

export interface HistorySheet {
  entries: Entry[];
  problems: Problem[];
  /** What the file holds that is no part of a service history. */
  remarks: string[];
  unit?: DistanceUnit;
  dateOrder?: DateOrder;
  /** This app wrote it, so its services are names and not free text. */
  isOwnExport?: boolean;
}

/** Stops the reading of a file or of one row. Its message is written for the owner. */
export class Unreadable extends Error {}

export function quoted(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}
