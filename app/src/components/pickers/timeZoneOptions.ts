import { rawTimeZones } from '@vvo/tzdb';
import { partition, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { joinFacts } from '../../utils';
import type { Option } from '../ui';

export const phoneTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** For a form's schema. The server checks the zone, since an older phone may not know it. */
export const pickedTimeZone = z.string();

export const timeZoneLabel = (zone: string): string => zone.replaceAll('_', ' ');

const toOption = (zone: string, detail?: string): Option => ({
  value: zone,
  label: timeZoneLabel(zone),
  detail,
});

const ownZone = phoneTimeZone();

// From a package, because Hermes has no Intl.supportedValuesOf.
const zones = [
  ...rawTimeZones.map(({ name, countryName, mainCities }) =>
    toOption(name, joinFacts(countryName, mainCities.slice(0, 3).join(', '))),
  ),
  toOption('UTC'),
  toOption(ownZone),
];

/** Searchable by country and city, with the phone's own zone first. */
export const timeZoneOptions = partition(
  sortBy(
    uniqBy(zones, zone => zone.value),
    ['label'],
  ),
  zone => zone.value === ownZone,
).flat();
