import { DAY, MINUTE } from '@domain/durations';
import { chunk, noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { repeat, type Stop } from '../../server/src/platform/timers';
import { ApiClient, type Reply, type Resource } from '../rig/api-client';
import type { ColdStore } from './cold-store';

const DEVICES_PER_GATEWAY = 5;

/** What the server has promised to keep. */
export interface Acknowledged {
  /** Each of these devices has a reading at every minute from `since` up to `until`. */
  gateways: { deviceIds: string[]; since: number; until: number }[];
  eventIds: string[];
}

/** Too warm for 15 minutes in every 40, which is one alert each time. */
function valueAt(time: number): number {
  return Math.floor(time / MINUTE) % 40 < 15 ? 9 : 4;
}

/**
 * Gateways that repeat a batch until it is acknowledged, and an Admin who cancels the orders that
 * result, so that the rule keeps opening new ones.
 */
export class Traffic {
  readonly acknowledged: Acknowledged;
  /** Of every reply so far. */
  readonly statuses = new Set<number>();
  readonly #ingestReplies = new EventEmitter();

  constructor(private readonly coldStore: ColdStore) {
    const gateways = chunk(coldStore.deviceIds, DEVICES_PER_GATEWAY).map((deviceIds, number) => {
      const since = Date.now() - 365 * DAY + 7 * number * MINUTE;
      return { deviceIds, since, until: since };
    });
    this.acknowledged = { gateways, eventIds: [] };
  }

  async start(): Promise<Stop> {
    const { admin } = this.coldStore.org;
    const credentials = await admin.credentials();
    const phone = new ApiClient(admin.url, () => credentials);
    const stops = [
      ...this.acknowledged.gateways.map(gateway => () => this.#sendBatch(gateway)),
      () => this.#cancelAnOrder(phone),
    ].map(step => repeat(1, () => step().catch(noop)));
    return async () => {
      await Promise.all(stops.map(stop => stop()));
    };
  }

  /** Resolves once that many more batches have had this reply. */
  async untilAnswered(status: number, batches: number): Promise<void> {
    for (let seen = 0; seen < batches; seen++) await once(this.#ingestReplies, String(status));
  }

  #isAccepted({ status }: Reply): boolean {
    this.statuses.add(status);
    return status < 300;
  }

  async #sendBatch(gateway: Acknowledged['gateways'][number]): Promise<void> {
    const reading = { recordedAt: gateway.until, value: valueAt(gateway.until) };
    const batch = gateway.deviceIds.map(externalDeviceId => ({ externalDeviceId, ...reading }));
    const reply = await this.coldStore.gateway.post('/ingest', batch);
    if (this.#isAccepted(reply)) gateway.until += MINUTE;
    this.#ingestReplies.emit(String(reply.status));
  }

  async #cancelAnOrder(phone: ApiClient): Promise<void> {
    const list = await phone.get('/work-orders?status=open&sort=due&limit=1');
    const [order] = this.#isAccepted(list) ? (list.body as { items: Resource[] }).items : [];
    if (!order) return;
    const id = randomUUID();
    const move = {
      id,
      type: 'status',
      fromStatus: 'open',
      toStatus: 'cancelled',
      text: 'Door shut',
    };
    if (this.#isAccepted(await phone.post(`/work-orders/${order.id}/events`, move))) {
      this.acknowledged.eventIds.push(id);
    }
  }
}
