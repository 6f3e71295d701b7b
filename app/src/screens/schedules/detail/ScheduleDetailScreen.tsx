import { useTranslation } from 'react-i18next';
import { useEditSchedule, useSchedule } from '../../../api/schedules';
import { PencilIcon } from '../../../components/icons';
import { ArchivedCard, AssetFact } from '../../../components/records';
import {
  DetailHeader,
  Fact,
  FactGrid,
  IconButton,
  OfflineBanner,
  Screen,
  ScrollBody,
  SectionHeader,
  Unloaded,
} from '../../../components/ui';
import { useRefreshWith } from '../../../hooks/useRefreshWith';
import { enumLabel } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { History } from './History';
import { NextUp } from './NextUp';

export function ScheduleDetailScreen({ route }: ScreenProps<'ScheduleDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const navigation = useAppNavigation();
  const { data: schedule, ...query } = useSchedule(id);
  const refresh = useRefreshWith(query.refresh, ['workOrders']);
  const [edit] = useEditSchedule();
  if (!schedule) {
    return <Unloaded title={t('schedules.one')} query={query} />;
  }

  const openForm = () => navigation.push('ScheduleForm', { id });
  return (
    <Screen>
      <DetailHeader
        title={schedule.title}
        subtitle={t('schedules.one')}
        actions={
          !schedule.archivedAt && (
            <IconButton icon={PencilIcon} label={t('schedules.edit')} onPress={openForm} />
          )
        }
      />
      <OfflineBanner savedAt={query.savedAt} />
      <ScrollBody onRefresh={refresh}>
        <ArchivedCard
          archivedAt={schedule.archivedAt}
          restore={() => edit({ id, archived: false })}
        />
        <NextUp schedule={schedule} />
        <SectionHeader title={t('common.details')} />
        <FactGrid>
          <AssetFact of={schedule} />
          <Fact label={t('schedules.form.site')}>{schedule.siteName}</Fact>
          <Fact label={t('workflows.form.team')}>{schedule.teamName}</Fact>
          <Fact label={t('workflows.form.assignMode')}>
            {schedule.fixedMemberName ?? enumLabel('assignMode', schedule.assignMode)}
          </Fact>
          <Fact label={t('workOrders.fields.priority')}>
            {enumLabel('priority', schedule.priority)}
          </Fact>
          {!schedule.sensorId && (
            <Fact label={t('schedules.detail.opens')}>
              {t('schedules.detail.lead', { count: schedule.leadDays })}
            </Fact>
          )}
          <Fact wide label={t('checklists.one')}>
            {schedule.checklistName}
          </Fact>
          <Fact wide label={t('schedules.form.description')}>
            {schedule.description}
          </Fact>
        </FactGrid>
        <History schedule={schedule} />
      </ScrollBody>
    </Screen>
  );
}
