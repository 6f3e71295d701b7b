import { requireReferenced } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import type { Services } from '../../platform/services';
import { selectHeardDevices } from '../../store/queries/heard-devices';
import { ingest } from '../ingest/ingest';

/** Spares a new sensor the wait for its device's next report, which may be hours away. */
export async function adoptLastReading(
  view: View,
  services: Services,
  sensorId: string,
): Promise<void> {
  const { orgId, foldedDeviceId } = await requireReferenced(view, 'sensors', sensorId, 'sensorId');
  const [heard] = await selectHeardDevices(view.db, orgId, [foldedDeviceId]);
  if (!heard || heard.fault) return;
  const { externalDeviceId, lastValue: value, lastReadingAt: recordedAt } = heard;
  await ingest(services, { orgId }, [{ externalDeviceId, value, recordedAt }]);
}
