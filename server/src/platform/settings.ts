import { pickBy } from 'es-toolkit';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { DatabaseLocation } from '../store/store';

// `+` stands for one whole level, and `#` for all the rest. Shared subscriptions start with `$`.
const topicFilter = /^(?!\$|$)((\+|[^/+#]*)\/)*(\+|#|[^/+#]*)$/;

const environmentSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4600),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtp://host:port' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/, 'must hold an e-mail address')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must look like https://host' }).optional(),
  TRUST_PROXY: z
    .union(
      [
        z.stringbool(),
        z
          .string()
          .transform(list => list.split(/\s*,\s*/))
          .pipe(
            z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])),
          ),
      ],
      'must be true, false, loopback or a list of proxy addresses',
    )
    .default(false),
  SIGNUP: z.enum(['open', 'invite-only'], 'must be open or invite-only').default('open'),
  METRICS_TOKEN: z
    .string()
    .regex(/^\S{16,}$/, 'must be 16 characters or more, without spaces')
    .optional(),
  MQTT_URL: z
    .url({ protocol: /^(mqtt|ws)s?$/, hostname: /./, error: 'must look like mqtt://host:port' })
    .optional(),
  MQTT_TOPICS: z
    .string()
    .transform(list => list.trim().split(/\s*,\s*/))
    .refine(
      filters => filters.every(filter => topicFilter.test(filter)),
      'must be a list of topic filters, such as zigbee2mqtt/#,tele/+/SENSOR',
    )
    .optional(),
  MQTT_INGEST_KEY: z
    .string()
    .regex(/^wli_\S+$/, 'must be an ingest key, which starts with wli_')
    .optional(),
});

export interface MqttSettings {
  url: string;
  topics: string[];
  ingestKey: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  database: DatabaseLocation;
  smtpUrl: string | undefined;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string;
  trustProxy: boolean | string[];
  signup: 'open' | 'invite-only';
  metricsToken: string | undefined;
  mqtt: MqttSettings | undefined;
}

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'wrenchline.db');
}

function readMqtt(given: z.output<typeof environmentSchema>): MqttSettings | undefined {
  const { MQTT_URL: url, MQTT_TOPICS: topics, MQTT_INGEST_KEY: ingestKey } = given;
  if (url && topics && ingestKey) return { url, topics, ingestKey };
  const names = ['MQTT_URL', 'MQTT_TOPICS', 'MQTT_INGEST_KEY'] as const;
  const missing = names.filter(name => !given[name]);
  if (missing.length === names.length) return undefined;
  throw new Error(`${missing.join(' and ')} must be set too, for MQTT to work.`);
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // Compose files and unit files leave a setting unset by making it empty.
  const { data, error } = environmentSchema.safeParse(pickBy(environment, Boolean));
  if (error) {
    throw new Error(
      error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`).join('\n'),
    );
  }

  const dataDir = resolve(data.DATA_DIR);
  const publicUrl = data.PUBLIC_URL?.replace(/\/+$/, '') ?? `http://localhost:${data.PORT}`;
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    database: data.DATABASE_URL
      ? { kind: 'postgres', url: data.DATABASE_URL }
      : { kind: 'sqlite', file: sqliteFileIn(dataDir) },
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Wrenchline <wrenchline@${new URL(publicUrl).hostname}>`,
    publicUrl,
    trustProxy: data.TRUST_PROXY,
    signup: data.SIGNUP,
    metricsToken: data.METRICS_TOKEN,
    mqtt: readMqtt(data),
  };
}
