const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Background work that runs one at a time and, after a failure, tries again with growing pauses. */
export class RetryingTask {
  /** The run under way, if there is one. */
  running: Promise<void> | undefined;
  readonly #work: () => Promise<void>;
  #current: Promise<void> = Promise.resolve();
  #next: Promise<void> | undefined;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #failures = 0;
  #stopped = false;

  constructor(work: () => Promise<void>) {
    this.#work = work;
  }

  /** The last run failed, so the next one has its own time. */
  get isBackingOff(): boolean {
    return this.#failures > 0;
  }

  /** Settles with a run that began after this call. Calls made meanwhile share that run. */
  run(): Promise<void> {
    const start = (): Promise<void> => this.#attempt();
    if (!this.#next) this.#current = this.#next = this.#current.then(start, start);
    return this.#next;
  }

  /** Runs without anyone waiting for the result. */
  request(): void {
    this.run().catch(() => undefined);
  }

  stop(): void {
    this.#stopped = true;
    clearTimeout(this.#timer);
  }

  async #attempt(): Promise<void> {
    this.#next = undefined;
    clearTimeout(this.#timer);
    if (this.#stopped) return;
    try {
      await (this.running = this.#work());
      this.#failures = 0;
    } catch (error) {
      const pause = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.#failures++);
      // The random part keeps phones from returning all at once after an outage.
      if (!this.#stopped) this.#timer = setTimeout(() => this.request(), pause * (0.5 + Math.random() / 2));
      throw error;
    } finally {
      this.running = undefined;
    }
  }
}
