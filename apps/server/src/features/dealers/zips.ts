import { join } from 'node:path';
import type { Coordinates } from '@companion/domain';
import { openReference } from '../../db/reference.ts';
import { REFERENCE_DIR } from '../../folders.ts';

export const ZIPS_PATH = join(REFERENCE_DIR, 'zips.sqlite');

export interface ZipArea extends Coordinates {
  zip: string;
  /** Such as "Allston, MA". The territories have none. */
  town: string | null;
  timeZone: string;
}

export interface Zips {
  find: (zip: string) => ZipArea | undefined;
  /** Looks about 30 miles around. */
  nearest: (position: Coordinates) => ZipArea | undefined;
  sampleSites: () => (ZipArea & { site: string; town: string })[];
}

function open(): Zips {
  const db = openReference(ZIPS_PATH, 'ZIP');
  const byCode = db.prepare<[string], ZipArea>('select * from zip where zip = ?');
  const byPosition = db.prepare<Coordinates, ZipArea>(`
    select * from zip where lat between :lat - 0.5 and :lat + 0.5 and lng between :lng - 0.5 and :lng + 0.5
    order by (lat - :lat) * (lat - :lat) + (lng - :lng) * (lng - :lng) limit 1`);
  const sites = db.prepare<[], ZipArea & { site: string; town: string }>(
    'select * from sample_site join zip using (zip) order by site',
  );
  return {
    find: (zip) => byCode.get(zip),
    nearest: (position) => byPosition.get(position),
    sampleSites: () => sites.all(),
  };
}

let opened: Zips | undefined;

export function zips(): Zips {
  return (opened ??= open());
}
