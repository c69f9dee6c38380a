import { onTestFinished } from 'vitest';
import { sampleProfile, type MakerProfile } from '@companion/domain';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.ts';

export const realProfile: MakerProfile = { ...sampleProfile, brandName: 'Example Motors', sample: false };

/** A server that ends with the running test, and whose clock the test can move. */
export async function serverForTest(
  options: TestServerOptions = {},
): Promise<TestServer & { skipMinutes(minutes: number): void }> {
  let time = Date.now();
  const server = await startTestServer({ now: () => new Date(time), ...options });
  onTestFinished(() => server.close());
  return { ...server, skipMinutes: (minutes) => void (time += minutes * 60_000) };
}
