import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { QueryClient } from '@tanstack/react-query';
import { onceQuiet } from './once-quiet';

let queries, then;
beforeEach(() => {
  jest.useFakeTimers();
  [queries, then] = [new QueryClient(), jest.fn()];
});
afterEach(() => void jest.useRealTimers());

const read = (ms) =>
  queries.prefetchQuery({ queryKey: [ms], queryFn: () => new Promise((done) => setTimeout(done, ms, ms)) });

test('it waits for a read that follows from another, then calls back once', async () => {
  onceQuiet(queries, then);
  void read(300).then(() => read(400));
  await jest.advanceTimersByTimeAsync(700);
  expect(then).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(then).toHaveBeenCalledTimes(1);
  void read(10);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(then).toHaveBeenCalledTimes(1);
});

test('a call that hangs holds it up for two seconds at most', async () => {
  onceQuiet(queries, then);
  void read(15_000);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(then).toHaveBeenCalledTimes(1);
});

test('once cancelled it never calls back', async () => {
  onceQuiet(queries, then)();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(then).not.toHaveBeenCalled();
});
