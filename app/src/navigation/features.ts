import { alerts } from '../screens/alerts/routes';
import { assets } from '../screens/assets/routes';
import { audit } from '../screens/audit/routes';
import { checklists } from '../screens/checklists/routes';
import { heardDevices } from '../screens/heard-devices/routes';
import { imports } from '../screens/imports/routes';
import { ingestKeys } from '../screens/ingest-keys/routes';
import { labels } from '../screens/labels/routes';
import { members } from '../screens/members/routes';
import { notSent } from '../screens/not-sent/routes';
import { notifications } from '../screens/notifications/routes';
import { overview } from '../screens/overview/routes';
import { photos } from '../screens/photos/routes';
import { problems } from '../screens/problems/routes';
import { reports } from '../screens/reports/routes';
import { schedules } from '../screens/schedules/routes';
import { sensors } from '../screens/sensors/routes';
import { settings } from '../screens/settings/routes';
import { setup } from '../screens/setup/routes';
import { teams } from '../screens/teams/routes';
import { workOrders } from '../screens/work-orders/routes';
import { workflows } from '../screens/workflows/routes';
import type { Feature } from './routes';

/** In the order of the tab bar and the More sheet. */
export const features: Feature[] = [
  overview,
  workOrders,
  photos,
  problems,
  alerts,
  assets,
  labels,
  sensors,
  heardDevices,
  imports,
  ingestKeys,
  teams,
  reports,
  members,
  workflows,
  schedules,
  checklists,
  audit,
  notifications,
  settings,
  setup,
  notSent,
];
