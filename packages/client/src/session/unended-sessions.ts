import type { Transport } from '../api/api.ts';
import { isFailure } from '../api/call-failure.ts';
import type { DevicePorts, FileShelf } from '../ports.ts';

/** The tokens of accounts that have left this device, each kept only until the server has ended its session. */
export class UnendedSessions {
  readonly #device: DevicePorts;
  readonly #transport: Transport;

  constructor(device: DevicePorts, transport: Transport) {
    this.#device = device;
    this.#transport = transport;
  }

  /** Resolves once the token is saved, and waits for no signal. It never fails, since a full disk must stop no wipe. */
  async end(token: string): Promise<void> {
    const name = this.#device.newId();
    await Promise.allSettled([this.#shelf().write(name, new TextEncoder().encode(token))]);
    this.#tell(name, token).catch(() => undefined);
  }

  async tryAgain(): Promise<void> {
    for (const name of await this.#shelf().list()) {
      const saved = await this.#shelf().read(name);
      if (saved) await this.#tell(name, new TextDecoder().decode(saved));
    }
  }

  async #tell(name: string, token: string): Promise<void> {
    await this.#transport('endSession', {}, token).catch((error: unknown) => {
      if (!isFailure(error, 'signedOut', 'accountGone')) throw error;
    });
    await this.#shelf().remove(name);
  }

  #shelf(): FileShelf {
    return this.#device.files('unended-sessions');
  }
}
