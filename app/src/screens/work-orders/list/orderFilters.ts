import { UNASSIGNED, type WorkOrderFilter } from '@domain/api/work-orders';
import { liveStatuses, orderSources, orderStatuses, priorities } from '@domain/vocabulary';
import { xor } from 'es-toolkit';
import { memberOptions, siteOptions, teamOptions } from '../../../components/pickers';
import { type Chosen, enumOptions, type Filter, type ListControls } from '../../../components/ui';
import { i18next } from '../../../i18n';

export type OrderFilterKey =
  'status' | 'priority' | 'teamId' | 'assigneeId' | 'siteId' | 'source' | 'overdue';

/** The lists behind the counts on Overview. */
export type OrdersView = 'open' | 'overdue' | 'mine';

const { t } = i18next;

const me = (memberId: string) => ({ value: memberId, label: t('workOrders.list.me') });

export function orderFilters(memberId: string): Filter<OrderFilterKey>[] {
  return [
    {
      key: 'status',
      label: t('workOrders.fields.status'),
      options: enumOptions('status', orderStatuses),
      multiple: true,
      describe: values =>
        xor(values, liveStatuses).length === 0 ? t('workOrders.list.unfinished') : undefined,
    },
    {
      key: 'priority',
      label: t('workOrders.fields.priority'),
      options: enumOptions('priority', priorities),
      multiple: true,
    },
    { key: 'teamId', label: t('workOrders.fields.team'), options: teamOptions },
    {
      key: 'assigneeId',
      label: t('workOrders.fields.assignee'),
      options: memberOptions(),
      pinned: [me(memberId), { value: UNASSIGNED, label: t('workOrders.unassigned') }],
    },
    { key: 'siteId', label: t('workOrders.fields.site'), options: siteOptions },
    {
      key: 'source',
      label: t('workOrders.fields.source'),
      options: enumOptions('source', orderSources),
    },
    { key: 'overdue', label: t('workOrders.overdue') },
  ];
}

export function chosenFor(view: OrdersView, memberId: string): Chosen<OrderFilterKey> {
  return {
    status: enumOptions('status', liveStatuses),
    ...(view === 'mine' && { assigneeId: [me(memberId)] }),
    ...(view === 'overdue' && { overdue: [{ value: 'true', label: t('workOrders.overdue') }] }),
  };
}

export function toOrderFilter({ q, values }: ListControls<OrderFilterKey>): WorkOrderFilter {
  return {
    q,
    status: values('status'),
    priority: values('priority'),
    teamId: values('teamId'),
    assigneeId: values('assigneeId'),
    siteId: values('siteId'),
    source: values('source'),
    overdue: values('overdue').length > 0 || undefined,
  };
}
