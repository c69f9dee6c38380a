import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PICTURES = path.join(import.meta.dirname, '../screenshots');
const TRANSITION_TIMEOUT_MS = 15_000;

export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Legacy mode does not open a second tab, which would take the focus from the app.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Looks again for a while, since text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page, what = 'the page'): Promise<void> {
  await expect(async () => {
    expect(await accessibilityFaults(page), `WCAG 2.2 AA faults on ${what}`).toEqual([]);
  }).toPass({ timeout: TRANSITION_TIMEOUT_MS });
}

async function switchTo(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await document.fonts.ready;
    // One frame delivers the change to the app, and the next shows what it rendered.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Checks accessibility in dark and light. With `SCREENSHOTS=1` it also saves `e2e/screenshots/NAME-SCHEME.png`. */
export async function screenshot(page: Page, name: string): Promise<void> {
  for (const scheme of ['dark', 'light'] as const) {
    await switchTo(page, scheme);
    try {
      await expectAccessible(page, `${name} (${scheme})`);
    } finally {
      if (process.env.SCREENSHOTS === '1') {
        await page.screenshot({ path: path.join(PICTURES, `${name}-${scheme}.png`), animations: 'disabled' });
      }
    }
  }
}
