import type { SensorDetail } from '@domain/api/sensors';
import { changedFields } from '@domain/field-changes';
import type { Reading } from '@domain/rules/condition';
import { isInValidRange } from '@domain/sensors/valid-range';
import { omit } from 'es-toolkit';
import assert from 'node:assert';
import { localTime } from '../../platform/local-time';
import { invalid, Refusal } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import { quantity } from '../alerts/phrases';
import type { IngestResult } from '../ingest/delivery';
import { parseReading } from '../ingest/parse-reading';
import { Roster } from '../ingest/roster';
import { takeDeliveries } from '../ingest/take-deliveries';
import { noteSensorChange } from './note-change';
import { readSensor, requireSensor } from './read-sensors';

/** Takes ingest's way but not its queue, so that the reading and its author commit together. */
async function takeReading(
  change: MemberChange,
  reading: Reading & { externalDeviceId: string },
): Promise<IngestResult> {
  const delivery = { keyId: undefined, readings: [parseReading(reading)] };
  // An alert is the rule's doing, so whoever read the gauge hears of it like anyone else.
  const [result] = await takeDeliveries(omit(change, ['caller']), new Roster(), [delivery]);
  assert(result);
  return result;
}

export async function enterReading(
  change: MemberChange,
  id: string,
  reading: Reading,
): Promise<SensorDetail> {
  const sensor = await requireSensor(change, id);
  const { name, readByHand, externalDeviceId, timeZone } = sensor;
  if (!readByHand) {
    throw new Refusal(409, 'not_read_by_hand', `${name} takes its readings from a device.`);
  }
  // Ingest would show a slip of the finger as a probe fault.
  if (!isInValidRange(sensor, reading.value)) {
    throw invalid({ value: 'Outside the valid range of this gauge' });
  }

  const { accepted, rejected } = await takeReading(change, { ...reading, externalDeviceId });
  const code = rejected[0]?.code;
  if (code === 'unknown_device') throw new Refusal(409, 'archived', `${name} has been archived.`);
  if (code) throw invalid({ recordedAt: "Check the phone's date and time" }, code);
  if (accepted > 0) {
    const facts = {
      reading: quantity(reading.value, sensor),
      time: localTime(reading.recordedAt, timeZone),
    };
    await noteSensorChange(change, sensor, 'read', changedFields({}, facts));
  }
  return readSensor(change, id);
}
