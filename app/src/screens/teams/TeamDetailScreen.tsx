import { liveStatuses } from '@domain/vocabulary';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members';
import { useEditTeam, useTeam } from '../../api/teams';
import { PencilIcon } from '../../components/icons';
import { ArchivedCard } from '../../components/records';
import {
  DetailHeader,
  IconButton,
  IconTile,
  OfflineBanner,
  Row,
  Screen,
  ScrollBody,
  Text,
  Titles,
  Unloaded,
} from '../../components/ui';
import { useCan } from '../../hooks/useSession';
import { useWorkOrders } from '../../hooks/useWorkOrders';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TeamMembers } from './components/TeamMembers';
import { TeamOrders } from './components/TeamOrders';
import { tradeIcon } from './tradeIcon';

const ORDERS_SHOWN = 5;

export function TeamDetailScreen({ route }: ScreenProps<'TeamDetail'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useCan('manageTeams');
  const { id } = route.params;
  const query = useTeam(id);
  const [editTeam] = useEditTeam();
  const members = useMembers({ teamId: [id], status: ['active', 'invited'] });
  const orders = useWorkOrders({
    teamId: [id],
    status: [...liveStatuses],
    sort: 'due',
    limit: ORDERS_SHOWN,
  });

  const team = query.data;
  if (!team) {
    return <Unloaded title={t('teams.detail.title')} query={query} />;
  }

  return (
    <Screen>
      <DetailHeader
        title={t('teams.detail.title')}
        actions={
          canManage && (
            <IconButton
              icon={PencilIcon}
              label={t('teams.form.editTitle')}
              onPress={() => navigation.navigate('TeamForm', { id })}
            />
          )
        }
      />
      <OfflineBanner savedAt={query.savedAt} />
      <ScrollBody
        onRefresh={() => Promise.all([query.refresh(), members.refresh(), orders.refresh()])}
      >
        <Row gap="md">
          <IconTile icon={tradeIcon(team.trade)} tone="solid" size={48} />
          <Titles variant="headline" title={team.name} />
        </Row>
        {!!team.description && <Text variant="prose">{team.description}</Text>}
        <ArchivedCard
          archivedAt={team.archivedAt}
          restore={canManage && (() => editTeam({ id, archived: false }))}
        />
        <TeamMembers team={team} list={members} canManage={canManage && !team.archivedAt} />
        <TeamOrders team={team} list={orders} />
      </ScrollBody>
    </Screen>
  );
}
