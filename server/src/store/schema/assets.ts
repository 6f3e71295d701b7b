import type { RejectionCode } from '@domain/api/ingest';
import type { AssignMode, Comparator, Priority } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

interface Archivable extends Owned {
  archivedAt: number | null;
  createdAt: number;
}

export interface AssetTables {
  sites: Archivable & { name: string; foldedName: string; timeZone: string };
  assets: Archivable & {
    siteId: string;
    teamId: string | null;
    name: string;
    foldedName: string;
    category: string;
    foldedCategory: string;
    location: string;
    tag: string;
    foldedTag: string;
    serialNumber: string;
    make: string;
    model: string;
    notes: string;
    /** Every searchable field, case-folded. */
    searchText: string;
  };
  sensors: Archivable & {
    /** Stands for the sensor in the readings table, where a UUID would triple each row. */
    key: Generated<number>;
    assetId: string;
    externalDeviceId: string;
    foldedDeviceId: string;
    name: string;
    foldedName: string;
    metric: string;
    foldedMetric: string;
    unit: string;
    offlineAfterMinutes: number;
    reportsOnChange: Flag;
    /** Such a gauge has no device, so its own id stands in for a device's. */
    readByHand: Flag;
    validMin: number | null;
    validMax: number | null;
  };
  heardDevices: {
    orgId: string;
    foldedDeviceId: string;
    externalDeviceId: string;
    keyId: string;
    lastValue: number | null;
    lastReadingAt: number;
    /** What else was wrong with its last reading. */
    fault: RejectionCode | null;
    unit: string | null;
    /** As the device itself states it. */
    intervalSeconds: number | null;
    /** The instants of its latest readings, as JSON. */
    recentTimes: string;
    firstHeardAt: number;
    lastHeardAt: number;
  };
  workflowRules: Archivable & {
    sensorId: string | null;
    assetId: string | null;
    metric: string | null;
    foldedMetric: string | null;
    comparator: Comparator;
    threshold: number;
    sustainMinutes: number;
    titleTemplate: string;
    priority: Priority;
    teamId: string;
    assignMode: AssignMode;
    fixedMemberId: string | null;
    checklistId: string | null;
    cooldownMinutes: number;
    /** Null switches escalation off. */
    escalateAfterMinutes: number | null;
    enabled: Flag;
    lastFiredAt: number | null;
    rrCursor: number;
  };
}
