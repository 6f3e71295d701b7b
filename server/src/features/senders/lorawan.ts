import { fieldsOf, nameOf, readFields, type Fields, type Translated } from './fields';

export function readThingsStack(body: unknown): Translated[] {
  const message = fieldsOf(body);
  // A payload typed into the console must not enter a real sensor's history.
  if (message.simulated === true) return [];
  const ids = fieldsOf(message.end_device_ids);
  const uplink = fieldsOf(message.uplink_message);
  return readFields(
    nameOf(ids.dev_eui) ?? nameOf(ids.device_id),
    uplink.decoded_payload,
    uplink.received_at ?? message.received_at,
  );
}

export function readChirpStack(body: unknown, { event = 'up' }: Fields): Translated[] {
  if (event !== 'up') return [];
  const { deviceInfo, object, time } = fieldsOf(body);
  return readFields(nameOf(fieldsOf(deviceInfo).devEui), object, time);
}
