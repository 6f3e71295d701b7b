import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { pace } from './pace';

test('paced work starts at once, then runs once an interval for as long as it is wanted', async ({
  onTestFinished,
}) => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => vi.useRealTimers());
  const runs = [];
  const ask = pace(1000, async () => runs.push(Date.now()));
  for (const at of [...range(0, 1500, 100), 2100, 9000]) setTimeout(ask, at);
  await vi.runAllTimersAsync();
  expect(runs).toEqual([0, 1000, 2000, 3000, 9000]);
});
