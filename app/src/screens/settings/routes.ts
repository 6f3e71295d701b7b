import { SettingsIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { OrganizationFormScreen } from './OrganizationFormScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Settings: undefined;
  }
  interface ScreenParams {
    ProfileForm: undefined;
    OrganizationForm: undefined;
  }
}

export const settings: Feature = {
  tabs: {
    Settings: {
      component: SettingsScreen,
      icon: SettingsIcon,
      entry: () => ({ place: 'account', label: 'settings.title' }),
    },
  },
  screens: { ProfileForm: ProfileFormScreen, OrganizationForm: OrganizationFormScreen },
};
