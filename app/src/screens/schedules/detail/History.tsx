import type { Schedule } from '@domain/api/schedules';
import { useTranslation } from 'react-i18next';
import { useOccurrences } from '../../../api/schedules';
import { StatusPill } from '../../../components/records';
import { ListCard, MenuRow, Pill, SectionHeader, TextLink } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  schedule: Schedule;
}

export function History({ schedule }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(schedule.timeZone);
  const list = useOccurrences(schedule.id);

  return (
    <>
      <SectionHeader title={t('schedules.detail.history')} />
      <ListCard list={list} emptyMessage={t('schedules.detail.noHistory')}>
        {list.items.map(({ id, dueAt, workOrderId, orderNumber: number, orderStatus }) =>
          workOrderId && number && orderStatus ? (
            <MenuRow
              key={id}
              label={time.dayTime(dueAt)}
              detail={t('workOrders.numbered', { number })}
              trailing={<StatusPill status={orderStatus} />}
              onPress={() => navigation.push('WorkOrderDetail', { id: workOrderId })}
            />
          ) : (
            <MenuRow
              key={id}
              label={time.dayTime(dueAt)}
              detail={t('schedules.detail.noOrder')}
              trailing={<Pill tone="danger" label={t('schedules.detail.missed')} />}
            />
          ),
        )}
        {list.hasMore && <TextLink label={t('common.showMore')} onPress={list.loadMore} />}
      </ListCard>
    </>
  );
}
