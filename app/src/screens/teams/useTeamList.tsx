import type { Team } from '@domain/api/teams';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/teams';
import { CardBones, useSearchedList } from '../../components/ui';
import { TeamCard } from './components/TeamCard';

export function useTeamList(scope: { archived?: boolean } = {}) {
  const { t } = useTranslation();
  return {
    ...useSearchedList(useTeams, t('teams.search'), scope),
    bones: <CardBones height={122} />,
    keyOf: (team: Team) => team.id,
    renderItem: (team: Team) => <TeamCard team={team} />,
  };
}
