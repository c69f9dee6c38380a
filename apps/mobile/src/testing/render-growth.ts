import { jest } from '@jest/globals';
import { Text } from 'react-native';

/** How many times more often a text is rendered when `show` is given ten times the rows. */
export async function renderGrowth(rows: number, show: (rows: number) => Promise<unknown>): Promise<number> {
  // Under Jest, React Native's Text is a class.
  const render = jest.spyOn((Text as unknown as { prototype: { render(): unknown } }).prototype, 'render');
  try {
    await show(rows);
    const few = render.mock.calls.length;
    render.mockClear();
    await show(rows * 10);
    return render.mock.calls.length / few;
  } finally {
    render.mockRestore();
  }
}
