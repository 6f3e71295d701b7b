import { AGENDA_WEEKS, type AgendaEntry, type AgendaQuery } from '@domain/api/schedules';
import { groupBy } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../../api/schedules';
import { CalendarIcon, ChevronRightIcon, Icon } from '../../../components/icons';
import { StatusPill } from '../../../components/records';
import {
  Card,
  CardBones,
  IconTile,
  ListScreen,
  Row,
  SectionHeader,
  Text,
  Titles,
} from '../../../components/ui';
import { useNow, useTime } from '../../../hooks/useTime';
import { i18next } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinFacts, timeFormat } from '../../../utils';
import { scheduleIcon } from './scheduleIcon';

type Frame = ComponentProps<typeof ListScreen<never, 'siteId' | 'teamId'>>;

interface Props extends Pick<
  Frame,
  'title' | 'actions' | 'toolbar' | 'controls' | 'filters' | 'add'
> {
  query: AgendaQuery;
}

const isOverdue = ({ workOrderId, dueAt }: AgendaEntry, now: number) =>
  !!workOrderId && dueAt < now;

/** Days are those of each entry's own site. */
function headingOf(entry: AgendaEntry, now: number): string {
  if (isOverdue(entry, now)) {
    return i18next.t('schedules.agenda.overdue');
  }
  const time = timeFormat(entry.timeZone, now);
  const day = time.day(entry.dueAt);
  return day === time.date(entry.dueAt) ? `${time.pattern(entry.dueAt, 'dddd')} ${day}` : day;
}

function EntryCard({ entry }: { entry: AgendaEntry }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const time = useTime(entry.timeZone);
  const { dueAt, workOrderId, orderNumber: number, orderStatus } = entry;
  const late = isOverdue(entry, time.now);
  const open = () =>
    workOrderId
      ? navigate('WorkOrderDetail', { id: workOrderId })
      : navigate('ScheduleDetail', { id: entry.scheduleId });

  return (
    <Card onPress={open}>
      <Row gap="md">
        <IconTile icon={scheduleIcon(entry)} tone={late ? 'danger' : 'brand'} />
        <Titles
          variant="value"
          title={entry.title}
          subtitle={joinFacts(
            number !== null && t('workOrders.number', { number }),
            late ? time.stamp(dueAt) : time.time(dueAt),
            entry.assetName ?? entry.siteName ?? entry.teamName,
          )}
        />
        {orderStatus ? (
          <StatusPill status={orderStatus} />
        ) : (
          <Icon icon={ChevronRightIcon} color="muted" size={18} />
        )}
      </Row>
    </Card>
  );
}

export function Agenda({ query, ...frame }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const list = useAgenda(query);
  const rows = Object.entries(groupBy(list.items, entry => headingOf(entry, now))).flat(2);

  return (
    <ListScreen
      {...frame}
      list={{ ...list, items: rows }}
      gap="sm"
      bones={<CardBones height={72} />}
      summary={
        <Text variant="meta" color="secondary">
          {t('schedules.agenda.span', { count: AGENDA_WEEKS })}
        </Text>
      }
      keyOf={row => (typeof row === 'string' ? row : useAgenda.idOf(row))}
      typeOf={row => typeof row}
      renderItem={row =>
        typeof row === 'string' ? <SectionHeader title={row} /> : <EntryCard entry={row} />
      }
      empty={{
        icon: CalendarIcon,
        title: t('schedules.agenda.emptyTitle'),
        message: t('schedules.agenda.emptyMessage', { count: AGENDA_WEEKS }),
      }}
    />
  );
}
