import { GaugeIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { OverviewScreen } from './OverviewScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Overview: undefined;
  }
}

export const overview: Feature = {
  tabs: {
    Overview: {
      component: OverviewScreen,
      icon: GaugeIcon,
      entry: () => ({ place: 'bar', label: 'overview.title' }),
    },
  },
};
