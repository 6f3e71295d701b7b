import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('no setting is required, and an empty one counts as unset', () => {
  expect(readSettings({ SMTP_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4600,
    database: { kind: 'sqlite' },
    smtpUrl: undefined,
    trustProxy: false,
    signup: 'open',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['HOST', 'http://here'],
  ['DATABASE_URL', 'mysql://db/wrenchline'],
  ['SMTP_URL', 'mail.example:25'],
  ['MAIL_FROM', 'Wrenchline'],
  ['PUBLIC_URL', 'wrenchline.example'],
  ['TRUST_PROXY', 'maybe'],
  ['SIGNUP', 'closed'],
  ['METRICS_TOKEN', 'short'],
  ['MQTT_URL', 'http://broker.example'],
  ['MQTT_TOPICS', 'tele/#/SENSOR'],
  ['MQTT_TOPICS', 'tele/+/SENSOR,'],
  ['MQTT_INGEST_KEY', 'password'],
])('a wrong %s is named', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});
