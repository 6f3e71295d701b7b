import type { RejectionCode } from '@domain/api/ingest';
import { isInValidRange } from '@domain/sensors/valid-range';
import type { Change } from '../../platform/scope';
import { selectReadings, type SensorReading } from '../../store/queries/readings';
import type { IngestResult } from './delivery';
import { CLOCK_TOLERANCE, type ParsedReading } from './parse-reading';
import type { Roster, WatchedSensor } from './roster';
import { noteProbeFault } from './sensor-state';

export interface Arrival extends SensorReading {
  /** The tally of the delivery that brought it. */
  result: IngestResult;
}

/** What one commit brings for one sensor. */
export interface Intake {
  sensor: WatchedSensor;
  hadProbeFault: boolean;
  timed: Arrival[];
  untimed: Arrival[];
}

export function faultOf(
  { value, recordedAt }: ParsedReading,
  now: number,
): RejectionCode | undefined {
  if (Number.isNaN(value)) return 'invalid_value';
  if (Number.isNaN(recordedAt)) return 'invalid_timestamp';
  return (recordedAt ?? now) > now + CLOCK_TOLERANCE ? 'future_timestamp' : undefined;
}

/** Sorts the readings of many deliveries by sensor, and turns away those that can't be stored. */
export class Sorter {
  readonly intakes = new Map<WatchedSensor, Intake>();

  constructor(
    private readonly roster: Roster,
    private readonly now: number,
  ) {}

  /** Every reading that is let in counts as a duplicate until it has been stored. */
  take(readings: ParsedReading[]): IngestResult {
    const result: IngestResult = { accepted: 0, duplicates: 0, rejected: [] };
    readings.forEach((reading, index) => {
      const code = this.#admit(reading, result);
      if (code) result.rejected.push({ index, code });
      else result.duplicates += 1;
    });
    return result;
  }

  #admit(reading: ParsedReading, result: IngestResult): RejectionCode | undefined {
    const sensor = this.roster.find(reading.externalDeviceId);
    if (!sensor) return 'unknown_device';
    const fault = faultOf(reading, this.now);
    if (fault) return fault;

    const { value, recordedAt } = reading;
    const { sensorKey } = sensor;
    const arrival = { sensorKey, value, recordedAt: recordedAt ?? this.now, result };
    const { timed, untimed } = this.#intakeOf(sensor);
    if (!isInValidRange(sensor, value)) {
      noteProbeFault(sensor, arrival);
      return 'invalid_value';
    }
    (recordedAt === null ? untimed : timed).push(arrival);
    return undefined;
  }

  #intakeOf(sensor: WatchedSensor): Intake {
    let intake = this.intakes.get(sensor);
    if (!intake) {
      intake = { sensor, hadProbeFault: sensor.probeFaultAt !== null, timed: [], untimed: [] };
      this.intakes.set(sensor, intake);
    }
    return intake;
  }
}

/** Moves each reading that came without a time to the sensor's next free millisecond. */
export async function dateUntimed({ db, now }: Change, intake: Intake): Promise<void> {
  const { sensor, timed, untimed } = intake;
  const until = sensor.lastReadingAt ?? 0;
  const stored =
    until < now ? [] : await selectReadings(db, sensor.sensorKey, { since: now, until });
  const taken = new Set([...stored, ...timed].map(({ recordedAt }) => recordedAt));
  let next = now;
  for (const arrival of untimed) {
    while (taken.has(next)) next += 1;
    arrival.recordedAt = next;
    next += 1;
    timed.push(arrival);
  }
}

/** Oldest first and one for each instant: the sort is stable, so the first to arrive stays. */
export function inTimeOrder(arrivals: Arrival[]): Arrival[] {
  if (arrivals.length === 1) return arrivals;
  return arrivals
    .sort((a, b) => a.recordedAt - b.recordedAt)
    .filter(({ recordedAt }, at) => at === 0 || recordedAt !== arrivals[at - 1]?.recordedAt);
}
