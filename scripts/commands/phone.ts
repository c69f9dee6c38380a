import { networkInterfaces } from 'node:os';
import { Failure, run } from '../launcher/run.js';
import { binOf, EXPO_SETTINGS, MOBILE, SERVER_COMMAND } from '../workspace.ts';

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new Failure("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  return found.address;
}

/** The API and Metro, at an address that a phone on the same network can reach. When one ends, so does the other. */
export async function servePhone(args: string[]): Promise<void> {
  const HOST = process.env.HOST || localNetworkAddress();
  const PORT = process.env.PORT || '4000';
  const reachableAt = HOST === '0.0.0.0' ? localNetworkAddress() : HOST;
  const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL || `http://${reachableAt}:${PORT}`;
  console.error(`The phone will use the API at ${EXPO_PUBLIC_API_URL}. Set HOST if it cannot reach that address.`);

  const stop = new AbortController();
  const both = [
    run(process.execPath, [SERVER_COMMAND, 'serve'], { env: { HOST, PORT }, output: 'stderr', signal: stop.signal }),
    run(process.execPath, [binOf('expo', MOBILE), 'start', '--dev-client', ...args], {
      cwd: MOBILE,
      env: { ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL, REACT_NATIVE_PACKAGER_HOSTNAME: reachableAt },
      signal: stop.signal,
    }),
  ];
  try {
    process.exitCode = (await Promise.race(both)).code;
  } finally {
    stop.abort();
    await Promise.allSettled(both);
  }
}
