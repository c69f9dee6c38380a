import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SERVER_COMMAND } from '../../scripts/workspace.ts';

export type ServerSettings = Record<string, string>;

/** The real server, as a process of its own, on a free port and with an empty temporary `DATA_DIR`. */
export class LiveServer {
  url = '';
  /** Everything that it has printed, such as a password-reset mail in sample mode. */
  log = '';
  readonly dataDir: string;
  #settings: ServerSettings;
  #process?: ChildProcess;

  private constructor(dataDir: string) {
    this.dataDir = dataDir;
    this.#settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir };
  }

  static async create(settings: ServerSettings = {}): Promise<LiveServer> {
    const server = new LiveServer(await mkdtemp(path.join(tmpdir(), 'companion-e2e-')));
    await server.start(settings).catch(async (error) => {
      await server.remove();
      throw error;
    });
    return server;
  }

  /** After a stop it comes back at the same address, since a browser's storage belongs to the address. */
  async start(settings: ServerSettings = {}): Promise<void> {
    Object.assign(this.#settings, settings);
    const child = spawn(process.execPath, [SERVER_COMMAND, 'serve'], this.#spawnOptions());
    this.#process = child;
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (this.log += text));

    const logged = this.log.length;
    this.url = await new Promise((resolve, reject) => {
      child.on('close', () => reject(new Error(`The server ended before it listened:\n${this.log.slice(logged)}`)));
      child.stdout.on('data', () => {
        const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(this.log.slice(logged));
        if (address) resolve(address[0]);
      });
    });
    this.#settings.PORT = new URL(this.url).port;
  }

  /** The default is a crash, which a connection held open by a browser cannot delay. */
  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (this.#process?.kill(signal)) await once(this.#process, 'close');
  }

  async restart(settings?: ServerSettings): Promise<void> {
    await this.stop();
    await this.start(settings);
  }

  /** Runs an operator's command on this server's data and returns what it printed. It throws if the command fails. */
  async companion(...args: string[]): Promise<string> {
    return (await promisify(execFile)(process.execPath, [SERVER_COMMAND, ...args], this.#spawnOptions())).stdout;
  }

  /** Saves a file for a command to read, and returns its path. */
  async saveFile(name: string, content: string | Uint8Array): Promise<string> {
    const file = path.join(this.dataDir, name);
    await writeFile(file, content);
    return file;
  }

  async remove(): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  #spawnOptions(): { env: NodeJS.ProcessEnv } {
    // Nothing is inherited, so that a test never reaches the developer's own database or mail server.
    return { env: this.#settings };
  }
}
