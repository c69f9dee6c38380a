import { jest } from '@jest/globals';
import { Text } from 'react-native';

/** How many texts are rendered during the work. */
export async function textRenders(work: () => Promise<unknown>): Promise<number> {
  // Under Jest, React Native's Text is a class.
  const render = jest.spyOn((Text as unknown as { prototype: { render(): unknown } }).prototype, 'render');
  try {
    await work();
    return render.mock.calls.length;
  } finally {
    render.mockRestore();
  }
}

/** How many times more often a text is rendered when `show` is given ten times the rows. */
export async function renderGrowth(rows: number, show: (rows: number) => Promise<unknown>): Promise<number> {
  const few = await textRenders(() => show(rows));
  return (await textRenders(() => show(rows * 10))) / few;
}
