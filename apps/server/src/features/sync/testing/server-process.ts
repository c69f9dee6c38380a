import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { httpTransport, type Transport } from '@companion/client';
import { onTestFinished } from 'vitest';

export const COMMAND = join(import.meta.dirname, '../../../cli/main.ts');

export interface ServerProcess {
  transport: Transport;
  /** As a crash would. */
  kill(): Promise<void>;
}

/** The real server as a process of its own, which ends with the running test. */
export async function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const env = { ...environment, HOST: '127.0.0.1', PORT: '0' };
  const child = spawn(process.execPath, [COMMAND, 'serve'], { env });
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  const kill = async (): Promise<void> => void (child.kill('SIGKILL') && (await once(child, 'exit')));
  onTestFinished(kill);
  const address = await new Promise<string>((resolve, reject) => {
    child.on('exit', () => reject(new Error(`The server ended before it listened.\n${log}`)));
    child.stdout.on('data', (text) => /http:\/\/127\.0\.0\.1:\d+/.exec(String(text))?.forEach(resolve));
  });
  return { transport: httpTransport(address, 60_000), kill };
}
