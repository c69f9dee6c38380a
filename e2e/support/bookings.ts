import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { callApi } from './owner.ts';
import type { LiveServer } from './server.ts';

export interface SeededBooking {
  id: string;
  slotStart: string;
  /** Answers the booking as its dealer's own system would. */
  answer(action: 'confirm' | 'decline' | 'complete', data?: object): Promise<void>;
}

/** Books an oil change at a Phoenix dealer that has a desk key, so that the sample desk leaves it alone. */
export async function seedBooking(
  page: Page,
  server: LiveServer,
  vehicleId: string,
  changes: object = {},
): Promise<SeededBooking> {
  const { dealers } = await callApi<{ dealers: [{ id: string }] }>(page, 'GET', '/dealers?zip=85004');
  const dealerId = dealers[0].id;
  const headers = { authorization: `Bearer ${(await server.companion('desk-key', 'issue', dealerId)).trim()}` };
  const { slots } = await callApi<{ slots: [string, string] }>(page, 'GET', `/dealers/${dealerId}/slots`);
  const booking = { id: randomUUID(), vehicleId, dealerId, slotStart: slots[1], serviceTypes: ['oil_change'] };
  await callApi(page, 'POST', '/bookings', { ...booking, ...changes });
  const { bookings } = await (await page.request.get('/api/desk/bookings', { headers })).json();
  return {
    ...booking,
    async answer(action, data) {
      await expect(
        await page.request.post(`/api/desk/bookings/${bookings[0].id}/${action}`, { headers, data }),
      ).toBeOK();
    },
  };
}

/** Moves the clocks of the page and of a test's own server. */
export async function travelTo(page: Page, server: LiveServer, time: number): Promise<void> {
  const stopClock = `import { mock } from 'node:test'; mock.timers.enable({ apis: ['Date'], now: ${time} });`;
  await server.restart({ NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(stopClock)}` });
  await page.clock.setSystemTime(time);
}
