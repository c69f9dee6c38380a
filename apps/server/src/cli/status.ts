import { formatCount } from '@companion/domain';
import { sqliteFileIn } from '../db/connect.ts';
import type { ServerContext } from '../feature.ts';
import { listLoaded, type LoadedData } from '../imports/dataset.ts';
import type { Settings } from '../settings.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

function withAge(dayOrInstant: string, now: Date): string {
  const days = Math.floor((now.getTime() - Date.parse(dayOrInstant)) / DAY_MS);
  const age = days < 1 ? 'today' : `${formatCount(days)} ${days === 1 ? 'day' : 'days'} ago`;
  return `${dayOrInstant.slice(0, 10)} (${age})`;
}

function describeLoaded({ fileName, rowCount, importedAt, asOf }: LoadedData, now: Date): string {
  const dated = asOf ? `, data as of ${withAge(asOf, now)}` : '';
  const rows = `${formatCount(rowCount)} ${rowCount === 1 ? 'row' : 'rows'}`;
  return `${rows} from ${fileName}, imported ${withAge(importedAt, now)}${dated}`;
}

/** The password is left out. */
function describeDatabase({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return `SQLite, ${sqliteFileIn(DATA_DIR)}`;
  const { host, pathname } = new URL(DATABASE_URL);
  return `PostgreSQL, ${host}${pathname}`;
}

/** `kinds` are all that can be imported, so that a missing one shows. */
export async function printStatus({ db, settings, profile, now }: ServerContext, kinds: string[]): Promise<void> {
  const loaded = await listLoaded(db);
  const users = db.selectFrom('users').select((eb) => eb.fn.countAll<number>().as('count'));
  const lines: [string, string][] = [
    ['Mode', profile.sample ? 'sample' : 'real'],
    ['Profile', `${profile.brandName}: ${profile.makes.join(', ')}, from ${profile.firstModelYear}`],
    ['Database', describeDatabase(settings)],
    ['Accounts', formatCount((await users.executeTakeFirstOrThrow()).count)],
    ...kinds.map((kind): [string, string] => {
      const found = loaded.find((data) => data.kind === kind);
      return [kind, found ? describeLoaded(found, now()) : 'not imported'];
    }),
  ];
  const width = Math.max(...lines.map(([label]) => label.length));
  for (const [label, value] of lines) console.log(`${label.padEnd(width)}  ${value}`);
}
