import { can } from '@domain/permissions';
import { ListChecksIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { ArchivedChecklistsScreen } from './ArchivedChecklistsScreen';
import { ChecklistFormScreen } from './ChecklistFormScreen';
import { ChecklistsScreen } from './ChecklistsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Checklists: undefined;
  }
  interface ScreenParams {
    ChecklistForm: { id: string } | undefined;
    ArchivedChecklists: undefined;
  }
}

export const checklists: Feature = {
  tabs: {
    Checklists: {
      component: ChecklistsScreen,
      icon: ListChecksIcon,
      entry: role =>
        can(role, 'manageChecklists') ? { place: 'organisation', label: 'checklists.title' } : null,
    },
  },
  screens: { ChecklistForm: ChecklistFormScreen, ArchivedChecklists: ArchivedChecklistsScreen },
};
