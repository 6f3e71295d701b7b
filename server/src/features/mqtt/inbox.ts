import type { IPublishPacket } from 'mqtt';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { isOutage } from '../../store/dialects/is-outage';
import type { Sender } from '../ingest/delivery';
import { ingest } from '../ingest/ingest';
import { readMqttMessage } from '../senders/mqtt-message';
import { isUnder } from './topic-filters';

const MOST_UNDER_WAY = 1000;

/** Any other failure would come again with the same message, and hold up all those behind it. */
function isWorthRepeating(error: unknown): boolean {
  return error instanceof Refusal ? [401, 503].includes(error.status) : isOutage(error);
}

/** Stores the messages of one connection. */
export class Inbox {
  readonly #underWay = new Set<Promise<void>>();
  #isClosed = false;

  constructor(
    private readonly services: Services,
    private readonly sender: Sender,
    private readonly topics: string[],
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /**
   * `release` acknowledges the message and lets the next one in. Those of QoS 0 need no
   * acknowledgement, so they are released at once and share commits.
   */
  take(message: IPublishPacket, release: () => void): void {
    if (this.#isClosed) return;
    const waitsForCommit = message.qos > 0 || this.#underWay.size >= MOST_UNDER_WAY;
    const storing = this.#store(message)
      .then(waitsForCommit ? release : undefined, this.onFailure)
      .finally(() => this.#underWay.delete(storing));
    this.#underWay.add(storing);
    if (!waitsForCommit) release();
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await Promise.all(this.#underWay);
  }

  async #store(message: IPublishPacket): Promise<void> {
    const { topic } = message;
    // The broker's session keeps subscriptions that have since been taken out of the settings.
    if (!this.topics.some(filter => isUnder(filter, topic))) return;
    try {
      const readings = readMqttMessage(message);
      if (readings.length > 0) await ingest(this.services, this.sender, readings);
    } catch (err) {
      if (isWorthRepeating(err)) throw err;
      this.services.log.error({ err, topic }, 'An MQTT message was dropped');
    }
  }
}
