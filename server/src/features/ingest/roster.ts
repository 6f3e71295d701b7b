import { MINUTE } from '@domain/durations';
import { foldCase } from '@domain/fold-case';
import { groupBy, uniq } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectWatches, type Watch } from '../../store/queries/rule-states';
import { selectSensorsOfDevices, type ReportingSensor } from '../../store/queries/sensor-states';
import { findRow, updateRow } from '../../store/rows';

export interface WatchedSensor extends ReportingSensor {
  watches: Watch[];
}

const MOST_UNKNOWN_IDS = 20_000;

/**
 * The keys, sensors and rule states of one organisation that ingest has read so far. Ingest keeps
 * them in step with what it writes, so they stay true until anything else changes the organisation.
 */
export class Roster {
  readonly #keys = new Map<string, Row<'ingestKeys'>>();
  /** Under the registered spelling too, which spares most readings the case folding. */
  readonly #sensors = new Map<string, WatchedSensor>();
  /** Spares a look-up for the fields that a gateway sends all day and nobody wants. */
  readonly #unknownIds = new Set<string>();

  /** Whether a key is still valid. It notes the use, at most once a minute. */
  async useKey({ db, now }: Change, keyId: string): Promise<boolean> {
    const key = this.#keys.get(keyId) ?? (await findRow(db, 'ingestKeys', keyId));
    if (key?.revokedAt !== null) return false;
    this.#keys.set(keyId, key);
    if (now - (key.lastUsedAt ?? 0) >= MINUTE) {
      key.lastUsedAt = now;
      await updateRow(db, 'ingestKeys', keyId, { lastUsedAt: now });
    }
    return true;
  }

  find(externalDeviceId: string): WatchedSensor | undefined {
    const sensor = this.#sensors.get(externalDeviceId);
    if (sensor || this.#unknownIds.has(externalDeviceId)) return sensor;
    return this.#sensors.get(foldCase(externalDeviceId));
  }

  hasLookedUp(externalDeviceId: string): boolean {
    return this.find(externalDeviceId) !== undefined || this.#unknownIds.has(externalDeviceId);
  }

  async load({ db, orgId }: Change, externalDeviceIds: string[]): Promise<void> {
    if (externalDeviceIds.length === 0) return;
    const found = await selectSensorsOfDevices(db, orgId, uniq(externalDeviceIds.map(foldCase)));
    const sensorKeys = found.map(({ sensorKey }) => sensorKey);
    const watches = groupBy(await selectWatches(db, sensorKeys), ({ sensorKey }) => sensorKey);
    for (const row of found) {
      const sensor = Object.assign(row, { watches: watches[row.sensorKey] ?? [] });
      this.#sensors.set(sensor.externalDeviceId, sensor).set(sensor.foldedDeviceId, sensor);
    }
    if (this.#unknownIds.size > MOST_UNKNOWN_IDS) this.#unknownIds.clear();
    for (const id of externalDeviceIds) if (!this.find(id)) this.#unknownIds.add(id);
  }
}
