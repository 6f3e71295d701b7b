import { can } from '@domain/permissions';
import { HistoryIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { AuditLogScreen } from './AuditLogScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    AuditLog: undefined;
  }
}

export const audit: Feature = {
  tabs: {
    AuditLog: {
      component: AuditLogScreen,
      icon: HistoryIcon,
      entry: role =>
        can(role, 'readAuditLog') ? { place: 'organisation', label: 'audit.title' } : null,
    },
  },
};
