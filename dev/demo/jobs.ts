import { DAY, HOUR } from '@domain/durations';
import type { OrderStatus, Priority } from '@domain/vocabulary';
import type { PersonName } from './people';

/** How long after the order opened, what its assignee did, and what they wrote. */
export type Update = [after: number, action: OrderStatus | 'comment', text?: string];

export interface Job {
  asset: string;
  ago: number;
  /** What a manager asked for. Without it, the order is the one that the asset's rule opened. */
  request?: {
    title: string;
    description?: string;
    priority: Priority;
    within: number;
    assignee?: PersonName;
  };
  updates?: Update[];
}

const started: Update = [0.3 * HOUR, 'in_progress'];
const done = (hours: number, note: string): Update[] => [
  started,
  [hours * HOUR, 'completed', note],
];

const finished: Job[] = [
  {
    asset: 'Standby generator',
    ago: 27 * DAY,
    request: {
      title: 'Monthly generator load test',
      priority: 'medium',
      within: 3 * DAY,
      assignee: 'Colm Farrow',
    },
    updates: done(
      2,
      'Ran for an hour at 70% load. No faults, and the tank is three-quarters full.',
    ),
  },
  {
    asset: 'Dryer extract fan',
    ago: 24 * DAY,
    request: {
      title: 'Clear lint from extract duct',
      priority: 'high',
      within: DAY,
      assignee: 'Aiko Mori',
    },
    updates: done(3, 'Cleared both bends and the roof cowl.'),
  },
  {
    asset: 'Air handler 2',
    ago: 22 * DAY,
    request: {
      title: 'Fresh-air damper is stuck',
      priority: 'medium',
      within: 5 * DAY,
      assignee: 'Emil Kovac',
    },
    updates: [
      started,
      [HOUR, 'comment', 'The actuator has burnt out. A new one is on order.'],
      [1.1 * HOUR, 'on_hold'],
      [9 * DAY, 'in_progress'],
      [9.06 * DAY, 'completed', 'Fitted the new actuator and checked its full travel.'],
    ],
  },
  {
    asset: 'Walk-in cooler',
    ago: 20 * DAY,
    updates: done(2.6, 'The evaporator had iced up. Defrosted it and reset the defrost timer.'),
  },
  {
    asset: 'Boiler 1',
    ago: 19 * DAY,
    updates: done(5, 'Replaced a weeping air vent and refilled to 1.6 bar.'),
  },
  {
    asset: 'Ice machine',
    ago: 15 * DAY,
    request: {
      title: 'Ice machine not filling',
      priority: 'high',
      within: DAY,
      assignee: 'Emil Kovac',
    },
    updates: [[HOUR, 'cancelled', 'Bar staff found the water valve shut.']],
  },
  {
    asset: 'Walk-in cooler',
    ago: 10 * DAY,
    updates: [
      ...done(2.8, 'Fitted a new condenser fan motor. Down to 4 °C and holding.'),
      [0.6 * HOUR, 'comment', 'The kitchen has moved the dairy out. The fan motor has seized.'],
    ],
  },
];

const unfinished: Job[] = [
  {
    asset: 'Boiler 1',
    ago: 6 * DAY,
    request: {
      title: 'Test boiler relief valve',
      description: 'The insurer wants the certificate before the renewal.',
      priority: 'medium',
      within: 5.2 * DAY,
      assignee: 'Nora Lind',
    },
    updates: [
      started,
      [4 * DAY, 'comment', 'The test kit is away for calibration.'],
      [4.01 * DAY, 'on_hold'],
    ],
  },
  {
    asset: 'Ice machine',
    ago: 5 * DAY,
    request: {
      title: 'Descale the ice machine',
      description: 'Cubes are coming out cloudy. Finish before the bar opens.',
      priority: 'medium',
      within: 7 * DAY,
      assignee: 'Tomas Rivera',
    },
    updates: [
      [4.8 * DAY, 'in_progress'],
      [4.85 * DAY, 'comment', 'First cycle done. It needs a second.'],
    ],
  },
  {
    asset: 'Walk-in cooler',
    ago: 4 * DAY,
    request: {
      title: 'Replace cooler door gasket',
      description: 'Split along the bottom edge. The new one is in the stores.',
      priority: 'low',
      within: 5.2 * DAY,
      assignee: 'Nora Lind',
    },
  },
  {
    asset: 'Sump pump',
    ago: 3.9 * DAY,
    request: {
      title: 'Fit a new float switch',
      description: "Switch the pump's workflow back on afterwards.",
      priority: 'high',
      within: 6 * DAY,
      assignee: 'Sam Whitlock',
    },
    updates: [[3 * DAY, 'in_progress']],
  },
  {
    asset: 'Air handler 2',
    ago: 3 * DAY,
    request: {
      title: 'Tension the supply fan belt',
      priority: 'medium',
      within: 6 * DAY,
      assignee: 'Emil Kovac',
    },
  },
  {
    asset: 'Walk-in cooler',
    ago: 2.9 * DAY,
    request: {
      title: 'Clean the condenser coil',
      priority: 'low',
      within: 9 * DAY,
      assignee: 'Tomas Rivera',
    },
  },
  {
    asset: 'Dryer extract fan',
    ago: 2 * DAY,
    request: {
      title: 'Extract fan bearing is noisy',
      description: 'A rumble at start-up, getting louder since last week.',
      priority: 'high',
      within: 4 * DAY,
      assignee: 'Emil Kovac',
    },
    updates: [[DAY, 'comment', 'It is the drive-end bearing. A new one is on order.']],
  },
  {
    asset: 'Standby generator',
    ago: 1.1 * DAY,
    request: {
      title: 'Monthly generator load test',
      priority: 'medium',
      within: 4 * DAY,
      assignee: 'Owen Dacosta',
    },
  },
  {
    asset: 'Boiler 1',
    ago: DAY,
    request: { title: 'Lag the new flow pipework', priority: 'low', within: 12 * DAY },
  },
  { asset: 'Air handler 2', ago: 3 * HOUR },
];

export const jobs = [...finished, ...unfinished];
