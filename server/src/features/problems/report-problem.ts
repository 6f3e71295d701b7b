import type { ProblemReport } from '@domain/api/problems';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { createOnce, type Created } from '../../platform/create-once';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { findTeamOfAsset } from '../../store/queries/problems';
import { checkPlace } from '../work-orders/check-order-fields';
import { describeWorkOrder } from '../work-orders/describe-work-order';
import { openWorkOrder } from '../work-orders/open-work-order';

export async function reportProblem(
  change: MemberChange,
  assetId: string,
  { priority = 'medium', ...report }: ProblemReport,
): Promise<Created<WorkOrderDetail>> {
  const { db, caller } = change;
  const asset = await requireOwned(change, 'assets', assetId);
  return createOnce(change, 'workOrders', report.id, {
    create: async id =>
      openWorkOrder(change, {
        ...report,
        ...(await checkPlace(change, { assetId })),
        id,
        priority,
        teamId: await findTeamOfAsset(db, asset),
        source: 'manual',
        creator: caller,
        cause: `${caller.displayName} reported this problem with ${asset.name}.`,
      }),
    read: id => describeWorkOrder(change, id),
  });
}
