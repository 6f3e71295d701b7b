import type { HeardDevice } from '@domain/api/heard-devices';
import { lowerCase, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';

const METRIC_CLUES = [
  ['temperature', /\btemp|°/],
  ['humidity', /\bhum/],
  ['pressure', /\bpress/],
  ['co2', /\bco 2/],
] as const;

/** The last part of an id says what is measured, and the rest by which device. */
export function splitDeviceId(id: string): { source: string; field: string } {
  const [, source = '', field = id] = /^(.+)[:/]([^:/]+)$/.exec(id) ?? [];
  return { source, field };
}

/** A unit is never guessed, since it cannot be changed once there are readings. */
export function suggestSensor(device: HeardDevice, t: TFunction) {
  const { externalDeviceId, suggestedOfflineMinutes } = device;
  const unit = device.unit ?? '';
  const field = lowerCase(splitDeviceId(externalDeviceId).field);
  const usual = METRIC_CLUES.find(([, clue]) => clue.test(`${field} ${unit}`))?.[0];
  const metric = usual ? t(`sensors.metrics.${usual}`) : upperFirst(field);
  return {
    externalDeviceId,
    name: metric,
    metric,
    unit,
    offlineAfterMinutes: suggestedOfflineMinutes,
  };
}
