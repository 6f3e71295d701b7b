import type { Team } from '@domain/api/teams';
import { liveStatuses } from '@domain/vocabulary';
import { useTranslation } from 'react-i18next';
import type { Paged } from '../../../api/results';
import { OrderRow } from '../../../components/records';
import { ListCard, SectionHeader, TextLink } from '../../../components/ui';
import type { ShownOrder } from '../../../hooks/useWorkOrders';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  team: Team;
  list: Paged<ShownOrder>;
}

export function TeamOrders({ team, list }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const seeAll = () =>
    navigation.push('FilteredOrders', { title: team.name, teamId: team.id, status: liveStatuses });

  return (
    <>
      <SectionHeader
        title={t('teams.detail.orders')}
        count={team.openOrderCount}
        action={list.hasMore && <TextLink label={t('common.seeAll')} onPress={seeAll} />}
      />
      <ListCard list={list} emptyMessage={t('teams.detail.noOrders')}>
        {list.items.map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
      </ListCard>
    </>
  );
}
