import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../../api/schedules';
import { ArchivedList } from '../../../components/records';
import { CardBones, useSearchedList } from '../../../components/ui';
import { ScheduleCard } from './ScheduleCard';

export function ArchivedSchedulesScreen() {
  const { t } = useTranslation();
  return (
    <ArchivedList
      {...useSearchedList(useSchedules, t('schedules.search'), { archived: true })}
      title={t('schedules.archived')}
      bones={<CardBones height={110} />}
      keyOf={schedule => schedule.id}
      renderItem={schedule => <ScheduleCard archived schedule={schedule} />}
    />
  );
}
