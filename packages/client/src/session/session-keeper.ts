import { endpoints, UNKNOWN_ACCOUNT_PROBLEM, type EndpointInput, type Endpoints } from '@companion/domain';
import { createApi, type Api, type Transport } from '../api/api.ts';
import { CallFailure, isFailure } from '../api/call-failure.ts';
import type { DevicePorts, TextSlot } from '../ports.ts';
import { LocalStore } from '../store/local-store.ts';
import { readSyncProgress, type SyncProgress } from '../sync/sync-progress.ts';
import { BEING_WIPED, DormantAccounts } from './dormant-accounts.ts';
import { copyGarage, describeGarage, forgetMove, hasMoved, type MovableGarage } from './move-account.ts';
import { openAccount, type OpenAccount } from './open-account.ts';
import { readAccountDetails } from './saved-details.ts';
import { nextSession, NO_SESSION, readToken, type SessionEvent, type SessionState } from './session-state.ts';
import { UnendedSessions } from './unended-sessions.ts';

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

export interface SessionView {
  signedIn: boolean;
  /** Present without a sign-in too, while the account's data is on this device. */
  account: OpenAccount | null;
  /** The accounts on this device that the server no longer knows, as after a restore from an older backup. */
  unknownAccountIds: string[];
}

export interface OtherAccount extends SyncProgress {
  id: string;
  /** No one can sign in to it, so this device has the only copy. */
  isStranded: boolean;
  /** What could move into the open account. Null for an account that is not stranded, which stays hidden. */
  garage: MovableGarage | null;
}

export interface SessionParts {
  transport: Transport;
  device: DevicePorts;
  tokenSlot: TextSlot;
  accountIdSlot: TextSlot;
  onChange(view: SessionView): void;
  /** The account was deleted, here or elsewhere. For what it left on the device outside its own storage. */
  onAccountGone?(accountId: string): void;
}

/** Carries out what the session's events mean: saving the token, and opening, closing and wiping accounts. */
export class SessionKeeper {
  /** For calls that need no token. */
  readonly openApi: Api;
  readonly #parts: SessionParts;
  readonly #dormant: DormantAccounts;
  readonly #unended: UnendedSessions;
  #unknownIds: string[] = [];
  #state: SessionState = NO_SESSION;
  #account: OpenAccount | null = null;
  #effects: Promise<unknown> = Promise.resolve();

  constructor(parts: SessionParts) {
    this.#parts = parts;
    this.#dormant = new DormantAccounts(parts.device);
    this.#unended = new UnendedSessions(parts.device, parts.transport);
    this.openApi = createApi(parts.transport, { token: () => null });
  }

  /** Touches no network. Storage that cannot be read gives the Sign-in screen, and nothing is erased. */
  async restore(): Promise<void> {
    const { tokenSlot, accountIdSlot, device } = this.#parts;
    const read = (slot: TextSlot): Promise<string | null> => slot.read().catch(() => null);
    const [token, accountId] = await Promise.all([read(tokenSlot), read(accountIdSlot)]);
    this.#state = nextSession(this.#state, { type: 'restored', accountId, token, now: device.now() });
    this.#publish();
  }

  async signIn(body: EndpointInput<Endpoints['startSession']>['body']): Promise<void> {
    const { token } = await this.openApi.startSession({ body });
    await this.#dispatch({ type: 'signedIn', token });
    this.#account?.requestSync();
    this.#checkDormantAccounts().catch(() => undefined);
  }

  /** For launch, reconnection and a return to the foreground. It never fails: the next one tries again. */
  async catchUp(): Promise<void> {
    const now = this.#parts.device.now();
    await this.#dispatch({ type: 'timePassed', now });
    await Promise.allSettled([this.#syncAndRenew(now), this.#checkDormantAccounts(), this.#unended.tryAgain()]);
  }

  /** Removes the account's data from this device at once, and ends its session as soon as there is a signal. */
  async signOut(): Promise<void> {
    const account = this.#account;
    if (account) await this.#inTurn(() => this.#endAndWipe(account.id));
  }

  /** The device is wiped only after the server confirms. */
  async deleteAccount(): Promise<void> {
    const account = this.#account;
    if (!account) return;
    await account.api.deleteAccount().catch((error: unknown) => {
      if (!isFailure(error, 'accountGone')) throw error;
    });
    await this.#removeGone(account.id);
  }

  /** The accounts whose data stayed on this device when another signed in, with what each has not sent. */
  otherAccounts(): Promise<OtherAccount[]> {
    return this.#inTurn(async () => {
      await this.#finishMoves();
      const found = [];
      for (const id of await this.#otherIds())
        found.push(await this.#withStoreOf(id, (store) => this.#describe(id, store)));
      return found;
    });
  }

  /** Removes one of `otherAccounts` from this device. */
  removeOtherAccount(accountId: string): Promise<void> {
    return this.#inTurn(() => this.#endAndWipe(accountId));
  }

  /**
   * Moves the garage of one of `otherAccounts` into the open account, which then sends it to the server. It needs a
   * signal, and is safe to repeat: the other account is wiped only once the open one holds everything.
   */
  async moveOtherAccount(accountId: string): Promise<void> {
    const target = this.#account;
    if (!target) return;
    await target.pullNow();
    await this.#askAbout(accountId);
    await this.#inTurn(async () => {
      await this.#finishMoves();
      if (!(await this.#otherIds()).includes(accountId)) return;
      await this.#withStoreOf(accountId, async (source) => {
        if (!(await this.#isStranded(accountId, source))) {
          throw new CallFailure('refused', 'The server has that account. Sign in to it to get its garage.');
        }
        await copyGarage(accountId, source, target.store);
      });
      await this.#finishMoves();
    });
  }

  /** Stops background work and closes the database. */
  async close(): Promise<void> {
    await this.#effects;
    await this.#account?.close();
  }

  async #syncAndRenew(now: Date): Promise<void> {
    const account = this.#account;
    const from = this.#state.token;
    const claims = readToken(from);
    account?.requestSync();
    if (!account || !from || !claims || now.getTime() - claims.issuedAt.getTime() < RENEW_AFTER_MS) return;
    const { token } = await account.api.startSession({ body: {} });
    await this.#dispatch({ type: 'renewed', from, token });
  }

  /** Finishes interrupted wipes and moves, and asks what became of each account that is not signed in. */
  async #checkDormantAccounts(): Promise<void> {
    const dormant = await this.#inTurn(async () => {
      const entries = await this.#dormant.list();
      for (const [accountId, note] of entries) {
        if (note === BEING_WIPED && !this.#isInUse(accountId)) await this.#apply({ type: 'accountRemoved', accountId });
      }
      await this.#finishMoves();
      await this.#readUnknownIds();
      return entries;
    });
    await Promise.allSettled(dormant.map(([accountId]) => this.#askAbout(accountId)));
  }

  /** Signing out is the question, so that a kept token is sure to open nothing. It fails unless the server answers. */
  async #askAbout(accountId: string): Promise<void> {
    const oldToken = await this.#dormant.lastToken(accountId);
    // A sign-in that failed halfway leaves a note for the account that is still in use.
    if (!oldToken || this.#isInUse(accountId)) return;
    const refusal = await this.#parts.transport('endSession', {}, oldToken).then(
      () => undefined,
      (error: unknown) => (isFailure(error, 'signedOut', 'accountGone') ? error : Promise.reject(error)),
    );
    if (refusal?.kind === 'accountGone') return this.#removeGone(accountId);
    await this.#inTurn(async () => {
      if ((await this.#dormant.lastToken(accountId)) !== oldToken) return;
      await this.#dormant.markUnknown(accountId, refusal?.problemType === UNKNOWN_ACCOUNT_PROBLEM);
      await this.#readUnknownIds();
    });
  }

  #isInUse(accountId: string): boolean {
    return accountId === this.#state.accountId && this.#state.token !== null;
  }

  async #readUnknownIds(): Promise<void> {
    const ids = await this.#dormant.unknownIds();
    if (ids.join() === this.#unknownIds.join()) return;
    this.#unknownIds = ids;
    this.#publish();
  }

  async #otherIds(): Promise<string[]> {
    const entries = await this.#dormant.list();
    return entries.filter(([id, note]) => id !== this.#state.accountId && note !== BEING_WIPED).map(([id]) => id);
  }

  #withStoreOf<Result>(accountId: string, work: (store: LocalStore) => Promise<Result>): Promise<Result> {
    const store = new LocalStore(accountId, this.#parts.device);
    return work(store).finally(() => store.close());
  }

  async #describe(id: string, store: LocalStore): Promise<OtherAccount> {
    const isStranded = await this.#isStranded(id, store);
    return {
      id,
      isStranded,
      garage: isStranded ? await describeGarage(store) : null,
      ...(await readSyncProgress(store)),
    };
  }

  /** A guest, or an account that the server does not know. Any other may be someone else's to come back to. */
  async #isStranded(accountId: string, store: LocalStore): Promise<boolean> {
    const details = await readAccountDetails(store);
    if (details?.email === null || (await this.#dormant.unknownIds()).includes(accountId)) return true;
    if (!details || !this.#account || (await this.#dormant.lastToken(accountId))) return false;
    // With no token to ask with, the one sign is that its email now opens another account.
    return details.email === (await readAccountDetails(this.#account.store))?.email;
  }

  /** Wipes each account whose garage the open one has taken. */
  async #finishMoves(): Promise<void> {
    const target = this.#account?.store;
    if (!target) return;
    for (const accountId of await this.#otherIds()) {
      if (!(await hasMoved(accountId, target))) continue;
      await this.#endAndWipe(accountId);
      await forgetMove(accountId, target);
    }
  }

  /** The token is set aside first, since the wipe takes it along. */
  async #endAndWipe(accountId: string): Promise<void> {
    const inUse = accountId === this.#state.accountId ? this.#state.token : null;
    const token = inUse ?? (await this.#dormant.lastToken(accountId));
    if (token) await this.#unended.end(token);
    await this.#apply({ type: 'accountRemoved', accountId });
  }

  #removeGone(accountId: string): Promise<void> {
    this.#parts.onAccountGone?.(accountId);
    return this.#dispatch({ type: 'accountRemoved', accountId });
  }

  #dispatch(event: SessionEvent): Promise<void> {
    return this.#inTurn(() => this.#apply(event));
  }

  /** Events take effect one after another, so a wipe ends before the next sign-in opens anything. */
  #inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const done = this.#effects.then(work);
    this.#effects = done.catch(() => undefined);
    return done;
  }

  async #apply(event: SessionEvent): Promise<void> {
    const { tokenSlot, accountIdSlot, device } = this.#parts;
    const before = this.#state;
    const after = nextSession(before, event);
    const hasMoved = after.accountId !== before.accountId;
    const leaving = hasMoved ? this.#account : null;
    // A sign-in shows only once it would survive a restart. Whatever ends one shows at once.
    const isArrival = event.type === 'signedIn';
    if (!isArrival) this.#become(after);
    await this.#dormant.follow(event, before, after);
    if (after.token !== before.token) await tokenSlot.write(after.token);
    if (isArrival) {
      await accountIdSlot.write(after.accountId);
      this.#become(after);
    }
    await leaving?.close();
    if (event.type === 'accountRemoved') {
      await device.deleteDatabase(event.accountId);
      await device.files(event.accountId).removeAll();
      if (hasMoved) await accountIdSlot.write(null);
      await this.#dormant.forget(event.accountId);
    }
  }

  #become(state: SessionState): void {
    if (state === this.#state) return;
    this.#state = state;
    this.#publish();
  }

  #publish(): void {
    const { accountId, signedIn } = this.#state;
    if (accountId !== this.#account?.id) this.#account = accountId === null ? null : this.#open(accountId);
    this.#parts.onChange({ signedIn, account: this.#account, unknownAccountIds: this.#unknownIds });
  }

  #open(accountId: string): OpenAccount {
    const token = (): string | null => (this.#state.accountId === accountId ? this.#state.token : null);
    const onFailure = (error: unknown, used: string): void => {
      const ignore = (): void => undefined;
      if (isFailure(error, 'signedOut')) {
        const rejection = this.#dispatch({ type: 'tokenRejected', token: used });
        if (error.problemType === UNKNOWN_ACCOUNT_PROBLEM)
          rejection.then(() => this.#askAbout(accountId)).catch(ignore);
        else rejection.catch(ignore);
      }
      if (isFailure(error, 'accountGone')) this.#removeGone(accountId).catch(ignore);
    };
    // With no token a signal would not help, so "You're offline" would be the wrong thing to say.
    const transport: Transport = (name, input, used) =>
      used || 'open' in endpoints[name]
        ? this.#parts.transport(name, input, used)
        : Promise.reject(new CallFailure('signedOut', 'You are signed out. Sign in again.'));
    const api = createApi(transport, { token, onFailure });
    return openAccount(accountId, api, this.#parts.device, () => token() !== null);
  }
}
