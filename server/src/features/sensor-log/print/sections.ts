import { DAY, HOUR } from '@domain/durations';
import { breaches } from '@domain/rules/condition';
import { compact, lowerCase, upperFirst } from 'es-toolkit';
import { localTime } from '../../../platform/local-time';
import type { Pdf } from '../../../platform/pdf';
import { pastLimit, quantity } from '../../alerts/phrases';
import type { SensorLog } from '../compile-log';
import type { LoggedExcursion } from '../excursions';
import { timeCovered } from '../gaps';
import type { LoggedDay } from '../survey-readings';
import { startSection } from './page';
import { type Column, drawTable, type Paragraph } from './table';
import { formatCount, formatDay, formatLength, joinFacts } from './wording';

function describeResponse({ orders }: LoggedExcursion, timeZone: string): Paragraph[] {
  if (!orders) return [['note', 'Found in stored readings. No alert was raised.']];
  if (orders.length === 0) return [['note', 'An alert was raised, but no order was opened.']];
  return orders.flatMap(({ status, completedAt, assigneeName, ...order }): Paragraph[] => {
    const state = upperFirst(lowerCase(status));
    const when = completedAt === null ? '' : ` ${localTime(completedAt, timeZone)}`;
    return [
      ['strong', `#${order.number} ${order.title}`],
      ['note', joinFacts(state + when, assigneeName && `assigned to ${assigneeName}`)],
      ['body', order.resolutionNote ?? order.cancelReason ?? ''],
    ];
  });
}

export async function drawExcursions(pdf: Pdf, log: SensorLog): Promise<void> {
  const { excursions, conditions, sensor } = log;
  const at = (time: number): string => localTime(time, sensor.timeZone);
  const meaning =
    conditions.length > 0
      ? 'An excursion lasts from the first reading past a limit to the next one within it. Spells shorter than the time that the limit allows are not listed.'
      : 'No limit is now set for this sensor, so only alerts raised at the time can be listed.';
  startSection(pdf, 'Excursions', excursions.length > 0 ? meaning : `None. ${meaning}`);
  await drawTable(
    pdf,
    [
      {
        heading: 'From, to',
        width: 96,
        cell: ({ from, endedAt }) => `${at(from)}\n${endedAt === null ? 'Not ended' : at(endedAt)}`,
      },
      {
        heading: 'Length',
        width: 82,
        cell: ({ from, to, endedAt, wasCutShort }) => [
          ['body', formatLength(to - from) + (endedAt === null ? '\nso far' : '')],
          ['note', wasCutShort ? 'Still past the limit when it was lifted' : ''],
        ],
      },
      {
        heading: 'Peak',
        width: 82,
        cell: excursion => [
          ['alarm', quantity(excursion.peak, sensor)],
          ['note', pastLimit(excursion, sensor)],
        ],
      },
      {
        heading: 'Work order and resolution',
        cell: excursion => describeResponse(excursion, sensor.timeZone),
      },
    ],
    excursions,
  );
}

function defineGap({ silence, sensor }: SensorLog): string {
  if (sensor.readByHand) {
    return 'This gauge is read by hand, at no set pace. The next table counts each day’s readings.';
  }
  const gap = `A gap is more than ${formatLength(silence)} without a reading or, where readings came steadily at a slower pace, two or more of them missing.`;
  return sensor.reportsOnChange
    ? `${gap} This sensor reports when its value changes, so outside gaps each value is taken to hold until the next.`
    : gap;
}

export async function drawGaps(pdf: Pdf, log: SensorLog): Promise<void> {
  const { gaps, sensor } = log;
  const meaning = defineGap(log);
  startSection(pdf, 'Gaps', gaps.length > 0 ? meaning : `None. ${meaning}`);
  await drawTable(
    pdf,
    [
      { heading: 'From', width: 130, cell: gap => localTime(gap.from, sensor.timeZone) },
      { heading: 'To', width: 130, cell: gap => localTime(gap.to, sensor.timeZone) },
      { heading: 'Length', cell: gap => formatLength(gap.to - gap.from) },
    ],
    gaps,
  );
}

function remarksOn(day: LoggedDay, { excursions, gaps }: SensorLog): string {
  const length = day.before - day.since;
  const [outside, missing] = [timeCovered(excursions, day), timeCovered(gaps, day)];
  return compact([
    outside > 0 && `Excursion ${formatLength(outside)}`,
    day.lowest ? missing > 0 && `Gap ${formatLength(missing)}` : 'No readings',
    length !== DAY && `Clock change: ${length / HOUR} hours`,
  ]).join('\n');
}

export async function drawDays(pdf: Pdf, log: SensorLog): Promise<void> {
  const { sensor, conditions } = log;
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone: sensor.timeZone, timeStyle: 'short' });
  const extreme = (which: 'lowest' | 'highest'): Column<LoggedDay>[] => [
    {
      heading: upperFirst(which),
      width: 72,
      align: 'right',
      cell({ [which]: reading }) {
        if (!reading) return '–';
        const isPast = conditions.some(limit => breaches(limit, reading.value));
        return [[isPast ? 'alarm' : 'body', quantity(reading.value, sensor)]];
      },
    },
    {
      heading: 'at',
      width: 44,
      cell: ({ [which]: reading }) => (reading ? clock.format(reading.recordedAt) : ''),
    },
  ];

  startSection(
    pdf,
    'Daily lowest and highest',
    'Each day runs from midnight to midnight at the site. Values past a limit now in force are in bold red.',
  );
  await drawTable(
    pdf,
    [
      { heading: 'Day', width: 90, cell: day => formatDay(day.from, 'ccc d MMM yyyy') },
      { heading: 'Readings', width: 48, align: 'right', cell: day => formatCount(day.count) },
      ...extreme('lowest'),
      ...extreme('highest'),
      { heading: 'Remarks', cell: day => remarksOn(day, log) },
    ],
    log.days,
  );
}
