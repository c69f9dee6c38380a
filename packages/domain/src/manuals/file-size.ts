import { formatCount } from '../basics/distance.ts';

/** "12 KB", "4.2 MB", "86 MB", in the thousands that a phone's storage screen uses. */
export function formatFileSize(bytes: number): string {
  if (bytes < 999_500) return `${Math.max(1, Math.round(bytes / 1e3))} KB`;
  return `${bytes < 9_950_000 ? (bytes / 1e6).toFixed(1) : formatCount(Math.round(bytes / 1e6))} MB`;
}
