import { can } from '@domain/permissions';
import { UserRoundIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { InviteFormScreen } from './InviteFormScreen';
import { MembersScreen } from './MembersScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Members: undefined;
  }
  interface ScreenParams {
    InviteForm: undefined;
  }
}

export const members: Feature = {
  tabs: {
    Members: {
      component: MembersScreen,
      icon: UserRoundIcon,
      entry: role =>
        can(role, 'manageMembers') ? { place: 'organisation', label: 'members.title' } : null,
    },
  },
  screens: { InviteForm: InviteFormScreen },
};
