import type { Alert, AlertPage, AlertQuery } from '@domain/api/alerts';
import type { Page } from '@domain/api/paging';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { selectCounts } from '../../store/counts';
import { alertCount, selectAlerts } from '../../store/queries/alerts';
import { selectSparklines } from '../../store/queries/sparklines';

/** Active alerts are all counted, but ended ones pile up for years. */
const MOST_COUNTED = 1000;

/** The latest to fire comes first. */
export async function readAlertPage(
  { db, orgId, now }: View,
  query: AlertQuery & { id?: string },
): Promise<Page<Alert>> {
  const { items, nextCursor } = await selectAlerts(db, orgId, query);
  const sparklines = await selectSparklines(
    db,
    // Stopping short of the reading that ended an alert keeps a brief excursion in the picture.
    items.map(alert => ({ ...alert, until: alert.endedAt === null ? now : alert.endedAt - 1 })),
  );
  return {
    items: items.map((alert, place) => ({
      ...alert,
      late: alert.late === 1,
      sparkline: sparklines[place] ?? [],
    })),
    nextCursor,
  };
}

export async function listAlerts(view: View, query: AlertQuery): Promise<AlertPage> {
  const { db, orgId } = view;
  if (query.cursor) return readAlertPage(view, query);

  const atMost = query.active ? undefined : MOST_COUNTED + 1;
  const [page, { total }] = await Promise.all([
    readAlertPage(view, query),
    selectCounts(db, { total: alertCount(db, orgId, query, atMost) }),
  ]);
  return total === atMost
    ? { ...page, total: MOST_COUNTED, isTotalCapped: true }
    : { ...page, total };
}

export async function getAlert(view: View, id: string): Promise<Alert> {
  const [alert] = (await readAlertPage(view, { id })).items;
  if (!alert) throw notFound();
  return alert;
}
