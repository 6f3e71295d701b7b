import type { Feature } from '../../navigation/routes';
import { AlertsScreen } from './AlertsScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Alerts: { active?: boolean } | undefined;
  }
}

export const alerts: Feature = {
  screens: { Alerts: AlertsScreen },
  links: { Alerts: 'alerts/:id' },
};
