import type { Reading } from '../rules/condition';

export interface Span {
  from: number;
  to: number;
}

interface Thinning {
  /** No reading is later than this. */
  until: number;
  /** The most readings to keep: 4 or more. */
  points: number;
  /** The longest wait between two readings that is not a gap. */
  silence: number;
}

interface ThinnedSeries {
  readings: Reading[];
  gaps: Span[];
  summary: { count: number; lowest: number; average: number; highest: number } | null;
}

/** A narrower gap could not be seen, and leaving those out bounds the size of the result. */
const NARROWEST_GAP_IN_SLOTS = 0.25;

/**
 * Cuts the time from the first reading to the last into slots, and keeps the lowest and highest
 * reading of each, so that no spike is lost. `batches` are oldest first, and none is held on to.
 */
export async function thinReadings(
  batches: AsyncIterable<Reading[]> | Iterable<Reading[]>,
  { until, points, silence }: Thinning,
): Promise<ThinnedSeries> {
  const slotCount = Math.floor(points / 2) - 1;
  const slots: { low: Reading; high: Reading }[] = [];
  const opening: Reading[] = [];
  const edges: Reading[] = [];
  const gaps: Span[] = [];
  let [start, width, count, covered, average] = [0, 1, 0, 0, 0];
  let last: Reading | undefined;

  for await (const batch of batches) {
    for (const reading of batch) {
      const { value, recordedAt } = reading;
      if (last) {
        const wait = recordedAt - last.recordedAt;
        if (wait > silence && wait >= width * NARROWEST_GAP_IN_SLOTS) {
          gaps.push({ from: last.recordedAt, to: recordedAt });
        }
        // A wait this long leaves a slot empty, whose two points pay for its edges.
        if (wait > 2 * width) edges.push(last, reading);

        // Weighed by time, since many devices report faster while out of range.
        const weight = Math.min(wait, silence);
        covered += weight;
        const share = weight / (covered || 1);
        // A sum of huge values would overflow.
        average += (last.value / 2 + value / 2) * share - average * share;
      } else {
        average = value;
        start = recordedAt;
        width = (until - start + 1) / slotCount;
        edges.push(reading);
      }

      const slot = (slots[Math.floor((recordedAt - start) / width)] ??= {
        low: reading,
        high: reading,
      });
      if (value < slot.low.value) slot.low = reading;
      if (value > slot.high.value) slot.high = reading;

      count += 1;
      if (count <= points) opening.push(reading);
      last = reading;
    }
  }
  if (!last) return { readings: [], gaps, summary: null };

  const kept = new Set([...edges, ...slots.flatMap(({ low, high }) => [low, high]), last]);
  const readings =
    count <= points ? opening : [...kept].sort((a, b) => a.recordedAt - b.recordedAt);
  const values = readings.map(reading => reading.value);
  return {
    readings,
    gaps,
    summary: { count, lowest: Math.min(...values), average, highest: Math.max(...values) },
  };
}
