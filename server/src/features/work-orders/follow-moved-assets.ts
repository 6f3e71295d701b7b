import type { MemberChange } from '../../platform/scope';
import { selectOrdersLeftBehind } from '../../store/queries/work-orders';
import { reviseOrder } from './timeline';

/** Work that is still to do is where its asset now is. Finished work stays where it was done. */
export async function followMovedAssets(change: MemberChange): Promise<void> {
  for (const order of await selectOrdersLeftBehind(change.db, change.orgId)) {
    const changes = JSON.stringify([
      { field: 'site', from: order.siteName, to: order.newSiteName },
    ]);
    await reviseOrder(change, order, { siteId: order.newSiteId }, { type: 'edited', changes });
  }
}
