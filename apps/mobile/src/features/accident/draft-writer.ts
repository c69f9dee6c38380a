import type { LocalStore } from '@companion/client';
import { joinEdits } from '@companion/domain';
import { inTurn, keepTyping, settleTyping, withTyping, type Report, type Typing } from './draft-store';

const PAUSE_MS = 1_500;

interface Listener {
  onCreated(): void;
  /** All that was typed has moved into the report. */
  onSettled(): void;
  /** Null once a later write has succeeded. */
  onFailure(error: unknown): void;
}

/** Saves each change of one report at once. The row is made by the first, so merely looking leaves no draft. */
export class DraftWriter {
  readonly #store: LocalStore;
  readonly #opened: Report;
  readonly #listener: Listener;
  #exists: boolean;
  /** Stays until a write succeeds, so a full disk loses nothing while the screen is open. */
  #unsaved: Typing = {};
  #pause: ReturnType<typeof setTimeout> | undefined;

  constructor(store: LocalStore, opened: Report, exists: boolean, listener: Listener) {
    this.#store = store;
    this.#opened = opened;
    this.#exists = exists;
    this.#listener = listener;
  }

  /** For what the app fills in, which is no reason to start a report. */
  prefill(changed: Typing): void {
    if (this.#exists) this.change(changed);
    else this.#unsaved = joinEdits(this.#unsaved, changed);
  }

  change(changed: Typing): void {
    this.#unsaved = joinEdits(this.#unsaved, changed);
    this.#run(() => this.#write()).catch(() => undefined);
    clearTimeout(this.#pause);
    this.#pause = setTimeout(() => this.close(), PAUSE_MS);
  }

  /** Resolves once the report's row exists and holds every change. */
  save(): Promise<void> {
    clearTimeout(this.#pause);
    return this.#run(async () => {
      await this.#write();
      await settleTyping(this.#store, this.#opened.id);
    });
  }

  /** Moves what was typed into the report, without starting one. */
  close(): void {
    clearTimeout(this.#pause);
    const pause = this.#pause;
    this.#run(async () => {
      await settleTyping(this.#store, this.#opened.id);
      if (pause === this.#pause) this.#listener.onSettled();
    }).catch(() => undefined);
  }

  async #run(work: () => Promise<void>): Promise<void> {
    try {
      await inTurn(this.#store, work);
    } catch (error) {
      this.#listener.onFailure(error);
      throw error;
    }
  }

  async #write(): Promise<void> {
    const { id, parentId, ...fields } = this.#opened;
    const writing = this.#unsaved;
    if (!this.#exists) {
      await this.#store.edit((editor) => editor.create('accidentReport', parentId, withTyping(fields, writing), id));
      this.#exists = true;
      this.#listener.onCreated();
    } else if (Object.keys(writing).length > 0) {
      await keepTyping(this.#store, id, writing);
    }
    if (this.#unsaved === writing) this.#unsaved = {};
    this.#listener.onFailure(null);
  }
}
