import { toOwnerRows, type EntityName, type OwnerRow, type Refusal, type SyncedRow } from '@companion/domain';
import { problemFailure } from '../../api/call-failure.ts';
import { readToken } from '../../session/session-state.ts';

const TOKEN_SECONDS = 90 * 24 * 60 * 60;

export function refuse(status: number, detail: string): never {
  throw problemFailure({ status, detail });
}

export class StandInAccount {
  readonly id = crypto.randomUUID();
  readonly rows = new Map<string, SyncedRow>();
  readonly receipts = new Map<string, Refusal | null>();
  readonly files = new Map<string, Uint8Array>();
  counter = 0;
  deleted = false;
  emailConfirmed: boolean | null = null;

  put(row: Omit<SyncedRow, 'version'>): void {
    this.rows.set(row.id, { ...row, version: ++this.counter });
    if (row.fields) return;
    this.files.delete(row.id);
    for (const child of this.liveUnder(row.id)) this.put({ ...child, fields: null });
  }

  liveUnder(parentId: string | null): SyncedRow[] {
    return [...this.rows.values()].filter((row) => row.fields && row.parentId === parentId);
  }

  list<Name extends EntityName>(entity: Name, parentId: string | null): OwnerRow<Name>[] {
    return toOwnerRows(entity, this.liveUnder(parentId));
  }

  vehicle(id: string): OwnerRow<'vehicle'> {
    return this.list('vehicle', null).find((row) => row.id === id) ?? refuse(404, 'This vehicle was not found.');
  }
}

/** All that one stand-in remembers. */
export class StandInWorld {
  /** The account that any sign-in code opens. */
  owner = new StandInAccount();
  readonly sessions = new Map<string, StandInAccount>();
  readonly now: () => Date;

  constructor(now: () => Date) {
    this.now = now;
  }

  issueToken(account: StandInAccount, lifeSeconds = TOKEN_SECONDS): string {
    const expires = Math.floor(this.now().getTime() / 1000) + lifeSeconds;
    const claims = { sub: account.id, jti: crypto.randomUUID(), iat: expires - TOKEN_SECONDS, exp: expires };
    const token = `e30.${btoa(JSON.stringify(claims)).replaceAll('=', '')}.unsigned`;
    this.sessions.set(token, account);
    return token;
  }

  identify(token: string | null): StandInAccount {
    const account = this.sessions.get(token ?? '');
    if (account?.deleted) refuse(410, 'This account was deleted.');
    const isLive = (readToken(token)?.expiresAt ?? 0) > this.now();
    return account && isLive ? account : refuse(401, 'Sign in again.');
  }
}
