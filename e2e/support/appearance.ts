import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findLayoutFaults } from './layout-faults.ts';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PICTURES = path.join(import.meta.dirname, '../screenshots');
const TRANSITION_TIMEOUT_MS = 15_000;
const LAYOUT_TIMEOUT_MS = 5_000;
const SMALL_PHONE = { width: 320, height: 640 };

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

async function rendered(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // One frame delivers a change to the app, and the next shows what it rendered.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Runs `look` at 320 px wide with text at 200%, then puts the page back as it was. */
export async function withLargeText<Seen>(page: Page, look: () => Promise<Seen>): Promise<Seen> {
  const viewport = page.viewportSize() ?? SMALL_PHONE;
  const scrolled = await page.evaluateHandle(() => {
    const offsets = [...document.querySelectorAll('*')].map((node) => ({ node, top: node.scrollTop }));
    document.documentElement.style.fontSize = '200%';
    return offsets.filter(({ node, top }) => top > 0 || node.scrollHeight > node.clientHeight);
  });
  // The size comes second, since the app reads the text size when the window changes.
  await page.setViewportSize(SMALL_PHONE);
  await rendered(page);
  try {
    return await look();
  } finally {
    await page.evaluate(() => document.documentElement.style.removeProperty('font-size'));
    await page.setViewportSize(viewport);
    await rendered(page);
    await scrolled.evaluate((offsets) => offsets.forEach(({ node, top }) => (node.scrollTop = top)));
  }
}

/** A fault fails the test at its end, so that one run lists those of every screen. */
async function expectSoundLayout(page: Page, what: string): Promise<void> {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), { message: `Layout faults on ${what}`, timeout: LAYOUT_TIMEOUT_MS })
    .toEqual([]);
}

async function savePicture(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS !== '1') return;
  await page.screenshot({ path: path.join(PICTURES, `${name}.png`), animations: 'disabled' });
}

/**
 * Checks the screen or sheet in front: axe in dark and light, then its layout as it is and with large text.
 * With `SCREENSHOTS=1` it also saves `NAME-dark.png`, `NAME-light.png` and `NAME-large.png` in `e2e/screenshots/`.
 */
export async function screenshot(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await rendered(page);
    await expectAccessible(page, `${name} (${colorScheme})`).finally(() => savePicture(page, `${name}-${colorScheme}`));
  }
  await expectSoundLayout(page, name);
  await withLargeText(page, async () => {
    await expectSoundLayout(page, `${name} (320 px, 200% text)`);
    await savePicture(page, `${name}-large`);
  });
}
