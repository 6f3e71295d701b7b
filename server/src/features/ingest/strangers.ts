import { deviceId, LONGEST_OFFLINE_MINUTES, LONGEST_UNIT, unit } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import { LRUCache } from 'lru-cache';
import { perServer } from '../../platform/per-server';
import type { Services } from '../../platform/services';
import { type HeardRow, MOST_HEARD_DEVICES } from '../../store/queries/heard-devices';
import type { IngestResult, Sender } from './delivery';
import type { ParsedReading } from './parse-reading';
import { faultOf } from './sort-readings';

/** What a reading may say of its device, as it was sent. */
export interface SelfDescription {
  unit?: unknown;
  intervalSeconds?: unknown;
}

export type Sighting = Omit<HeardRow, 'orgId' | 'recentTimes'> & { times: number[] };

interface Stranger extends Pick<
  HeardRow,
  'keyId' | 'firstHeardAt' | 'lastHeardAt' | 'unit' | 'intervalSeconds'
> {
  reading: ParsedReading;
  /** Of the reports since the last save. */
  times: number[];
}

export const TIMES_KEPT = 8;
/** Far more than are listed, so that fields which have dropped off the list do not return as new. */
const MOST_REMEMBERED = 20_000;
/** In milliseconds. A few devices are saved at once, and a full list twice a minute. */
const REST_PER_SAVED_DEVICE = 30;

/** A time that cannot be believed gives way to the time of receipt. */
function timeOf(reading: ParsedReading, now: number): number {
  return faultOf(reading, now) ? now : (reading.recordedAt ?? now);
}

function toSighting({ reading, ...stranger }: Stranger): Sighting | [] {
  const externalDeviceId = deviceId.safeParse(reading.externalDeviceId).data;
  const foldedDeviceId = foldCase(reading.externalDeviceId);
  // Folding can lengthen text manyfold, past what an index takes.
  if (!externalDeviceId || !deviceId.safeParse(foldedDeviceId).success) return [];
  return {
    ...stranger,
    externalDeviceId,
    foldedDeviceId,
    lastValue: Number.isNaN(reading.value) ? null : reading.value,
    lastReadingAt: timeOf(reading, stranger.lastHeardAt),
    fault: faultOf(reading, stranger.lastHeardAt) ?? null,
    unit: stranger.unit && (unit.safeParse(stranger.unit).data ?? null),
  };
}

/** One organisation's unknown devices. They gather in memory, so that they cost ingest no write. */
class Strangers {
  readonly #byId = new LRUCache<string, Stranger>({ max: MOST_REMEMBERED });
  #restsUntil = 0;

  hear(reading: ParsedReading, sent: SelfDescription, keyId: string, now: number): void {
    let stranger = this.#byId.get(reading.externalDeviceId);
    if (!stranger) {
      stranger = {
        keyId,
        reading,
        firstHeardAt: now,
        lastHeardAt: now,
        times: [],
        unit: null,
        intervalSeconds: null,
      };
      this.#byId.set(reading.externalDeviceId, stranger);
    }
    if (typeof sent.unit === 'string' && sent.unit.length <= LONGEST_UNIT)
      stranger.unit = sent.unit;
    if (typeof sent.intervalSeconds === 'number' && sent.intervalSeconds > 0) {
      stranger.intervalSeconds = Math.min(sent.intervalSeconds, LONGEST_OFFLINE_MINUTES * 60);
    }

    const { times } = stranger;
    const time = timeOf(reading, now);
    if (times.length < TIMES_KEPT) times.push(time);
    // Among readings that arrive together, the newest counts as the last.
    if (now === stranger.lastHeardAt && time < timeOf(stranger.reading, now)) return;
    stranger.keyId = keyId;
    stranger.reading = reading;
    stranger.lastHeardAt = now;
  }

  /** Those heard since the last call, as far as they are new enough to be listed. */
  takeNews(now: number): Sighting[] {
    if (now < this.#restsUntil) return [];
    const heard = [...this.#byId.values()].filter(({ times }) => times.length > 0);
    const news = heard
      .sort((a, b) => b.firstHeardAt - a.firstHeardAt)
      .slice(0, MOST_HEARD_DEVICES)
      .flatMap(toSighting);
    for (const stranger of heard) stranger.times = [];
    this.#restsUntil = now + news.length * REST_PER_SAVED_DEVICE;
    return news;
  }
}

export const strangersByOrganization = perServer(() => new Map<string, Strangers>());

export function noteStrangers(
  services: Services,
  { orgId, keyId }: Sender,
  { sent, readings }: { sent: readonly unknown[]; readings: ParsedReading[] },
  rejected: IngestResult['rejected'],
): void {
  if (!keyId) return;
  const all = strangersByOrganization(services);
  const now = services.clock.now();
  for (const { index, code } of rejected) {
    const reading = readings[index];
    if (code !== 'unknown_device' || !reading?.externalDeviceId) continue;
    if (!all.has(orgId)) all.set(orgId, new Strangers());
    all.get(orgId)?.hear(reading, sent[index] as SelfDescription, keyId, now);
  }
}
