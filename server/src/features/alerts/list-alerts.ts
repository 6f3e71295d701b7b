import type { Alert, AlertPage, AlertQuery } from '@domain/api/alerts';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { countAlerts, selectAlerts } from '../../store/queries/alerts';
import { selectSparklines } from '../../store/queries/sparklines';

/** The latest to fire comes first. */
export async function listAlerts(
  { db, orgId, now }: View,
  query: AlertQuery & { id?: string },
): Promise<AlertPage> {
  const { items, nextCursor } = await selectAlerts(db, orgId, query);
  const sparklines = await selectSparklines(
    db,
    // Stopping short of the reading that ended an alert keeps a brief excursion in the picture.
    items.map(alert => ({ ...alert, until: alert.endedAt === null ? now : alert.endedAt - 1 })),
  );
  const page = {
    items: items.map((alert, place) => ({
      ...alert,
      late: alert.late === 1,
      sparkline: sparklines[place] ?? [],
    })),
    nextCursor,
  };
  if (query.cursor) return page;
  return { ...page, total: nextCursor ? await countAlerts(db, orgId, query) : items.length };
}

export async function getAlert(view: View, id: string): Promise<Alert> {
  const [alert] = (await listAlerts(view, { id })).items;
  if (!alert) throw notFound();
  return alert;
}
