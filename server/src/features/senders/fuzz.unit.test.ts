import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../../platform/refusal';
import { parseReading } from '../ingest/parse-reading';
import { readChirpStack, readThingsStack } from './lorawan';
import { readMqttMessage } from './mqtt-message';
import { readQuery } from './query';
import { readSenml } from './senml';
import { readTelegraf } from './telegraf';

const check = (arbitrary, predicate) =>
  fc.assert(fc.property(arbitrary, predicate), { seed: 8428, numRuns: 300 });

const labels = `end_device_ids dev_eui uplink_message decoded_payload received_at deviceInfo devEui
  object time metrics name tags fields timestamp last_seen bn bt bv bu bver n t u ut v vb vs
  __proto__ constructor toString length`.split(/\s+/);
const key = fc.constantFrom(...labels);
const lookalikes = fc.constantFrom('4.2', '0001E5', '-7', 'true', '', ' ', null);
const anyJson = fc.anything({ key, values: [fc.jsonValue({ maxDepth: 0 }), lookalikes] });
const onlyText = fc.object({ key, values: [fc.string(), lookalikes] });

const numbersIn = readings =>
  [...readings].map(sent => parseReading(sent).value).filter(value => !Number.isNaN(value));
const overMqtt = payload => readMqttMessage({ topic: 'd', payload, retain: false });

function senmlUnlessRefused(pack) {
  try {
    return readSenml(pack, Date.UTC(2027, 0));
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

describe.each([
  [
    'The Things Stack',
    readThingsStack,
    decoded_payload => ({
      end_device_ids: { device_id: 'd' },
      uplink_message: { decoded_payload },
    }),
  ],
  [
    'ChirpStack',
    body => readChirpStack(body, {}),
    object => ({ deviceInfo: { devEui: 'd' }, object }),
  ],
  [
    'Telegraf',
    body => [...readTelegraf(body, {})],
    fields => ({ metrics: [{ name: 'd', fields }] }),
  ],
  ['MQTT', body => overMqtt(JSON.stringify(body)), payload => payload],
])('the reader for %s', (_, read, wrap) => {
  test('survives any JSON, as the message or as its payload', () => {
    check(anyJson, json => {
      expect(() => numbersIn([...read(json), ...read(wrap(json))])).not.toThrow();
    });
  });

  test('finds the one number among any text', () => {
    check(onlyText, texts => {
      expect(read(wrap({ ...texts, probes: [{ air: 4 }] }))).toMatchObject([
        { externalDeviceId: 'd:probes.0.air', value: 4 },
      ]);
    });
  });

  test('stops at eight levels, and just past the limit of readings', () => {
    const deep = range(1000).reduce(inner => ({ value: 1, inner }), {});
    expect(read(wrap(deep))).toHaveLength(8);
    expect(read(wrap({ wide: range(30_000) }))).toHaveLength(10_001);
  });
});

test('the SenML reader survives any records, and reads no text as a number', () => {
  check(fc.array(anyJson), pack => {
    expect(() => numbersIn(senmlUnlessRefused(pack))).not.toThrow();
  });
  check(fc.array(onlyText), pack => {
    expect(numbersIn(senmlUnlessRefused([{ bv: 5 }, ...pack]))).toEqual([]);
  });
});

test('a URL or a bare MQTT payload gives a number only for a plain decimal', () => {
  const spelling = fc.string({ unit: fc.constantFrom(...'0123456789.,-x%°C '), maxLength: 5 });
  check(spelling, text => {
    const expected = /^ *-?(\d+\.?\d*|\.\d+) *$/.test(text) ? [parseFloat(text)] : [];
    expect(numbersIn(readQuery({ id: ['12', '34'], key: '56', temp: text }))).toEqual(expected);
    expect(numbersIn(overMqtt(text))).toEqual(expected);
  });
});

test('the MQTT reader survives any bytes', () => {
  check(fc.uint8Array(), bytes => {
    expect(() => overMqtt(Buffer.from(bytes))).not.toThrow();
  });
  expect(overMqtt(`${'['.repeat(200_000)}1${']'.repeat(200_000)}`)).toEqual([]);
});
