import type { Alert } from '@domain/api/alerts';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { updateRow } from '../../store/rows';
import { getAlert } from './list-alerts';

/** Someone has it in hand, so it no longer waits for an order. The first to say so is kept. */
export async function acknowledgeAlert(change: MemberChange, id: string): Promise<Alert> {
  const alert = await requireOwned(change, 'alerts', id);
  if (alert.acknowledgedAt === null) {
    await updateRow(change.db, 'alerts', id, {
      acknowledgedBy: change.caller.id,
      acknowledgedAt: change.now,
      waitingTrigger: null,
    });
    change.announce({ type: 'changed', resource: 'alerts' });
    if (alert.workOrderId) change.announce({ type: 'changed', resource: 'workOrders' });
  }
  return getAlert(change, id);
}
