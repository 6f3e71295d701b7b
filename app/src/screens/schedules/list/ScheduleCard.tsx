import type { Schedule } from '@domain/api/schedules';
import { useTranslation } from 'react-i18next';
import { useEditSchedule } from '../../../api/schedules';
import { ClockIcon, GaugeIcon, RepeatIcon } from '../../../components/icons';
import { SwitchCard, usePower } from '../../../components/records';
import { Divider, IconText, Row } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeInterval, describeNext, joinFacts } from '../../../utils';
import { scheduleIcon } from './scheduleIcon';

interface Props {
  schedule: Schedule;
  archived?: boolean;
}

export function ScheduleCard({ schedule, archived }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(schedule.timeZone);
  const { id, title, assetName, siteName, teamName } = schedule;
  const [edit] = useEditSchedule();
  const power = usePower(schedule, enabled => edit({ id, enabled }));

  return (
    <SwitchCard
      icon={scheduleIcon(schedule)}
      title={title}
      subtitle={joinFacts(assetName ?? siteName, teamName)}
      onPress={() => navigation.navigate('ScheduleDetail', { id })}
      switchLabel={t('schedules.switch', { title })}
      power={!archived && power}
    >
      <Divider />
      <Row spread wrap>
        <IconText icon={RepeatIcon} color={!archived && power.value ? 'brand' : 'muted'}>
          {describeInterval(schedule)}
        </IconText>
        {!archived && (
          <IconText
            icon={schedule.sensorId ? GaugeIcon : ClockIcon}
            color={schedule.overdueSince ? 'danger' : 'secondary'}
          >
            {describeNext(schedule, time)}
          </IconText>
        )}
      </Row>
    </SwitchCard>
  );
}
