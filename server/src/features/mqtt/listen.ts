import { SECOND } from '@domain/durations';
import type { Services } from '../../platform/services';
import type { MqttSettings } from '../../platform/settings';
import { repeat, type Stop } from '../../platform/timers';
import type { Sender } from '../ingest/delivery';
import { findSender } from '../ingest/identify-sender';
import { createClient, hangUp, lossOf, subscribe } from './broker';
import { Inbox } from './inbox';

export async function requireMqttSender(services: Services, key: string): Promise<Sender> {
  const sender = await findSender(services, key);
  if (!sender) throw new Error('MQTT_INGEST_KEY is not a key of this server, or has been revoked.');
  return sender;
}

/** The same for every process and every start, and within the 23 characters that all brokers take. */
function clientIdOf({ orgId }: Sender): string {
  return `wrenchline${orgId.slice(-12)}`;
}

/** Lasts for one connection. What it leaves unacknowledged, the broker sends again on the next. */
async function listen(
  services: Services,
  { url, topics, ingestKey }: MqttSettings,
  signal: AbortSignal,
  onSubscribed: () => void,
): Promise<void> {
  const sender = await requireMqttSender(services, ingestKey);
  const client = await createClient(url, { clientId: clientIdOf(sender), clean: false });
  if (signal.aborted) return;

  const inbox = new Inbox(services, sender, topics, error => client.emit('error', error as Error));
  client.handleMessage = (message, release) => inbox.take(message, release);
  try {
    await new Promise((resolve, reject) => {
      signal.onabort = resolve;
      lossOf(client).catch(reject);
      subscribe(client, topics).then(onSubscribed, reject);
    });
  } finally {
    await inbox.close();
    await hangUp(client);
  }
}

/** Keeps one process of the installation subscribed to the site's broker, if there is one. */
export function startMqtt(services: Services): Stop {
  const { settings, store, log } = services;
  const { mqtt } = settings;
  if (!mqtt) return () => Promise.resolve();

  const stopping = new AbortController();
  let lastFailure: string | undefined;
  function onSubscribed(): void {
    lastFailure = undefined;
    log.info('Subscribed to the MQTT broker');
  }

  const stop = repeat(SECOND, () =>
    store.peers
      .runUnlessClaimed('mqtt', () => listen(services, mqtt, stopping.signal, onSubscribed))
      .catch((err: unknown) => {
        if (String(err) !== lastFailure) log.error({ err }, 'MQTT failed and will be tried again');
        lastFailure = String(err);
      }),
  );
  return () => {
    stopping.abort();
    return stop();
  };
}
