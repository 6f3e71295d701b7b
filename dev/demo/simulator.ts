import { MINUTE, SECOND } from '@domain/durations';
import { chunk } from 'es-toolkit';
import { setInterval as every } from 'node:timers/promises';
import type { ApiClient } from '../rig/api-client';
import { sensors } from './equipment';
import { valueOf } from './signal';

const PAST_INTERVAL = 5 * MINUTE;
const LIVE_INTERVAL = 5 * SECOND;
const BATCH = 5000;

/** The sensors' gateway. It posts their readings over HTTP, as a real one does. */
export class Simulator {
  constructor(
    private readonly gateway: ApiClient,
    private readonly present: number,
    private reportedUntil: number,
  ) {}

  async catchUp(time: number): Promise<void> {
    const times = [];
    while (this.reportedUntil + PAST_INTERVAL <= time) {
      this.reportedUntil += PAST_INTERVAL;
      times.push(this.reportedUntil);
    }
    await this.#report(times);
  }

  async keepReporting(signal: AbortSignal): Promise<void> {
    for await (const now of every(LIVE_INTERVAL, Date.now, { signal })) await this.#report([now()]);
  }

  async #report(times: number[]): Promise<void> {
    const readings = times.flatMap(recordedAt =>
      sensors.flatMap(({ externalDeviceId, signal }) => {
        const value = valueOf(signal, this.present - recordedAt);
        return value === undefined ? [] : { externalDeviceId, value, recordedAt };
      }),
    );
    for (const batch of chunk(readings, BATCH)) await this.gateway.create('/ingest', batch);
  }
}
