import type { NotificationKind } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface NotificationTables {
  notifications: Owned & {
    sequence: Generated<number>;
    memberId: string;
    kind: NotificationKind;
    title: string;
    body: string;
    targetType: string;
    targetId: string;
    read: Flag;
    createdAt: number;
  };
}
