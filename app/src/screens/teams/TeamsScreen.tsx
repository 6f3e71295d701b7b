import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/teams';
import { SearchIcon, UsersRoundIcon, XIcon } from '../../components/icons';
import { CardBones, Counts, IconButton, ListScreen, useListControls } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TeamCard } from './components/TeamCard';

export function TeamsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Most organisations have a handful of teams, so the search stays out of the way.
  const [isSearching, setSearching] = useState(false);
  const controls = useListControls<'archived'>();
  const list = useTeams({ q: controls.q, archived: controls.values('archived').length > 0 });
  const counts = list.data?.counts;

  function toggleSearch() {
    controls.clear();
    setSearching(!isSearching);
  }

  return (
    <ListScreen
      title={t('teams.title')}
      actions={
        <IconButton
          icon={isSearching ? XIcon : SearchIcon}
          label={t(isSearching ? 'teams.closeSearch' : 'common.search')}
          onPress={toggleSearch}
        />
      }
      controls={isSearching ? controls : undefined}
      searchPlaceholder={t('teams.search')}
      filters={[{ key: 'archived', label: t('archive.filter') }]}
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
      list={list}
      keyOf={team => team.id}
      renderItem={team => (
        <TeamCard team={team} onPress={() => navigation.navigate('TeamDetail', { id: team.id })} />
      )}
      bones={<CardBones height={122} />}
      empty={{
        icon: UsersRoundIcon,
        title: t('teams.emptyTitle'),
        message: t('teams.emptyMessage'),
      }}
      add={{ label: t('teams.create'), onPress: () => navigation.navigate('TeamForm') }}
    />
  );
}
