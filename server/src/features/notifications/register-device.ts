import type { DeviceRegistration, RegisteredDevice } from '@domain/api/notifications';
import type { MemberChange } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { saveDeviceRegistration } from '../../store/queries/device-registrations';

export async function registerDevice(
  { db, caller }: MemberChange,
  device: DeviceRegistration,
): Promise<RegisteredDevice> {
  const registered = { ...device, memberId: caller.id };
  await saveDeviceRegistration(db, { ...registered, enabled: toFlag(device.enabled) });
  return registered;
}
