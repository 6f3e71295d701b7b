import type { Report } from '@domain/api/reports';
import { DAY } from '@domain/durations';
import { sumBy } from 'es-toolkit';
import { splitDays, type Days } from '../../platform/days';
import {
  totalCompleted,
  totalOpened,
  type CompletedTotals,
  type OpenedTotals,
} from '../../store/queries/report-totals';
import { completedIn, meanMinutes, openedIn, reactive, share, type Subject } from './subject';

type Totals = OpenedTotals & CompletedTotals;
type Figure = 'opened' | 'completed' | 'punctuality' | 'planning' | 'timeToStart' | 'timeToRepair';

const partUnits = [
  { unit: 'day', upToDays: 31 },
  { unit: 'week', upToDays: 26 * 7 },
  { unit: 'month', upToDays: 3 * 366 },
] as const;

function partsOf(period: Days): Iterable<Days> {
  const days = Math.round((period.before - period.since) / DAY);
  return splitDays(period, partUnits.find(({ upToDays }) => days <= upToDays)?.unit ?? 'year');
}

async function totalPart({ db, match }: Subject, part: Days): Promise<Days & Totals> {
  return {
    ...part,
    ...(await totalOpened(db, await match(openedIn(part)))),
    ...(await totalCompleted(db, await match(completedIn(part)))),
  };
}

export async function reportThroughput(subject: Subject): Promise<Pick<Report, Figure | 'parts'>> {
  const { period, orders } = subject;
  const parts: (Days & Totals)[] = [];
  for (const part of partsOf(period)) parts.push(await totalPart(subject, part));
  const total = (name: keyof Totals): number => sumBy(parts, part => part[name]);

  const [opened, completed] = [openedIn(period), completedIn(period)];
  const planned = total('opened') - total('reactive');
  return {
    opened: orders(total('opened'), opened),
    completed: orders(total('completed'), completed),
    parts: parts.map(part => ({
      ...part,
      opened: orders(part.opened, openedIn(part)),
      completed: orders(part.completed, completedIn(part)),
    })),
    punctuality: {
      rate: share(total('onTime'), total('onTime') + total('late')),
      onTime: orders(total('onTime'), { ...completed, onTime: true }),
      late: orders(total('late'), { ...completed, onTime: false }),
    },
    planning: {
      rate: share(planned, total('opened')),
      planned: orders(planned, { ...opened, source: ['schedule'] }),
      reactive: orders(total('reactive'), { ...opened, ...reactive }),
    },
    timeToStart: {
      minutes: meanMinutes(total('timeToStart'), total('started')),
      ...orders(total('started'), { ...opened, ...reactive, started: true }),
    },
    timeToRepair: {
      minutes: meanMinutes(total('timeToRepair'), total('repaired')),
      ...orders(total('repaired'), { ...completed, ...reactive }),
    },
  };
}
