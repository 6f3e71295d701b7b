import type { SensorDetail } from '@domain/api/sensors';
import { MINUTE, SECOND } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { useEditSensor } from '../../../api/sensors';
import { type IconGlyph, KeyRoundIcon, TimerIcon } from '../../../components/icons';
import { stateOf } from '../../../components/sensors';
import { attempt, Button, Card, IconTile, Row, Titles } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDuration } from '../../../utils';

interface Props {
  sensor: SensorDetail;
}

/** What an Admin still has to do for the sensor to be of use. */
export function SensorAdvice({ sensor }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [edit] = useEditSensor();
  const {
    id,
    externalDeviceId: deviceId,
    suggestedOfflineMinutes,
    observedIntervalSeconds,
  } = sensor;

  if (stateOf(sensor).kind === 'waiting' && !sensor.readByHand) {
    return (
      <Advice
        icon={KeyRoundIcon}
        title={t('sensors.detail.connectTitle')}
        message={t('sensors.detail.connectMessage', { deviceId })}
        label={t('sensors.detail.connect')}
        onPress={() => navigation.navigate('IngestKeyForm', { deviceId })}
      />
    );
  }
  if (suggestedOfflineMinutes === null || observedIntervalSeconds === null) {
    return null;
  }
  return (
    <Advice
      icon={TimerIcon}
      title={t('sensors.detail.slowTitle', {
        interval: formatDuration(observedIntervalSeconds * SECOND),
      })}
      message={t('sensors.detail.slowMessage', {
        limit: formatDuration(sensor.offlineAfterMinutes * MINUTE),
      })}
      label={t('sensors.detail.useLimit', {
        limit: formatDuration(suggestedOfflineMinutes * MINUTE),
      })}
      onPress={() => attempt(() => edit({ id, offlineAfterMinutes: suggestedOfflineMinutes }))}
    />
  );
}

interface AdviceProps {
  icon: IconGlyph;
  title: string;
  message: string;
  label: string;
  onPress: () => void;
}

function Advice({ icon, title, message, ...action }: AdviceProps) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Titles variant="value" title={title} subtitle={message} />
      </Row>
      <Button size="small" {...action} />
    </Card>
  );
}
