import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { checkWrite } from '../features/health/watch-writes';
import { tryBroker } from '../features/mqtt/broker';
import { requireMqttSender } from '../features/mqtt/listen';
import { freeBytes, inMegabytes } from '../platform/disk';
import { createMailer } from '../platform/mailer';
import { readSettings, type Settings } from '../platform/settings';
import { verifyFile } from '../store/sqlite-files';
import { describeLocation } from '../store/store';
import { explain } from './explain';
import { prepareDataDir, readEmail, withServices } from './installation';
import { reviewSettings } from './review-settings';

const LEAST_FREE_BYTES = 100 * 2 ** 20;

/** A check that fails throws instead. */
type Finding = [verdict: 'ok' | 'note', text: string];
type Check = (settings: Settings, sendTo?: string) => Finding[] | Promise<Finding[]>;

const checkSettings: Check = settings => [
  ['ok', 'All are valid.'],
  ...reviewSettings(settings).map((advice): Finding => ['note', advice]),
];

const checkDatabase: Check = async settings => {
  const { database } = settings;
  if (database.kind === 'sqlite') {
    if (!existsSync(database.file)) {
      return [['note', `There is none yet. "wrenchline serve" creates ${database.file}.`]];
    }
    await verifyFile(database.file);
  }
  await withServices(settings, checkWrite);
  return [['ok', `${describeLocation(database)} is up to date and takes writes.`]];
};

const checkDisk: Check = async ({ database, dataDir }) => {
  if (database.kind === 'postgres') return [['ok', 'Everything is stored in PostgreSQL.']];
  await prepareDataDir(dataDir);
  const { size, mode } = existsSync(database.file)
    ? await stat(database.file)
    : { size: 0, mode: 0 };
  const free = await freeBytes(dataDir);
  const usage = `${inMegabytes(free)} is free, and the database takes ${inMegabytes(size)}.`;
  if (free < LEAST_FREE_BYTES + 2 * size) throw new Error(`Only ${usage} Make room for backups.`);
  if (mode & 0o077) throw new Error(`Other users can open it. Run: chmod 600 ${database.file}*`);
  return [['ok', usage]];
};

const checkMail: Check = async ({ smtpUrl, mailFrom, publicUrl }, sendTo) => {
  if (!smtpUrl && sendTo) throw new Error('Set SMTP_URL before sending a test message.');
  if (!smtpUrl) return [['note', 'None is sent, because SMTP_URL is not set.']];
  const { host } = new URL(smtpUrl);
  const mailer = createMailer(smtpUrl, mailFrom);
  await mailer.verify().catch((cause: unknown) => {
    const isLogin = (cause as NodeJS.ErrnoException).code === 'EAUTH';
    const refused = isLogin ? 'user name and password' : 'connection';
    throw new Error(`${host}, from SMTP_URL, did not accept the ${refused}.`, { cause });
  });
  if (!sendTo) return [['ok', `${host} answers. Add --send-to EMAIL to try a message.`]];

  await mailer.send({
    to: readEmail(sendTo),
    subject: 'Wrenchline test message',
    text: `The Wrenchline server at ${publicUrl} can send mail.`,
  });
  return [['ok', `${host} accepted a test message for ${sendTo}.`]];
};

const checkMqtt: Check = async settings => {
  const { mqtt } = settings;
  if (!mqtt) return [];
  const { host } = new URL(mqtt.url);
  await tryBroker(mqtt).catch((cause: unknown) => {
    throw new Error(`Could not subscribe at ${host}, from MQTT_URL.`, { cause });
  });
  await withServices(settings, services => requireMqttSender(services, mqtt.ingestKey));
  return [['ok', `${host} accepts the subscription, and the ingest key is valid.`]];
};

const checks = {
  Settings: checkSettings,
  Database: checkDatabase,
  Disk: checkDisk,
  Mail: checkMail,
  MQTT: checkMqtt,
};

function report(subject: string, verdict: string, text: string): void {
  const heading = `${subject.padEnd(10)}${verdict.padEnd(8)}`;
  console.log(heading + text.replaceAll('\n', `\n${' '.repeat(heading.length)}`));
}

export async function doctor({ sendTo }: { sendTo?: string }): Promise<void> {
  const settings = readSettings(process.env);
  for (const [subject, check] of Object.entries(checks)) {
    try {
      for (const finding of await check(settings, sendTo)) report(subject, ...finding);
    } catch (error) {
      report(subject, 'FAILED', explain(error));
      process.exitCode = 1;
    }
  }
}
