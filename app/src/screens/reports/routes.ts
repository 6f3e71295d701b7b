import { can } from '@domain/permissions';
import { ChartColumnIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { ReportsScreen } from './ReportsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Reports: undefined;
  }
}

export const reports: Feature = {
  tabs: {
    Reports: {
      component: ReportsScreen,
      icon: ChartColumnIcon,
      entry: role =>
        can(role, 'readReports') ? { place: 'organisation', label: 'reports.title' } : null,
    },
  },
};
