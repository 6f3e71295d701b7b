import type { Alert } from '@domain/api/alerts';
import { enumLabel } from '../../i18n';
import { describeLimit } from '../../utils';
import { metricIcon, UnplugIcon } from '../icons';

/** How an alert is named and drawn. Only one that is still past its threshold is red. */
export function alertLook({ kind, comparator, threshold, unit, metric, endedAt }: Alert) {
  const isOffline = kind === 'offline';
  const isAlarm = !isOffline && endedAt === null;
  return {
    isOffline,
    isAlarm,
    icon: isOffline ? UnplugIcon : metricIcon(metric),
    tone: isAlarm ? 'danger' : 'muted',
    cause:
      comparator === null || threshold === null
        ? enumLabel('alertKind', kind)
        : describeLimit(comparator, threshold, unit),
  } as const;
}
