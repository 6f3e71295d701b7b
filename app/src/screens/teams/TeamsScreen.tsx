import { useTranslation } from 'react-i18next';
import { ArchiveIcon, UsersRoundIcon } from '../../components/icons';
import { Counts, IconButton, ListScreen } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTeamList } from './useTeamList';

export function TeamsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const teams = useTeamList();
  const counts = teams.list.data?.counts;

  return (
    <ListScreen
      {...teams}
      title={t('teams.title')}
      actions={
        <IconButton
          icon={ArchiveIcon}
          label={t('teams.archived')}
          onPress={() => navigate('ArchivedTeams')}
        />
      }
      summary={
        !!counts?.teams && (
          <Counts
            phrases={[
              t('teams.count', { count: counts.teams }),
              t('common.openOrders', { count: counts.openOrders }),
            ]}
          />
        )
      }
      empty={{
        icon: UsersRoundIcon,
        title: t('teams.emptyTitle'),
        message: t('teams.emptyMessage'),
      }}
      add={{ label: t('teams.create'), onPress: () => navigate('TeamForm') }}
    />
  );
}
