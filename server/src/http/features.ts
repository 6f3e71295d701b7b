import { forgetExpiredSignIns } from '../features/accounts/forget-expired';
import { accountRoutes } from '../features/accounts/routes';
import { assetRoutes } from '../features/assets/routes';
import { healthRoutes } from '../features/health/routes';
import { organizationRoutes } from '../features/organizations/routes';
import { ruleRoutes } from '../features/rules/routes';
import { sensorRoutes } from '../features/sensors/routes';
import { siteRoutes } from '../features/sites/routes';
import type { Routes } from '../platform/routing';
import type { Timer } from '../platform/timers';

export const featureRoutes: Record<string, Routes> = {
  accounts: accountRoutes,
  assets: assetRoutes,
  health: healthRoutes,
  organizations: organizationRoutes,
  rules: ruleRoutes,
  sensors: sensorRoutes,
  sites: siteRoutes,
};

export const featureTimers: Timer[] = [forgetExpiredSignIns];
