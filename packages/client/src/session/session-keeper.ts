import type { EndpointInput, Endpoints } from '@companion/domain';
import { createApi, type Api, type Transport } from '../api/api.ts';
import { isFailure } from '../api/call-failure.ts';
import type { DevicePorts, TextSlot } from '../ports.ts';
import { LocalStore } from '../store/local-store.ts';
import { readSyncProgress, type SyncProgress } from '../sync/sync-progress.ts';
import { BEING_WIPED, DormantAccounts } from './dormant-accounts.ts';
import { openAccount, type OpenAccount } from './open-account.ts';
import { nextSession, NO_SESSION, readToken, type SessionEvent, type SessionState } from './session-state.ts';

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

export interface SessionView {
  signedIn: boolean;
  /** Present without a sign-in too, while the account's data is on this device. */
  account: OpenAccount | null;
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
  #state: SessionState = NO_SESSION;
  #account: OpenAccount | null = null;
  #effects: Promise<unknown> = Promise.resolve();

  constructor(parts: SessionParts) {
    this.#parts = parts;
    this.#dormant = new DormantAccounts(parts.device);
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
  }

  /** For launch, reconnection and a return to the foreground. It never fails: the next one tries again. */
  async catchUp(): Promise<void> {
    const now = this.#parts.device.now();
    await this.#dispatch({ type: 'timePassed', now });
    await Promise.allSettled([this.#syncAndRenew(now), this.#checkDormantAccounts()]);
  }

  /** Ends the session and removes the account's data from this device, with or without a signal. */
  async signOut(): Promise<void> {
    const account = this.#account;
    if (!account) return;
    if (this.#state.token) account.api.endSession().catch(() => undefined);
    await this.#dispatch({ type: 'accountRemoved', accountId: account.id });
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
  otherAccounts(): Promise<(SyncProgress & { id: string })[]> {
    return this.#inTurn(async () => {
      const found = [];
      for (const [id, note] of await this.#dormant.list()) {
        if (id === this.#state.accountId || note === BEING_WIPED) continue;
        const store = new LocalStore(id, this.#parts.device);
        found.push({ id, ...(await readSyncProgress(store).finally(() => store.close())) });
      }
      return found;
    });
  }

  /** Removes one of `otherAccounts` from this device. */
  removeOtherAccount(accountId: string): Promise<void> {
    return this.#dispatch({ type: 'accountRemoved', accountId });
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

  /** Finishes interrupted wipes, and asks whether an account that is not signed in has been deleted since. */
  async #checkDormantAccounts(): Promise<void> {
    const dormant = await this.#inTurn(async () => {
      const entries = await this.#dormant.list();
      const { accountId: openId, token } = this.#state;
      for (const [accountId, note] of entries) {
        const isInUse = accountId === openId && token !== null;
        if (note === BEING_WIPED && !isInUse) await this.#apply({ type: 'accountRemoved', accountId });
      }
      return entries.filter(([, note]) => note && note !== BEING_WIPED);
    });
    for (const [accountId, oldToken] of dormant) {
      // Signing out is the question, so that a kept token is sure to open nothing.
      const answer = await this.#parts.transport('endSession', {}, oldToken).catch((error: unknown) => error);
      if (isFailure(answer, 'accountGone')) await this.#removeGone(accountId);
    }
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
    this.#parts.onChange({ signedIn, account: this.#account });
  }

  #open(accountId: string): OpenAccount {
    const token = (): string | null => (this.#state.accountId === accountId ? this.#state.token : null);
    const onFailure = (error: unknown, used: string): void => {
      const ignore = (): void => undefined;
      if (isFailure(error, 'signedOut')) this.#dispatch({ type: 'tokenRejected', token: used }).catch(ignore);
      if (isFailure(error, 'accountGone')) this.#removeGone(accountId).catch(ignore);
    };
    const api = createApi(this.#parts.transport, { token, onFailure });
    return openAccount(accountId, api, this.#parts.device, () => token() !== null);
  }
}
