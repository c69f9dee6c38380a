import type { Page } from '@playwright/test';

/** What the page's live regions hold, read from the accessibility tree as a screen reader would. */
export async function announced(page: Page): Promise<string> {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  await session.detach();
  const byId = new Map(nodes.map((node) => [node.nodeId, node]));
  function wordsOf(id: string): string[] {
    const node = byId.get(id);
    return node?.role?.value === 'StaticText' ? [node.name?.value] : (node?.childIds ?? []).flatMap(wordsOf);
  }
  const regions = nodes.filter(({ properties }) => properties?.some(({ name }) => name === 'live'));
  return regions.flatMap(({ nodeId }) => wordsOf(nodeId)).join('\n');
}
