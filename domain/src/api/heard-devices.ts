import { z } from 'zod';
import { growingEnum, id, instant, text } from './fields';
import { pageOf, pageQuery } from './paging';

/** The last three would turn the reading away even if the device had a sensor. */
const heardReasons = [
  'unknown_device',
  'archived',
  'invalid_value',
  'invalid_timestamp',
  'future_timestamp',
] as const;

export const heardDeviceQuery = pageQuery.extend({ q: text(0, 200).optional() });
export type HeardDeviceQuery = z.output<typeof heardDeviceQuery>;

const heardDeviceSchema = z.object({
  externalDeviceId: z.string(),
  reason: growingEnum(heardReasons),
  /** The name of the ingest key that it came with. */
  keyName: z.string(),
  lastValue: z.number().nullable(),
  unit: z.string().nullable(),
  firstHeardAt: instant,
  lastHeardAt: instant,
  /** What the device promises or, failing that, what its reports show. */
  intervalSeconds: z.number().nullable(),
  suggestedOfflineMinutes: z.int(),
});
export type HeardDevice = z.output<typeof heardDeviceSchema>;

export const heardDevicesSchema = pageOf(heardDeviceSchema).extend({ total: z.int() });
export type HeardDevices = z.output<typeof heardDevicesSchema>;

export const adoptionSchema = z.object({ sensorId: id });
