import { nameKey } from '@companion/domain';

/** One spelling for a campaign, so that 20V-036, 20v036 and 20V036000 meet. A busy year goes on to 21V00A. */
export function campaignKey(code: string): string {
  const key = nameKey(code);
  return /^\d\d[A-Z]\w{3}$/.test(key) ? `${key}000` : key;
}
