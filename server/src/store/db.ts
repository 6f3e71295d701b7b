import type { Kysely, Selectable } from 'kysely';
import type { AccountTables } from './schema/accounts';
import type { AssetTables } from './schema/assets';
import type { HostingTables } from './schema/hosting';
import type { MonitoringTables } from './schema/monitoring';
import type { NotificationTables } from './schema/notifications';
import type { PeopleTables } from './schema/people';
import type { ProofOfWorkTables } from './schema/proof-of-work';
import type { ScheduleTables } from './schema/schedules';
import type { WorkOrderTables } from './schema/work-orders';

export interface Tables
  extends
    AccountTables,
    PeopleTables,
    AssetTables,
    WorkOrderTables,
    ScheduleTables,
    ProofOfWorkTables,
    MonitoringTables,
    HostingTables,
    NotificationTables {}

/** A read-only handle or an open transaction. */
export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
