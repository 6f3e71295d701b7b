import { type Schedule, scheduleUnits } from '@domain/api/schedules';
import { i18next } from '../i18n';
import { formatNumber, formatValue } from './numbers';
import type { TimeFormat } from './time';

/** Such as "Every 3 months from completion" or "Every 500 h". */
export function describeInterval({ basis, every, unit, sensorUnit }: Schedule): string {
  const period = scheduleUnits.find(known => known === unit);
  const interval = period
    ? i18next.t(`schedules.every.${period}`, { count: every })
    : i18next.t('schedules.every.counted', {
        amount: formatValue(every, sensorUnit ?? unit ?? ''),
      });
  return basis === 'completion' ? i18next.t('schedules.every.completion', { interval }) : interval;
}

export function describeCount({ counted, every, sensorUnit }: Schedule): string {
  return i18next.t('schedules.counted', {
    counted: formatNumber(counted),
    every: formatValue(every, sensorUnit ?? ''),
  });
}

/** When a schedule in use next needs doing, or how far it has counted. */
export function describeNext(schedule: Schedule, time: TimeFormat): string {
  const [next] = schedule.upcoming;
  if (schedule.overdueSince) {
    const when = time.day(schedule.overdueSince, { midSentence: true });
    return i18next.t('schedules.overdueSince', { when });
  }
  if (next) {
    return i18next.t('schedules.nextDue', { when: time.day(next, { midSentence: true }) });
  }
  const isRunning = schedule.enabled && !schedule.placeArchivedAt;
  return isRunning ? describeCount(schedule) : i18next.t('schedules.paused');
}
