import type { DevicePorts, FileShelf } from '../ports.ts';
import type { SessionEvent, SessionState } from './session-state.ts';

/** The note on an account whose wipe has begun. */
export const BEING_WIPED = 'being wiped';

/**
 * The accounts that have data on this device and no sign-in, as one small file each. Its note is the account's last
 * token, which opens nothing any more but still gets a 410 once the account is deleted.
 */
export class DormantAccounts {
  readonly #device: DevicePorts;

  constructor(device: DevicePorts) {
    this.#device = device;
  }

  async list(): Promise<[accountId: string, note: string][]> {
    const ids = await this.#shelf().list();
    return Promise.all(ids.map(async (id) => [id, await this.#noteOf(id)]));
  }

  /** It never fails, since a full disk must stop neither a sign-in nor a wipe. */
  async follow(event: SessionEvent, before: SessionState, after: SessionState): Promise<void> {
    const { accountId, token } = before;
    const steps = [];
    if (event.type === 'accountRemoved') {
      steps.push(this.#note(event.accountId, BEING_WIPED));
    } else if (accountId && (after.accountId !== accountId || (token && !after.token))) {
      steps.push(this.#noteOf(accountId).then((earlier) => this.#note(accountId, token ?? earlier)));
    }
    if (event.type === 'signedIn' && after.accountId) steps.push(this.forget(after.accountId));
    await Promise.allSettled(steps);
  }

  async forget(accountId: string): Promise<void> {
    await this.markUnknown(accountId, false);
    await this.#shelf().remove(accountId);
  }

  /** Null when the phone has none for it. */
  async lastToken(accountId: string): Promise<string | null> {
    const note = await this.#noteOf(accountId).catch(() => '');
    return note && note !== BEING_WIPED ? note : null;
  }

  /** The accounts that the server, when last asked, did not know. */
  unknownIds(): Promise<string[]> {
    return this.#unknownShelf().list();
  }

  markUnknown(accountId: string, isUnknown: boolean): Promise<void> {
    return isUnknown ? this.#unknownShelf().write(accountId, new Uint8Array()) : this.#unknownShelf().remove(accountId);
  }

  #note(accountId: string, note: string): Promise<void> {
    return this.#shelf().write(accountId, new TextEncoder().encode(note));
  }

  async #noteOf(accountId: string): Promise<string> {
    return new TextDecoder().decode((await this.#shelf().read(accountId)) ?? new Uint8Array());
  }

  #shelf(): FileShelf {
    return this.#device.files('dormant');
  }

  #unknownShelf(): FileShelf {
    return this.#device.files('unknown-accounts');
  }
}
