import { dealerIdSchema, phoneNumberSchema, textOfAtMost, WEEKDAYS, type Weekday } from '@companion/domain';
import { z } from 'zod';
import { numberCell, optionalCell, yesNoCell, type CsvLayout } from '../../imports/index.ts';
import { remember } from '../../remember.ts';

const words = textOfAtMost(200)
  .min(1, 'It is empty.')
  .transform((text) => text.replace(/\s+/g, ' '));

/** A spreadsheet drops leading zeros, from five digits and from nine. */
const zipCell = z
  .string()
  .regex(/^(?:\d{3,5}(?:[ -]\d{4})?|\d{7,9})$/, 'Write a ZIP code of five or nine digits.')
  .transform((zip) => (zip.length > 5 ? zip.slice(0, -4).replace(/\D/, '') : zip).padStart(5, '0'));

const phoneCell = phoneNumberSchema
  .refine((phone) => phone.replace(/\D/g, '').length >= 10, 'Write the number with its area code.')
  .transform((phone) => {
    const parts = /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/.exec(phone.replace(/[^\d+]/g, ''));
    return parts ? parts.slice(1).join('-') : phone;
  });

function degreesCell(limit: number): z.ZodType<number, string> {
  const message = `Write decimal degrees from -${limit} to ${limit}.`;
  const degreesSchema = z
    .string()
    .regex(/^[-−+]?\d+(?:[.,]\d+)?°?$/, message)
    .transform((text) => parseFloat(text.replace('−', '-').replace(',', '.')))
    .refine((degrees) => Math.abs(degrees) <= limit, message);
  // Three decimals are about 100 meters.
  return numberCell(degreesSchema, 3);
}

/** "EST" is a real zone that never changes its clocks, which is not what a list means by it. */
function readZone(name: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    return name.includes('/') ? timeZone : undefined;
  } catch {
    return undefined;
  }
}

const zoneCell = z
  .string()
  .transform(remember(readZone))
  .pipe(z.string('Write a zone such as America/Chicago, or leave it empty to go by the ZIP code.'));

const capacityCell = z
  .string()
  .regex(/^\d{1,3}(?:[.,]0+)?$/, 'Write a whole number from 0 to 999.')
  .transform((text) => parseInt(text));

const hoursCell = textOfAtMost(100).default('');
type HoursColumn = `${Weekday}${'' | 'Open' | 'Close'}`;

const hoursHeadings = WEEKDAYS.flatMap((day): [HoursColumn, string[]][] => {
  const names = new Set([day, ...[3, 4, 5].map((length) => day.slice(0, length))]);
  const headings = (...ends: string[]): string[] => [...names].flatMap((name) => ends.map((end) => `${name} ${end}`));
  return [
    [day, [...headings('', 'hours'), ...[...names].map((name) => `hours ${name}`)]],
    [`${day}Open`, headings('open', 'opens', 'start')],
    [`${day}Close`, headings('close', 'closes', 'end')],
  ];
});

const rowSchema = z.object({
  // Not a number cell: 4E-12 is a valid code, and a dealer whose id changes leaves the network.
  id: words.pipe(dealerIdSchema),
  name: words,
  address: words,
  city: words,
  state: words,
  zip: numberCell(zipCell),
  phone: numberCell(phoneCell),
  lat: optionalCell(degreesCell(90)).default(null),
  lng: optionalCell(degreesCell(180)).default(null),
  timeZone: optionalCell(zoneCell).default(null),
  certifiedRepair: optionalCell(yesNoCell).default(null),
  slotCapacity: optionalCell(numberCell(capacityCell)).default(null),
  ...(Object.fromEntries(hoursHeadings.map(([column]) => [column, hoursCell])) as Record<
    HoursColumn,
    typeof hoursCell
  >),
});
export type DealerRow = z.output<typeof rowSchema>;

export const dealerLayout: CsvLayout<typeof rowSchema> = {
  row: rowSchema,
  aliases: {
    id: ['dealer id', 'dealer code', 'code'],
    name: ['dealer name', 'dealer'],
    address: ['street', 'street address', 'address 1'],
    zip: ['zip code', 'postal code'],
    phone: ['phone number', 'telephone'],
    lat: ['latitude'],
    lng: ['longitude', 'lon', 'long'],
    timeZone: ['tz'],
    certifiedRepair: ['certified'],
    slotCapacity: ['capacity'],
    ...Object.fromEntries(hoursHeadings),
  },
};
