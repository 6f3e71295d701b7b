import { MINUTE } from '@domain/durations';
import { fittingOfflineMinutes, observedInterval } from '@domain/sensors/cadence';
import type { Span } from '@domain/sensors/thinning';

/** This many long waits in a row are a slower pace, such as that of an imported logger. */
const WAITS_THAT_SET_A_PACE = 12;

function chainsOf(waits: Span[]): Span[][] {
  const chains: Span[][] = [];
  for (const wait of waits) {
    const chain = chains.at(-1);
    if (chain?.at(-1)?.to === wait.from) chain.push(wait);
    else chains.push([wait]);
  }
  return chains;
}

/** Of the waits that are too long for the sensor's present pace, those that lack a reading. */
export function gapsAmong(longWaits: Span[]): Span[] {
  return chainsOf(longWaits).flatMap(chain => {
    if (chain.length < WAITS_THAT_SET_A_PACE) return chain;
    const silence = fittingOfflineMinutes(observedInterval(chain.map(wait => wait.to))) * MINUTE;
    return chain.filter(({ from, to }) => to - from > silence);
  });
}

/** How much of a period the spans cover, counting overlaps once. They are oldest first. */
export function timeCovered(spans: Span[], period: { since: number; before: number }): number {
  let [covered, reached] = [0, period.since];
  for (const { from, to } of spans) {
    const end = Math.min(to, period.before);
    covered += Math.max(0, end - Math.max(from, reached));
    reached = Math.max(reached, end);
  }
  return covered;
}
