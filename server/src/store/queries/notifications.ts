import type {
  NotificationChange,
  NotificationCounts,
  NotificationQuery,
} from '@domain/api/notifications';
import type { Page } from '@domain/api/paging';
import { compact } from 'es-toolkit';
import { expressionBuilder, type RawBuilder } from 'kysely';
import { countOf, selectCounts } from '../counts';
import type { Db, Row, Tables } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { toFlag } from '../flag';
import { selectPage } from '../paging';

type Selection = Omit<NotificationChange, 'action'>;

function notificationsOf(db: Db, memberId: string, unread?: boolean) {
  const read = unread === undefined ? undefined : toFlag(!unread);
  return db.selectFrom('notifications').where(eb => eb.and({ memberId, read }));
}

export function notificationCount(db: Db, memberId: string, unread?: boolean): RawBuilder<number> {
  return countOf(notificationsOf(db, memberId, unread).select('memberId'));
}

export function selectNotificationPage(
  db: Db,
  memberId: string,
  { unread, ...page }: NotificationQuery,
): Promise<Page<Row<'notifications'>>> {
  return selectPage(
    notificationsOf(db, memberId, unread).selectAll(),
    { keys: [{ integer: 'sequence', of: row => row.sequence }], direction: 'desc' },
    page,
  );
}

export function countNotifications(db: Db, memberId: string): Promise<NotificationCounts> {
  return selectCounts(db, {
    total: notificationCount(db, memberId),
    unread: notificationCount(db, memberId, true),
  });
}

export function selectNotifications(db: Db, ids: string[]): Promise<Row<'notifications'>[]> {
  return db
    .selectFrom('notifications')
    .selectAll()
    .where(isAnyOf(db, 'id', ids))
    .orderBy('sequence')
    .execute();
}

function isSelected(db: Db, memberId: string, { ids, upTo, exceptIds, onlyUnread }: Selection) {
  const eb = expressionBuilder<Tables, 'notifications'>();
  const sequences = db.selectFrom('notifications').select('sequence');
  return eb.and(
    compact([
      eb('memberId', '=', memberId),
      // Given the ids themselves, SQLite would read all the member's rows to find them.
      ids && eb('sequence', 'in', sequences.where(isAnyOf(db, 'id', ids))),
      upTo !== undefined && eb('createdAt', '<=', upTo),
      exceptIds && eb.not(isAnyOf(db, 'id', exceptIds)),
      onlyUnread && eb('read', '=', 0),
    ]),
  );
}

export async function markNotifications(
  db: Db,
  memberId: string,
  selection: Selection,
  read: boolean,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: toFlag(read) })
    .where(isSelected(db, memberId, selection))
    .where('read', '=', toFlag(!read))
    .execute();
}

export async function deleteNotifications(
  db: Db,
  memberId: string,
  selection: Selection,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where(isSelected(db, memberId, selection))
    .execute();
}
