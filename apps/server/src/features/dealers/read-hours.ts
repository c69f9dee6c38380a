import type { Shift } from '@companion/domain';
import { OperatorError } from '../../operator-error.ts';

const DAY = 24 * 60;
const TEN_O_CLOCK = 10 * 60;
const NOON = 12 * 60;
const LATEST_NIGHT_CLOSING = 4 * 60;

const CLOSED = /^(?:closed|none|n\/?a|[-–—]+)?$/;
const ALL_DAY = /^(?:open )?24 ?(?:h|hrs|hours|\/7)$/;
const TIME = /^(\d{1,2})(?:[:.]?([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

interface TypedTime {
  minutes: number;
  /** `bare` is a time such as 5:30, which could be morning or afternoon. */
  style: '12-hour' | '24-hour' | 'bare';
}

function readTime(text: string): TypedTime {
  const [, digits = '', minute = '0', half] = TIME.exec(text.replace('noon', '12pm').replace('midnight', '12am')) ?? [];
  const hour = Number(digits);
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + Number(minute);
  if (!digits || minutes > DAY || (half && hour > 12)) {
    throw new OperatorError('Write hours such as 8:30 AM - 6 PM, 08:30-18:00, Closed or 24 hours.');
  }
  return { minutes, style: half ? '12-hour' : hour > 12 || digits.startsWith('0') ? '24-hour' : 'bare' };
}

function readingsOf(time: TypedTime, other: TypedTime): number[] {
  const followsOther = other.style === '24-hour' && (other.minutes > NOON || time.minutes >= TEN_O_CLOCK);
  const isSettled = time.style !== 'bare' || time.minutes >= NOON || followsOther;
  return isSettled ? [time.minutes] : [time.minutes, time.minutes + NOON];
}

/** A shift that ends the next day is believed only if it ends in the small hours, or is a night shift. */
function isPlausible(opens: number, closes: number, isSettled: boolean): boolean {
  return opens < closes || (isSettled && opens !== closes && (closes <= LATEST_NIGHT_CLOSING || opens >= NOON));
}

function clockTime(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

function readShift(text: string): Shift {
  const [start = '', ...rest] = text.split(/ ?(?:[-–—]|to) ?/);
  const [from, to] = [readTime(start), readTime(rest.join('-'))];
  const pairs = readingsOf(from, to).flatMap((opens) => readingsOf(to, from).map((closes) => ({ opens, closes })));
  const [shift, another] = pairs.filter(({ opens, closes }) => isPlausible(opens, closes, pairs.length === 1));
  if (another) throw new OperatorError('It could be morning or afternoon. Write AM or PM after both times.');
  if (!shift)
    throw new OperatorError('It does not close after it opens. Check AM and PM, or write Closed or 24 hours.');
  return { opens: clockTime(shift.opens), closes: clockTime(shift.closes) };
}

/** One day's hours as people write them. A time that could mean two things is refused. */
export function readDayHours(typed: string): Shift[] {
  const text = typed.toLowerCase().replace(/\s+/g, ' ').trim();
  if (CLOSED.test(text)) return [];
  if (ALL_DAY.test(text)) return [{ opens: '00:00', closes: '00:00' }];
  return text
    .split(/ ?(?:[,;&/]|and) ?/)
    .map(readShift)
    .sort((a, b) => a.opens.localeCompare(b.opens));
}

/** For lists that give the opening and the closing time a column each. */
export function joinHours(opens: string, closes: string): string {
  const isWords = !/\d|noon|midnight/i.test(opens + closes) || ALL_DAY.test(opens.toLowerCase());
  return isWords ? opens || closes : `${opens}-${closes}`;
}
