import { forgetExpiredSignIns } from '../features/accounts/forget-expired';
import { accountRoutes } from '../features/accounts/routes';
import { alertRoutes } from '../features/alerts/routes';
import { alertTimers } from '../features/alerts/timers';
import { assetRoutes } from '../features/assets/routes';
import { appLinkRoutes } from '../features/app-links/routes';
import { auditRoutes } from '../features/audit/routes';
import { checklistRoutes } from '../features/checklists/routes';
import { escalateOrders } from '../features/escalation/escalate-orders';
import { exportRoutes } from '../features/exports/routes';
import { healthRoutes } from '../features/health/routes';
import { heardDeviceRoutes } from '../features/heard-devices/routes';
import { saveHeardDevices } from '../features/heard-devices/save-heard';
import { importRoutes } from '../features/imports/routes';
import { ingestKeyRoutes } from '../features/ingest-keys/routes';
import { ingestRoutes } from '../features/ingest/routes';
import { invitationRoutes } from '../features/invitations/routes';
import { labelRoutes } from '../features/labels/routes';
import { liveRoutes } from '../features/live/routes';
import { deliverMail, dropStaleMail } from '../features/mail/deliver-mail';
import { memberRoutes } from '../features/members/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { organizationRoutes } from '../features/organizations/routes';
import { overviewRoutes } from '../features/overview/routes';
import { photoRoutes } from '../features/photos/routes';
import { problemRoutes } from '../features/problems/routes';
import { reportRoutes } from '../features/reports/routes';
import { ruleRoutes } from '../features/rules/routes';
import { scheduleRoutes } from '../features/schedules/routes';
import { openScheduledOrders } from '../features/schedules/timer';
import { senderRoutes } from '../features/senders/routes';
import { sensorLogRoutes } from '../features/sensor-log/routes';
import { sensorRoutes } from '../features/sensors/routes';
import { siteRoutes } from '../features/sites/routes';
import { teamRoutes } from '../features/teams/routes';
import { workOrderRoutes } from '../features/work-orders/routes';
import type { Routes } from '../platform/routing';
import type { Timer } from '../platform/timers';

export const featureRoutes: Record<string, Routes> = {
  accounts: accountRoutes,
  alerts: alertRoutes,
  assets: assetRoutes,
  'app-links': appLinkRoutes,
  audit: auditRoutes,
  checklists: checklistRoutes,
  exports: exportRoutes,
  health: healthRoutes,
  'heard-devices': heardDeviceRoutes,
  imports: importRoutes,
  ingest: ingestRoutes,
  'ingest-keys': ingestKeyRoutes,
  invitations: invitationRoutes,
  labels: labelRoutes,
  live: liveRoutes,
  members: memberRoutes,
  notifications: notificationRoutes,
  organizations: organizationRoutes,
  overview: overviewRoutes,
  photos: photoRoutes,
  problems: problemRoutes,
  teams: teamRoutes,
  reports: reportRoutes,
  rules: ruleRoutes,
  schedules: scheduleRoutes,
  senders: senderRoutes,
  'sensor-log': sensorLogRoutes,
  sensors: sensorRoutes,
  sites: siteRoutes,
  'work-orders': workOrderRoutes,
};

/** Mail comes last, so that one pass of a test sends what the other timers queued. */
export const featureTimers: Timer[] = [
  forgetExpiredSignIns,
  ...alertTimers,
  openScheduledOrders,
  escalateOrders,
  saveHeardDevices,
  dropStaleMail,
  deliverMail,
];
