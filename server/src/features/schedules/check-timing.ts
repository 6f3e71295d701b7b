import { timingProblems, type ScheduleTiming } from '@domain/api/schedules';
import { requireInUse } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { getOrganization } from '../../store/queries/organizations';

type Timing = Pick<Row<'schedules'>, keyof ScheduleTiming>;

export const placeFields = ['sensorId', 'assetId', 'siteId'] as const;

/** Keeps the fields that the basis uses, and of the places only the narrowest. */
export function checkTiming(given: ScheduleTiming): Timing {
  const problems = timingProblems(given);
  if (Object.keys(problems).length > 0) throw invalid(problems);

  const { basis, every, unit = null, firstDueAt = null } = given;
  const { sensorId = null, assetId = null, siteId = null } = given;
  return basis === 'counter'
    ? { basis, every, unit: null, firstDueAt: null, sensorId, assetId: null, siteId: null }
    : { basis, every, unit, firstDueAt, sensorId: null, assetId, siteId: assetId ? null : siteId };
}

/** Refuses a place that is foreign or archived, and gives its time zone. */
export async function requirePlace(view: View, timing: Timing): Promise<{ timeZone: string }> {
  const { sensorId } = timing;
  const { assetId } = sensorId ? await requireInUse(view, 'sensors', sensorId, 'sensorId') : timing;
  const { siteId } = assetId ? await requireInUse(view, 'assets', assetId, 'assetId') : timing;
  const { timeZone } = await (siteId
    ? requireInUse(view, 'sites', siteId, 'siteId')
    : getOrganization(view.db, view.orgId));
  return { timeZone };
}
