import { timeZone } from '@domain/api/fields';
import { rawTimeZones } from '@vvo/tzdb';
import { memoize } from 'es-toolkit';

/**
 * Hermes knows only the zones of the phone's own system, which may be years old: Europe/Kyiv is
 * Europe/Kiev there. A zone that it has no name for is shown in UTC, and so is labelled as that.
 */
export const zoneOnPhone = memoize((zone: string): string => {
  const namesakes = rawTimeZones.find(({ group }) => group.includes(zone))?.group ?? [];
  return [zone, ...namesakes].find(name => timeZone.safeParse(name).success) ?? 'UTC';
});
