import { MAX_INGEST_BYTES } from '@domain/api/ingest';
import { attempt, omit } from 'es-toolkit';
import { parseReading } from '../ingest/parse-reading';
import { fieldsOf, readFields, type Translated } from './fields';
import { readBareValue } from './query';

interface MqttMessage {
  topic: string;
  payload: Buffer | string;
  /** The broker's stored copy, replayed for a new subscription. */
  retain: boolean;
}

const TIME_FIELDS = ['recordedAt', 'last_seen', 'timestamp', 'Time'];
/** Where Zigbee2MQTT describes itself, in thousands of numbers that are not measurements. */
const BRIDGE_TOPICS = 'zigbee2mqtt/bridge/';

export function readMqttMessage({ topic, payload, retain }: MqttMessage): Translated[] {
  if (topic.startsWith(BRIDGE_TOPICS) || payload.length > MAX_INGEST_BYTES) return [];
  const text = payload.toString().trim();
  const fields = fieldsOf(attempt((): unknown => JSON.parse(text))[1]);
  // Tasmota's time has no offset unless it is told to add one, and then counts as no time.
  const timeField = TIME_FIELDS.find(name => parseReading({ recordedAt: fields[name] }).recordedAt);
  if (timeField) return readFields(topic, omit(fields, [timeField]), fields[timeField]);
  // It may be months old.
  if (retain) return [];

  const value = readBareValue(text);
  return value === undefined
    ? readFields(topic, fields, undefined)
    : [{ externalDeviceId: topic, value, recordedAt: undefined }];
}
