import type { ReadingImportQuery, ReadingReport } from '@domain/api/imports';
import type { Reading } from '@domain/rules/condition';
import { pick } from 'es-toolkit';
import { setTimeout } from 'node:timers/promises';
import { requireInUse } from '../../platform/archiving';
import { localTime } from '../../platform/local-time';
import type { Actor, View } from '../../platform/scope';
import { countStoredTimes } from '../../store/queries/reading-history';
import { storeHistory } from '../ingest/store-history';
import { requireSensor } from '../sensors/read-sensors';
import { requireSound } from './findings';
import type { Log } from './logs/read-log';
import { noteImport } from './note-import';
import { readOffThread } from './read-off-thread';

const READINGS_IN_A_COMMIT = 4000;

interface Overseer {
  /** Sees the report before anything is stored, and may throw. */
  approve?: (report: ReadingReport) => void;
  onProgress?: (done: number, total: number) => void;
}

function* partsOf({ times, values }: Log): Generator<Reading[]> {
  for (let start = 0; start < times.length; start += READINGS_IN_A_COMMIT) {
    const part = times.subarray(start, start + READINGS_IN_A_COMMIT);
    yield Array.from(part, (recordedAt, at) => ({ recordedAt, value: values[start + at] ?? NaN }));
  }
}

/**
 * Nothing is stored unless the whole file is sound. It then goes in as short commits, between
 * which ingest has its turn. If that is cut short, importing the file again adds the rest.
 */
export async function importReadings(
  { view, change }: Actor,
  sensorId: string,
  file: Uint8Array,
  query: ReadingImportQuery,
  { approve, onProgress }: Overseer = {},
): Promise<ReadingReport> {
  const { sensor, now } = await view(async (scope: View) => {
    const found = await requireSensor(scope, sensorId);
    await requireInUse(scope, 'sensors', sensorId, 'id');
    return { sensor: found, now: scope.now };
  });
  const log = await readOffThread(file, {
    ...query,
    kind: 'readings',
    now,
    sensor: pick(sensor, ['timeZone', 'unit', 'validMin', 'validMax']),
  });
  const report = requireSound(log, { ...log.details, accepted: 0 });

  approve?.(report);

  let done = 0;
  for (const part of partsOf(log)) {
    let accepted;
    if (query.dryRun) {
      accepted = part.length - (await view(({ db }) => countStoredTimes(db, sensor.key, part)));
    } else {
      const start = performance.now();
      ({ accepted } = await change(storeHistory, sensor, part));
      // SQLite has no queue between processes: a server gets its turn only if it finds a gap.
      await setTimeout(performance.now() - start);
    }
    report.accepted += accepted;
    report.duplicates += part.length - accepted;
    done += part.length;
    onProgress?.(done, log.times.length);
  }

  if (!query.dryRun && report.accepted > 0 && report.summary) {
    await change(noteImport, 'sensor', sensor, {
      readingsAdded: report.accepted,
      firstReading: localTime(report.summary.first.recordedAt, sensor.timeZone),
      lastReading: localTime(report.summary.last.recordedAt, sensor.timeZone),
    });
  }
  return report;
}
