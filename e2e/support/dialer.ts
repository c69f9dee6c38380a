import type { Page } from '@playwright/test';

/** Call it before the page loads. Gives a way to read the `tel:` links that the page has followed. */
export async function watchDialer(page: Page): Promise<() => Promise<string[]>> {
  const dialled: string[] = [];
  await page.exposeFunction('onDial', (link: string) => dialled.push(link));
  await page.addInitScript(() =>
    document.addEventListener('click', (event) => {
      if (!(event.target instanceof HTMLAnchorElement) || event.target.protocol !== 'tel:') return;
      event.preventDefault();
      (globalThis as unknown as { onDial(link: string): void }).onDial(event.target.href);
    }),
  );
  return async () => [...dialled];
}
