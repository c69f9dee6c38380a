export const PULL_EVERY_MS = 60_000;
/** A screen that opens this long after the last pull asks for another. */
export const OLD_AFTER_MS = 15_000;

/**
 * Knows whether the phone has what the server has, and keeps it so while the app is in front. It only ever follows a
 * pull that succeeded, so it neither adds to the launch nor cuts short the pause after a failure.
 */
export class Freshness {
  readonly #pull: () => void;
  readonly #now: () => Date;
  readonly #listeners = new Set<() => void>();
  #inFront = false;
  #pulledAt: number | undefined;
  #timer: ReturnType<typeof setTimeout> | undefined;

  constructor(pull: () => void, now: () => Date) {
    this.#pull = pull;
    this.#now = now;
  }

  get inFront(): boolean {
    return this.#inFront;
  }

  /** The latest pull succeeded, and the app has stayed in front since. */
  readonly isFresh = (): boolean => this.#pulledAt !== undefined;

  /** Hears when `isFresh` changes. Returns the way to stop. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  /** A return to the front pulls nothing here: the session's catch-up does. */
  setInFront(inFront: boolean): void {
    this.#inFront = inFront;
    if (!inFront) this.notePull(false);
  }

  screenOpened(): void {
    // The clock may have been set back.
    if (this.#pulledAt !== undefined && Math.abs(this.#now().getTime() - this.#pulledAt) >= OLD_AFTER_MS) this.#pull();
  }

  notePull(succeeded: boolean): void {
    const [was, is] = [this.isFresh(), succeeded && this.#inFront];
    clearTimeout(this.#timer);
    this.#pulledAt = is ? this.#now().getTime() : undefined;
    if (is) this.#timer = setTimeout(this.#pull, PULL_EVERY_MS);
    if (is !== was) for (const listener of this.#listeners) listener();
  }
}
