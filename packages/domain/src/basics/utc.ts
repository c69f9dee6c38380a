import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** For arithmetic and formatting that this device's time zone must not touch. */
export function inUtc(time: string | number): Dayjs {
  return dayjs.utc(time);
}
