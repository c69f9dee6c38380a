import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, chownSync, globSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findProgram } from './launcher/find-program.js';
import { Failure, run, runOrFail } from './launcher/run.js';

// Installers keep the server's programs off PATH.
const USUAL_FOLDERS = [
  '/usr/lib/postgresql/*/bin',
  '/usr/pgsql-*/bin',
  '/{opt/homebrew,usr/local}/opt/postgresql*/bin',
  '/Applications/Postgres.app/Contents/Versions/*/bin',
  'C:/Program Files/PostgreSQL/*/bin',
];

function findPgCtl(): string {
  const newestFirst = globSync(USUAL_FOLDERS).sort((a, b) => b.localeCompare(a, 'en', { numeric: true }));
  const found = findProgram(['pg_ctl'], newestFirst);
  if (!found) throw new Failure("PostgreSQL's server programs were not found. Install them, or put pg_ctl on PATH.");
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Gives `work` the address of an empty PostgreSQL server, which is stopped and deleted afterwards. */
export async function withPostgres<Result>(work: (url: string) => Promise<Result>): Promise<Result> {
  const pgCtl = findPgCtl();
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'companion-postgres-'));
  const options = { ...user, cwd: folder, output: 'captured', env: { PGDATA: 'data', LC_ALL: 'C' } } as const;
  try {
    const password = randomUUID();
    writeFileSync(path.join(folder, 'password'), password);
    if (user) for (const name of ['.', 'password']) chownSync(path.join(folder, name), user.uid, user.gid);
    const cluster = '--username=companion --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --no-sync';
    await runOrFail('Could not create a PostgreSQL database.', pgCtl, ['initdb', '-o', cluster], options);

    const port = await freePort();
    appendFileSync(
      path.join(folder, 'data/postgresql.conf'),
      `port=${port}\nlisten_addresses='127.0.0.1'\nunix_socket_directories=''\nmax_connections=300\nfsync=off\n`,
    );
    // Not captured: on Windows the server would inherit the pipe and keep it open.
    const started = await run(pgCtl, ['start', '--silent', '--log=log'], { ...options, output: 'stderr' });
    if (started.code !== 0) throw new Failure(`PostgreSQL did not start.\n${readFileSync(path.join(folder, 'log'))}`);
    return await work(`postgres://companion:${password}@127.0.0.1:${port}/postgres`);
  } finally {
    await run(pgCtl, ['stop', '--mode=immediate'], options);
    rmSync(folder, { recursive: true, force: true });
  }
}
