import { isUpperLimit } from '@domain/rules/condition';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatValue, type TimeFormat } from '../../utils';
import { ClockIcon, UnplugIcon, WifiOffIcon } from '../icons';
import { Notice } from '../ui';
import type { SensorState } from './sensorState';

interface Props {
  state: SensorState;
  unit: string;
  time: TimeFormat;
}

export function StateNotice({ state, unit, time }: Props) {
  const { t } = useTranslation();
  const since = (phrase: 'offline' | 'above' | 'below', at: number) => ({
    message: t(`sensors.state.${phrase}Since`, { time: time.stamp(at, { midSentence: true }) }),
    aside: formatDuration(Math.max(0, time.now - at)),
  });

  switch (state.kind) {
    case 'waiting':
      return <Notice tone="brand" icon={ClockIcon} message={t('sensors.state.waiting')} />;
    case 'offline':
      return <Notice tone="muted" icon={WifiOffIcon} {...since('offline', state.lastSeenAt)} />;
    case 'fault':
      return (
        <Notice
          tone="warning"
          icon={UnplugIcon}
          message={t('sensors.state.faultDetail', { value: formatValue(state.value, unit) })}
          aside={time.stamp(state.at)}
        />
      );
    case 'past': {
      const { comparator, breachingSince } = state.limit;
      const side = isUpperLimit(comparator) ? 'above' : 'below';
      return breachingSince ? (
        <Notice {...since(side, breachingSince)} />
      ) : (
        <Notice message={t(`sensors.state.${side}`)} />
      );
    }
    default:
      return null;
  }
}
