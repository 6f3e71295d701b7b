import { SECOND } from '@domain/durations';
import { withTimeout } from 'es-toolkit';
import type { IClientOptions, MqttClient } from 'mqtt';
import type { MqttSettings } from '../../platform/settings';

/** A client for one connection, which `subscribe` makes. */
export async function createClient(url: string, options?: IClientOptions): Promise<MqttClient> {
  // Loaded late, so that a server with no broker does not pay for it in memory.
  const { connect } = await import('mqtt');
  return connect(url, {
    manualConnect: true,
    reconnectPeriod: 0,
    connectTimeout: 10 * SECOND,
    keepalive: 30,
    ...options,
  });
}

/** Rejects, with the cause, when the connection fails or ends. */
export function lossOf(client: MqttClient): Promise<never> {
  return new Promise((_, reject) => {
    client.on('error', reject);
    client.on('close', () => reject(new Error('The broker closed the connection.')));
  });
}

/** Race it against `lossOf`, because it never settles if the broker does not answer. */
export async function subscribe(client: MqttClient, topics: string[]): Promise<void> {
  await new Promise(resolve => client.once('connect', resolve).connect());
  await client.subscribeAsync(topics, { qos: 1 });
}

/** Politely, so that the last acknowledgement arrives, but without waiting on a dead link. */
export async function hangUp(client: MqttClient): Promise<void> {
  await withTimeout(() => client.endAsync(), SECOND).catch(() => client.stream.destroy());
}

/** Uses a session of its own, which leaves that of a running server alone. */
export async function tryBroker({ url, topics }: MqttSettings): Promise<void> {
  const client = await createClient(url);
  await Promise.race([lossOf(client), subscribe(client, topics)]).finally(() => hangUp(client));
}
