import { type DayRange, USUAL_RANGE_DAYS } from '@domain/api/day-range';
import dayjs, { type Dayjs } from 'dayjs';
import { i18next } from '../../i18n';
import { fromWallClock, type TimeFormat, toWallClock } from '../../utils';

/** Ranges that are often wanted, as of today in the zone. */
export function periodPresets({ now, timeZone }: TimeFormat) {
  const today = toWallClock(now, timeZone);
  const labels = i18next.t('period.presets', { returnObjects: true });
  const preset = (label: string, first: Dayjs, last = today) => ({
    label,
    range: { from: first.format('YYYY-MM-DD'), to: last.format('YYYY-MM-DD') },
  });
  const latest = (label: string, count: number, unit: 'day' | 'year') =>
    preset(label, today.subtract(count, unit).add(1, 'day'));
  const previous = (label: string, unit: 'month' | 'year') =>
    preset(label, today.subtract(1, unit).startOf(unit), today.subtract(1, unit).endOf(unit));

  return {
    week: latest(labels.week, 7, 'day'),
    month: latest(labels.month, USUAL_RANGE_DAYS, 'day'),
    quarter: latest(labels.quarter, 90, 'day'),
    year: latest(labels.year, 1, 'year'),
    previousMonth: previous(labels.previousMonth, 'month'),
    previousYear: previous(labels.previousYear, 'year'),
  };
}

/** Such as "9 Dec 2026 – 7 Jan". */
export function formatRange({ from, to }: DayRange, time: TimeFormat): string {
  return [...new Set([from, to])]
    .map(day => time.date(fromWallClock(dayjs.utc(day), time.timeZone)))
    .join(' – ');
}
