import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../../api/schedules';
import { nothingArchived } from '../../../components/records';
import { CardBones, ListScreen, useListControls } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ScheduleCard } from './ScheduleCard';

export function ArchivedSchedulesScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const controls = useListControls();
  return (
    <ListScreen
      bones={<CardBones height={110} />}
      keyOf={schedule => schedule.id}
      title={t('schedules.archived')}
      onBack={goBack}
      controls={controls}
      searchPlaceholder={t('schedules.search')}
      list={useSchedules({ q: controls.q, archived: true })}
      renderItem={schedule => <ScheduleCard archived schedule={schedule} />}
      empty={nothingArchived()}
    />
  );
}
