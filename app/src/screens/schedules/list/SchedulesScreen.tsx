import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../../api/schedules';
import { ArchiveIcon, CalendarClockIcon } from '../../../components/icons';
import { siteOptions, teamOptions } from '../../../components/pickers';
import {
  CardBones,
  Counts,
  IconButton,
  ListScreen,
  Segments,
  useListControls,
} from '../../../components/ui';
import { MOST_WITHOUT_SEARCH } from '../../../config/limits';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Agenda } from './Agenda';
import { ScheduleCard } from './ScheduleCard';

const VIEWS = ['all', 'agenda'] as const;

export function SchedulesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const controls = useListControls<'siteId' | 'teamId'>();
  const query = {
    q: controls.q,
    siteId: controls.values('siteId'),
    teamId: controls.values('teamId'),
  };
  const list = useSchedules(query);
  const countOfAll = useSchedules({}).items.length;
  const { total = 0, enabled = 0 } = list.data?.summary ?? {};

  const frame = {
    title: t('schedules.title'),
    actions: (
      <IconButton
        icon={ArchiveIcon}
        label={t('schedules.archived')}
        onPress={() => navigate('ArchivedSchedules')}
      />
    ),
    toolbar: (
      <Segments
        label={t('schedules.views.label')}
        options={VIEWS.map(value => ({ value, label: t(`schedules.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    ),
    controls,
    ...((controls.isNarrowed || countOfAll > MOST_WITHOUT_SEARCH) && {
      searchPlaceholder: t('schedules.search'),
      filters: [
        { key: 'siteId', label: t('schedules.form.site'), options: siteOptions, multiple: true },
        { key: 'teamId', label: t('workflows.form.team'), options: teamOptions, multiple: true },
      ] as const,
    }),
    add: { label: t('schedules.add'), onPress: () => navigate('ScheduleForm') },
  };

  if (view === 'agenda') {
    return <Agenda {...frame} query={query} />;
  }
  return (
    <ListScreen
      {...frame}
      bones={<CardBones height={110} />}
      keyOf={schedule => schedule.id}
      list={list}
      renderItem={schedule => <ScheduleCard key={schedule.id} schedule={schedule} />}
      summary={
        total > 0 && (
          <Counts
            phrases={[
              t('schedules.count', { count: total }),
              enabled < total && t('schedules.pausedCount', { count: total - enabled }),
            ]}
          />
        )
      }
      empty={{
        icon: CalendarClockIcon,
        title: t('schedules.emptyTitle'),
        message: t('schedules.emptyMessage'),
      }}
    />
  );
}
