import { expect, screenshot, test } from './support/index.ts';
import { button, seedSampleVehicle, signInAsGuest } from './support/owner.ts';

/** Words or controls that reach past the window's edge, unless they are in a row that scrolls sideways. */
function clipped(page) {
  return page.evaluate(() => {
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll('[dir], [role=button], input')]
      .filter((node) => node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node))
      .map((node) => node.getAttribute('aria-label') ?? node.textContent);
  });
}

test('no screen is clipped at 320 px with text at 200% and a long nickname', async ({ page }) => {
  test.slow();
  await signInAsGuest(page);
  const id = await seedSampleVehicle(page, 'Do not drive', { nickname: "Grandmother's weekend convertible" });
  await page.setViewportSize({ width: 320, height: 700 });
  const screens = {
    garage: ['/', 'Get a tow'],
    hub: [`/vehicle/${id}`, 'Get a tow'],
    recalls: [`/vehicle/${id}/recalls`, /^Book repair/],
    'add-vehicle': ['/add-vehicle', 'Paste'],
    roadside: ['/roadside', 'Copy VIN'],
    accident: ['/accident', 'Next'],
    photos: ['/accident?step=photos', 'Next'],
    insurance: [`/vehicle/${id}/insurance`, 'Add policy'],
    manuals: [`/vehicle/${id}/manuals`, /^Download/],
    book: [`/vehicle/${id}/book`, 'Close'],
    'import-history': [`/vehicle/${id}/import-history`, 'Close'],
    settings: ['/settings', 'Sign out'],
  };
  for (const [name, [address, control]] of Object.entries(screens)) {
    await page.goto(address);
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(button(page, control)).toBeVisible();
    await screenshot(page, `large-${name}`);
    if (name === 'roadside') await expect(button(page, /^Call roadside/)).toBeInViewport({ ratio: 0.8 });
    expect.soft(await clipped(page), name).toEqual([]);
  }
});
