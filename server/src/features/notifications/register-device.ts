import type { DeviceRegistration } from '@domain/api/notifications';
import type { MemberChange } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { saveDeviceRegistration } from '../../store/queries/device-registrations';

export async function registerDevice(
  { db, caller }: MemberChange,
  device: DeviceRegistration,
): Promise<DeviceRegistration> {
  await saveDeviceRegistration(db, {
    ...device,
    memberId: caller.id,
    enabled: toFlag(device.enabled),
  });
  return device;
}
