import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  listNotSynced,
  problemFailure,
  readSyncProgress,
  timeoutFailure,
  type Api,
  type NotSyncedItem,
  type Transport,
} from '@companion/client';
import { CANNED_VINS, memoryDevice, testVehicle, type SteppedPhone } from '@companion/client/testing';
import { hasFile, rulesOf, type OfferOutcome, type RowChange, type SyncReply } from '@companion/domain';
import type { FastifyInstance } from 'fastify';
import { liveRows, makeEdit, OWNER_EDITS, pick } from './owner-edits.ts';
import { Referee } from './referee.ts';
import { apiOf, TODAY, type Release } from './releases.ts';
import type { SyncServer } from './sync-server.ts';

const OWNER_ACTS = [...OWNER_EDITS, 'retry'] as const;
type OwnerAct = (typeof OWNER_ACTS)[number];
export const FAULTS = [
  'lostRequest',
  'lostReply',
  'repeated',
  'late',
  'tooLarge',
  'editMeanwhile',
  'killed',
  'olderInstance',
] as const;
export type Fault = (typeof FAULTS)[number] | 'none';

export interface Step {
  act:
    | OwnerAct
    | 'sync'
    | 'addVehicle'
    | 'deliverLate'
    | 'switchAccount'
    | 'backUp'
    | 'restore'
    | 'rollBack'
    | 'updatePhone'
    | 'updateServer';
  phone: number;
  /** Choose among whatever exists by then. */
  picks: [number, number];
  /** What happens to each of the step's messages in turn. */
  faults: Fault[];
}

/** The server, and the later release that it and each phone may move to. */
export interface Setting {
  server: SyncServer;
  later: Release;
  laterInstance: FastifyInstance;
  /** Moves the server's clock on, as the time that a recovery takes. */
  letHoursPass(): void;
}

const CLOCK_ERRORS_MS = [0, 4e11, -4e11];
const VINS = [CANNED_VINS.jeep2016, CANNED_VINS.ram2011];

interface Account {
  id: string;
  referee: Referee;
  phones: SteppedPhone[];
  held: NotSyncedItem[];
}

/** Three phones, each able to sign in to either of two accounts, and the network between them and one server. */
export class History {
  readonly #setting: Setting;
  readonly #server: SyncServer;
  readonly #releases = CLOCK_ERRORS_MS.map(() => TODAY);
  #isServerUpdated = false;
  readonly #devices = CLOCK_ERRORS_MS.map((error) => memoryDevice(() => new Date(Date.now() + error)));
  readonly #accounts: Account[];
  readonly #signedInTo = [0, 0, 1];
  readonly #lateMessages: (() => Promise<unknown>)[] = [];
  readonly #backups: { file: string; rollBack(): Promise<void>; receipts: Set<string>[] }[] = [];
  /** Both accounts use the same vehicle ids, so that a query which forgets the account is noticed. */
  readonly #vehicleIds: string[] = [];
  readonly #vehiclesAdded = [0, 0];
  #marks = 0;

  constructor(setting: Setting, accountIds: string[]) {
    this.#setting = setting;
    this.#server = setting.server;
    const open = (id: string): SteppedPhone[] => this.#devices.map((_, at) => this.#open(id, at));
    this.#accounts = accountIds.map((id) => ({ id, referee: new Referee(), phones: open(id), held: [] }));
  }

  async take(step: Step): Promise<void> {
    await this.#take(step).catch((error) => this.#passRefusal(error));
  }

  /** Lets every phone sync undisturbed, and checks that all agree. */
  async settle(): Promise<void> {
    this.#isServerUpdated = true;
    for (const deliver of this.#lateMessages) await deliver().catch((error) => this.#passRefusal(error));
    for (const account of this.#accounts) {
      const apis = this.#releases.map((release) => apiOf(release, this.#watched(account)));
      for (const [at, phone] of [...account.phones.entries(), ...account.phones.entries()]) {
        await phone.exchangeRows(apis[at]!);
        await phone.moveFiles(apis[at]!).catch((error: { kind: string }) => assert.equal(error.kind, 'notFound'));
      }
      const rows = await this.#server.rowsOf(account.id);
      const live = rows.filter(({ fields }) => fields);
      for (const [at, phone] of account.phones.entries()) {
        const { store } = phone;
        await phone.moveFiles(apis[at]!);
        await store.sweepFiles();
        const here = await liveRows(store);
        assert.deepEqual(new Map(here.map((row) => [row.id, row])), new Map(live.map((row) => [row.id, row])));
        assert.equal((await readSyncProgress(store)).unsent, 0, 'the outbox did not drain');
        for (const { id, fields } of live.filter(hasFile)) {
          assert.equal(await store.device.sha256Hex((await store.files.read(id)) ?? new Uint8Array()), fields?.sha256);
        }
        account.held.push(...(await listNotSynced(store)));
      }
      const foreign = `"#${1 - this.#accounts.indexOf(account)}-`;
      assert(!JSON.stringify([rows, account.held]).includes(foreign), 'an edit crossed accounts');
      account.referee.checkEnd(rows, account.held);
    }
  }

  close(): void {
    for (const device of this.#devices) for (const database of device.databases.values()) database.close();
  }

  async #take(step: Step): Promise<unknown> {
    const [first] = step.picks;
    const accountAt = this.#signedInTo[step.phone]!;
    const account = this.#accounts[accountAt]!;
    const phone = account.phones[step.phone]!;
    const api = this.#faultyApi(account, step);
    switch (step.act) {
      case 'sync':
        await phone.exchangeRows(api);
        await phone.store.sweepFiles();
        return phone.moveFiles(api);
      case 'addVehicle': {
        await phone.exchangeRows(api);
        const id = (this.#vehicleIds[this.#vehiclesAdded[accountAt]!++] ??= randomUUID());
        const added = await api.addVehicle({ body: testVehicle({ id, vin: pick(VINS, first) }) });
        await phone.exchangeRows(api);
        return account.referee.acknowledged(added.id);
      }
      case 'deliverLate':
        return pick(this.#lateMessages, first)?.();
      case 'switchAccount':
        return (this.#signedInTo[step.phone] = 1 - accountAt);
      case 'backUp': {
        const receipts = this.#accounts.map(({ referee }) => new Set(referee.receipts));
        return this.#backups.push({
          file: await this.#server.backUp(),
          rollBack: await this.#server.savePoint(),
          receipts,
        });
      }
      case 'updateServer':
        return (this.#isServerUpdated = true);
      case 'updatePhone':
        this.#releases[step.phone] = this.#setting.later;
        return Promise.all(this.#accounts.map((each) => this.#restart(each, step.phone)));
      case 'rollBack':
      case 'restore': {
        this.#backups.splice((first % this.#backups.length) + 1);
        const backup = this.#backups.at(-1);
        if (!backup) return;
        this.#setting.letHoursPass();
        await (step.act === 'restore' ? this.#server.restore(backup.file) : backup.rollBack());
        return backup.receipts.forEach((receipts, at) => this.#accounts[at]!.referee.restored(receipts));
      }
      default:
        return this.#edit(account, step.act, step);
    }
  }

  async #edit(account: Account, act: OwnerAct, { phone, picks }: Step): Promise<unknown> {
    const { referee } = account;
    const { store } = account.phones[phone]!;
    const release = this.#releases[phone]!;
    const mark = `#${this.#accounts.indexOf(account)}-${++this.#marks}`;
    if (act !== 'retry') return makeEdit(act, { store, phone, isLater: release !== TODAY, referee, mark, picks });
    const item = pick(await listNotSynced(store), picks[0]);
    if (!item) return;
    account.held.push(item);
    const otherVehicle = pick(await store.list('vehicle'), picks[1])?.id;
    const isOrphan = item.reason === 'deleted' && rulesOf(item.rows[0]?.entity ?? '')?.parent === 'vehicle';
    await release.client.retryNotSynced(store, item, isOrphan && item.action === 'create' ? otherVehicle : undefined);
    for (const { id, parentId } of await liveRows(store)) referee.link(id, parentId);
  }

  #open(accountId: string, phone: number): SteppedPhone {
    return this.#releases[phone]!.testing.steppedPhone(accountId, this.#devices[phone]!);
  }

  async #restart(account: Account, phone: number): Promise<void> {
    await account.phones[phone]!.store.close();
    account.phones[phone] = this.#open(account.id, phone);
  }

  /** A refusal, a lost message or a server that is too old is part of a history. Any other error ends it. */
  #passRefusal(error: unknown): void {
    const isPartOfIt = ({ client: { EditRefused, CallFailure } }: Release): boolean =>
      error instanceof EditRefused ||
      (error instanceof CallFailure && (error.kind !== 'server' || error.status === 503));
    if (![TODAY, this.#setting.later].some(isPartOfIt)) throw error;
  }

  /** Shows the referee every call that reaches the server, and the server's rows after it. */
  #watched({ id, referee }: Account, isToOlderInstance = false): Transport {
    return async (name, input) => {
      const instance = this.#isServerUpdated && !isToOlderInstance ? this.#setting.laterInstance : undefined;
      const reply = await this.#server.transportFor(id, instance)(name, input, null);
      if (name === 'sync') referee.sawSync((input.body as { changes: RowChange[] }).changes, reply as SyncReply);
      if (name === 'addVehicle') referee.sawVehicle(reply as { id: string; nickname: string });
      if (name === 'offerRows') referee.sawOffers((reply as { outcomes: OfferOutcome[] }).outcomes);
      referee.checkServer(await this.#server.rowsOf(id));
      return reply;
    };
  }

  #faultyApi(account: Account, step: Step): Api {
    const faults = [...step.faults];
    const faulty: Transport = async (name, input) => {
      const fault = faults.shift() ?? 'none';
      const deliver = (): Promise<unknown> => this.#watched(account, fault === 'olderInstance')(name, input, null);
      if (fault === 'late' || fault === 'repeated') this.#lateMessages.push(deliver);
      if (fault === 'late' || fault === 'lostRequest') throw timeoutFailure();
      if (fault === 'tooLarge') throw problemFailure({ status: 413, detail: 'Too large.' });
      const reply = await deliver();
      if (fault === 'editMeanwhile') await this.take({ ...step, act: pick([...OWNER_ACTS], step.picks[1])! });
      if (fault === 'killed') await this.#restart(account, step.phone);
      if (fault === 'lostReply' || fault === 'killed') throw timeoutFailure();
      return reply;
    };
    return apiOf(this.#releases[step.phone]!, faulty);
  }
}
