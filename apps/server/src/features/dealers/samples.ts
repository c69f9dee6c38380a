import { crc32 } from 'node:zlib';
import { weekOf, type WeekHours } from '@companion/domain';
import { DEFAULT_SLOT_CAPACITY, type DealerListing } from './listing.ts';
import { zips } from './zips.ts';

const TRADES = ['Motors', 'Auto Center', 'Motor Company', 'Autoplex', 'Auto Group'];

/** Neither ZIP list names the towns of the territories. */
const TERRITORY_TOWNS = {
  '00901': 'San Juan, PR',
  '00717': 'Ponce, PR',
  '00680': 'Mayagüez, PR',
  '00802': 'St. Thomas, VI',
  '96913': 'Barrigada, GU',
};

function week(weekdays: string, saturday?: string, sunday?: string): WeekHours {
  return weekOf((day) => {
    const [opens, closes] = (day === 'saturday' ? saturday : day === 'sunday' ? sunday : weekdays)?.split('-') ?? [];
    return opens && closes ? [{ opens, closes }] : [];
  });
}

const WEEKS = [
  week('07:00-18:00', '08:00-16:00'),
  week('07:30-17:30', '08:00-13:00'),
  week('08:00-17:00'),
  week('07:00-21:00', '08:00-18:00', '10:00-16:00'),
];

/** The same invented dealers on every run, in real towns, with numbers that are set aside for fiction. */
export function sampleDealers(): DealerListing[] {
  const territories = Object.entries(TERRITORY_TOWNS).flatMap(([zip, town]) => {
    const area = zips().find(zip);
    return area ? [{ ...area, town, site: zip }] : [];
  });
  return [...zips().sampleSites(), ...territories].map(({ site, zip, town, lat, lng, timeZone }, place) => {
    const draw = (trait: string, choices: number): number => (crc32(`${site} ${trait}`) >>> 8) % choices;
    // Up to a mile and a half from the ZIP code's own point, where a search starts.
    const aside = (trait: string): number => (draw(trait, 400) - 200) / 10_000;
    return {
      id: `sample-${site}`,
      name: `${town.split(',')[0]} ${TRADES[place % TRADES.length]}`,
      address: `${100 + 10 * draw('street', 90)} Sample Street, ${town} ${zip}`,
      lat: Number((lat + aside('north')).toFixed(4)),
      lng: Number((lng + aside('east')).toFixed(4)),
      // 0199 is the sample roadside number.
      phone: `800-555-0${100 + draw('phone', 99)}`,
      hours: WEEKS[draw('hours', WEEKS.length)] ?? null,
      timeZone,
      certifiedRepair: draw('repair', 5) < 2,
      slotCapacity: DEFAULT_SLOT_CAPACITY,
      sample: true,
    };
  });
}
