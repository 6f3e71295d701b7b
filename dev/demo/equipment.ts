import type { NewRule } from '@domain/api/rules';
import { DAY, HOUR, MINUTE } from '@domain/durations';
import type { PersonName, TeamName } from './people';
import type { Signal } from './signal';

type DemoRule = Omit<NewRule, 'teamId' | 'cooldownMinutes'> & { member?: PersonName };

export interface DemoSensor {
  name: string;
  metric: string;
  unit: string;
  externalDeviceId: string;
  signal: Signal;
  rule?: DemoRule;
}

export interface DemoAsset {
  name: string;
  category: string;
  location: string;
  tag: string;
  team: TeamName;
  sensors?: DemoSensor[];
}

const temperature = { metric: 'temperature', unit: '°C' };

export const sites: Record<string, DemoAsset[]> = {
  'Quayside Hotel': [
    {
      name: 'Walk-in cooler',
      category: 'Refrigeration',
      location: 'Kitchen',
      tag: 'QH-014',
      team: 'Refrigeration',
      sensors: [
        {
          name: 'Cooler air',
          ...temperature,
          externalDeviceId: 'qh-cooler:air',
          signal: {
            usual: 3.9,
            swing: 0.8,
            excursions: [
              { from: 20 * DAY + 35 * MINUTE, until: 20 * DAY - 2 * HOUR, level: 9.8 },
              { from: 10 * DAY + 35 * MINUTE, until: 10 * DAY - 2 * HOUR, level: 10.9 },
              { from: 16 * HOUR, until: 15.5 * HOUR, level: 6 },
              // Passes 8 °C just over ten minutes before the present, when the rule fires.
              { from: 32 * MINUTE, until: -10 * MINUTE, level: 9.4 },
            ],
            silences: [{ from: 9 * HOUR, until: 7.5 * HOUR }],
          },
          rule: {
            comparator: 'gt',
            threshold: 8,
            sustainMinutes: 10,
            titleTemplate: '{sensor} too warm: {value} °C',
            priority: 'urgent',
            assignMode: 'least_open',
          },
        },
      ],
    },
    {
      name: 'Air handler 2',
      category: 'Ventilation',
      location: 'Roof',
      tag: 'QH-031',
      team: 'Ventilation',
      sensors: [
        {
          name: 'Filter pressure',
          metric: 'filter pressure',
          unit: 'Pa',
          externalDeviceId: 'qh-ahu2:filter',
          signal: {
            usual: 205,
            swing: 14,
            decimals: 0,
            excursions: [{ from: 4.5 * HOUR, level: 266 }],
          },
          rule: {
            comparator: 'gt',
            threshold: 250,
            sustainMinutes: 60,
            titleTemplate: '{sensor} high: {value} Pa',
            priority: 'high',
            assignMode: 'round_robin',
          },
        },
        {
          name: 'Supply air',
          ...temperature,
          externalDeviceId: 'qh-ahu2:supply',
          signal: { usual: 18.2, swing: 1.1 },
        },
      ],
    },
    {
      name: 'Boiler 1',
      category: 'Heating',
      location: 'Plant room',
      tag: 'QH-002',
      team: 'Heating & Water',
      sensors: [
        {
          name: 'Flow temperature',
          ...temperature,
          externalDeviceId: 'qh-boiler1:flow',
          signal: { usual: 71.5, swing: 4 },
        },
        {
          name: 'Water pressure',
          metric: 'pressure',
          unit: 'bar',
          externalDeviceId: 'qh-boiler1:pressure',
          signal: {
            usual: 1.6,
            swing: 0.15,
            decimals: 2,
            excursions: [{ from: 19 * DAY + 30 * MINUTE, until: 19 * DAY - 4 * HOUR, level: 0.7 }],
            silences: [{ from: 110 * MINUTE }],
          },
          rule: {
            comparator: 'lt',
            threshold: 1,
            sustainMinutes: 5,
            titleTemplate: '{sensor} low: {value} bar',
            priority: 'high',
            assignMode: 'fixed',
            member: 'Sam Whitlock',
          },
        },
      ],
    },
    {
      name: 'Ice machine',
      category: 'Refrigeration',
      location: 'Harbour bar',
      tag: 'QH-018',
      team: 'Refrigeration',
    },
    {
      name: 'Standby generator',
      category: 'Electrical',
      location: 'Service yard',
      tag: 'QH-040',
      team: 'Electrical',
      sensors: [
        {
          name: 'Starter battery',
          metric: 'voltage',
          unit: 'V',
          externalDeviceId: 'qh-generator:battery',
          signal: { usual: 27.1, swing: 0.4 },
        },
      ],
    },
  ],
  'Mill Lane Laundry': [
    {
      name: 'Sump pump',
      category: 'Water',
      location: 'Basement',
      tag: 'ML-003',
      team: 'Heating & Water',
      sensors: [
        {
          name: 'Water level',
          metric: 'level',
          unit: 'cm',
          externalDeviceId: 'ml-sump:level',
          signal: { usual: 14, swing: 7, decimals: 0 },
          rule: {
            comparator: 'gt',
            threshold: 40,
            sustainMinutes: 2,
            titleTemplate: 'Sump filling: {value} cm',
            priority: 'urgent',
            assignMode: 'fixed',
            member: 'Sam Whitlock',
            enabled: false,
          },
        },
      ],
    },
    {
      name: 'Dryer extract fan',
      category: 'Ventilation',
      location: 'Drying hall',
      tag: 'ML-011',
      team: 'Ventilation',
      sensors: [
        {
          name: 'Run hours',
          metric: 'runtime',
          unit: 'h',
          externalDeviceId: 'ml-fan:hours',
          signal: { usual: 8412, swing: 0, risePerHour: 0.6 },
        },
        {
          name: 'Exhaust air',
          ...temperature,
          externalDeviceId: 'ml-extract:air',
          signal: { usual: 48, swing: 9 },
        },
      ],
    },
  ],
};

export const sensors = Object.values(sites)
  .flat()
  .flatMap(asset => asset.sensors ?? []);
