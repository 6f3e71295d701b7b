import { can } from '@domain/permissions';
import { UsersRoundIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { ArchivedTeamsScreen } from './ArchivedTeamsScreen';
import { TeamDetailScreen } from './TeamDetailScreen';
import { TeamFormScreen } from './TeamFormScreen';
import { TeamsScreen } from './TeamsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Teams: undefined;
  }
  interface ScreenParams {
    TeamDetail: { id: string };
    TeamForm: { id: string } | undefined;
    ArchivedTeams: undefined;
  }
}

export const teams: Feature = {
  tabs: {
    Teams: {
      component: TeamsScreen,
      icon: UsersRoundIcon,
      entry: role => (can(role, 'manageTeams') ? { place: 'bar', label: 'teams.title' } : null),
    },
  },
  screens: {
    TeamDetail: TeamDetailScreen,
    TeamForm: TeamFormScreen,
    ArchivedTeams: ArchivedTeamsScreen,
  },
};
