import { CANNED_DEALERS } from '@companion/client/testing';
import { KitProvider } from '@companion/ui';
import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { renderGrowth } from '@/testing/render-growth';
import { DealerResults } from './DealerResults';

const [phoenix] = CANNED_DEALERS;

test('ten times the dealers are no more to render', async () => {
  const growth = await renderGrowth(20, async (count) => {
    const dealers = Array.from({ length: count }, (_, at) => ({ ...phoenix, id: `${at}`, lat: 33 + at / 100 }));
    const found = { origin: phoenix, place: null, dealers, noneOpen: false };
    await render(
      <KitProvider>
        <DealerResults found={found} title="Near you" unit="mi" now={new Date()} callFirst={false} />
      </KitProvider>,
    );
    await screen.findByText(`Show ${count - 6} more`);
    await screen.unmount();
  });
  expect(growth).toBe(1);
});
