import { forgetExpiredSignIns } from '../features/accounts/forget-expired';
import { accountRoutes } from '../features/accounts/routes';
import { healthRoutes } from '../features/health/routes';
import { organizationRoutes } from '../features/organizations/routes';
import type { Routes } from '../platform/routing';
import type { Timer } from '../platform/timers';

export const featureRoutes: Record<string, Routes> = {
  accounts: accountRoutes,
  health: healthRoutes,
  organizations: organizationRoutes,
};

export const featureTimers: Timer[] = [forgetExpiredSignIns];
