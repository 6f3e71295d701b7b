import type { NotificationTarget } from '@domain/api/notifications';
import type { NotificationKind } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface NotificationTables {
  notifications: Owned & {
    sequence: Generated<number>;
    memberId: string;
    kind: NotificationKind;
    topic: string | null;
    title: string;
    body: string;
    targetType: NotificationTarget;
    targetId: string;
    read: Flag;
    createdAt: number;
  };
  deviceRegistrations: { pushId: string; memberId: string; platform: string; enabled: Flag };
}
