import type { SensorDetail } from '@domain/api/sensors';
import type { Reading } from '@domain/rules/condition';
import { invalid, Refusal } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import type { Services } from '../../platform/services';
import { ingest } from '../ingest/ingest';
import { readSensor, requireSensor } from './read-sensors';

export async function enterReading(
  view: View,
  services: Services,
  id: string,
  reading: Reading,
): Promise<SensorDetail> {
  const { name, readByHand, externalDeviceId, validMin, validMax } = await requireSensor(view, id);
  if (!readByHand) {
    throw new Refusal(409, 'not_read_by_hand', `${name} takes its readings from a device.`);
  }
  // Ingest would show a slip of the finger as a probe fault.
  if (reading.value < (validMin ?? -Infinity) || reading.value > (validMax ?? Infinity)) {
    throw invalid({ value: 'Outside the valid range of this gauge' });
  }

  const sender = { orgId: view.orgId };
  const [rejection] = (await ingest(services, sender, [{ ...reading, externalDeviceId }])).rejected;
  if (rejection?.code === 'unknown_device') {
    throw new Refusal(409, 'archived', `${name} has been archived.`);
  }
  if (rejection) throw invalid({ recordedAt: "Check the phone's date and time" }, rejection.code);
  return readSensor(view, id);
}
