import type { Schedule } from '@domain/api/schedules';
import { useTranslation } from 'react-i18next';
import { ArchiveIcon, GaugeIcon, PauseIcon, RepeatIcon } from '../../../components/icons';
import { Card, IconTile, Notice, ProgressBar, Row, Titles } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { describeCount, describeInterval, describeNext, joinFacts } from '../../../utils';
import { DueTimes } from '../DueTimes';

interface Props {
  schedule: Schedule;
}

function Outlook({ schedule }: Props) {
  const { t } = useTranslation();
  const { counted, every } = schedule;
  if (schedule.placeArchivedAt) {
    return <Notice tone="muted" icon={ArchiveIcon} message={t('schedules.detail.placeArchived')} />;
  }
  if (!schedule.enabled) {
    return <Notice tone="muted" icon={PauseIcon} message={t('schedules.detail.pausedNotice')} />;
  }
  if (!schedule.sensorId) {
    return <DueTimes times={schedule} />;
  }
  return (
    <ProgressBar
      label={t('schedules.detail.progress')}
      share={counted / every}
      valueText={describeCount(schedule)}
    />
  );
}

export function NextUp({ schedule }: Props) {
  const time = useTime(schedule.timeZone);
  const { enabled, archivedAt, placeArchivedAt, sensorName } = schedule;
  const isRunning = enabled && !archivedAt && !placeArchivedAt;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={sensorName ? GaugeIcon : RepeatIcon} tone={isRunning ? 'brand' : 'muted'} />
        <Titles
          title={describeInterval(schedule)}
          subtitle={joinFacts(sensorName, isRunning && describeNext(schedule, time))}
        />
      </Row>
      {!archivedAt && <Outlook schedule={schedule} />}
    </Card>
  );
}
