import type { HeardDevice } from '@domain/api/heard-devices';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Icon, metricIcon, PlusIcon } from '../../../components/icons';
import { CardFact } from '../../../components/records';
import { Card, Divider, IconTile, Notice, Row, Titles } from '../../../components/ui';
import { useNow } from '../../../hooks/useTime';
import { enumLabel } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatAge, formatInterval, formatValue, joinFacts } from '../../../utils';
import { splitDeviceId, suggestSensor } from '../suggestSensor';

interface Props {
  device: HeardDevice;
}

export function HeardCard({ device }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { reason, keyName, lastValue, intervalSeconds } = device;
  const { source, field } = splitDeviceId(device.externalDeviceId);
  const start = suggestSensor(device, t);

  return (
    <Card onPress={() => navigation.navigate('SensorForm', { start, wasHeard: true })}>
      <Row gap="md">
        <IconTile icon={metricIcon(start.metric)} />
        <Titles title={field} subtitle={joinFacts(source, t('heardDevices.via', { keyName }))} />
        <Icon icon={PlusIcon} color="brand" />
      </Row>
      {reason !== 'unknown_device' && (
        <Notice tone="warning" message={enumLabel('heardReason', reason)} />
      )}
      <Divider />
      <Row wrap align="flex-start">
        <CardFact
          basis={70}
          label={t('heardDevices.lastValue')}
          value={lastValue === null ? t('common.none') : formatValue(lastValue, start.unit)}
        />
        <CardFact
          basis={96}
          label={t('sensors.detail.interval')}
          value={
            intervalSeconds === null
              ? t('heardDevices.once')
              : t('heardDevices.every', { interval: formatInterval(intervalSeconds) })
          }
        />
        <CardFact
          basis={70}
          label={t('heardDevices.lastHeard')}
          value={upperFirst(formatAge(device.lastHeardAt, now))}
        />
      </Row>
    </Card>
  );
}
