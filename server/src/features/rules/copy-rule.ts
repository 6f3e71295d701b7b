import type { CopyRequest, CopyResult, SkipReason } from '@domain/api/rule-copies';
import { groupBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { requireInUse } from '../../platform/archiving';
import { requireOwned } from '../../platform/ownership';
import { invalid } from '../../platform/refusal';
import type { MemberChange, View } from '../../platform/scope';
import { selectAssetPageBySite } from '../../store/queries/assets';
import { selectSensorsWithLimit } from '../../store/queries/rules';
import { selectSensorsOfAssets, type SensorWithState } from '../../store/queries/sensors';
import { checkPolicy } from '../work-orders/choose-assignee';
import { insertRule } from './create-rule';
import { noteRuleChange } from './note-change';
import { fieldsOf, type RuleFields } from './rule-fields';
import { requireScope } from './rule-scope';

const MOST_ASSETS = 2000;

interface Plan extends CopyResult {
  copies: (CopyResult['copies'][number] & { rule: RuleFields })[];
}

export async function copyRule(
  change: MemberChange,
  sourceId: string,
  request: CopyRequest,
): Promise<CopyResult> {
  const plan = await planCopies(change, sourceId, request);
  for (const { rule, ...names } of plan.copies) {
    const id = randomUUID();
    await insertRule(change, id, rule);
    await noteRuleChange(change, { ...names, id, metric: rule.metric }, 'created');
  }
  return plan;
}

/** An asset that has the rule's limit already is skipped, so copying twice adds nothing. */
export async function planCopies(
  view: View,
  id: string,
  { category, siteId }: CopyRequest,
): Promise<Plan> {
  const { db, orgId } = view;
  const rule = fieldsOf(await requireOwned(view, 'workflowRules', id));
  const [model] = await requireScope(view, rule);
  if (!model) throw invalid({ metric: 'The rule covers no sensor yet, so its unit is unknown' });
  await checkPolicy(view, rule);
  if (siteId) await requireInUse(view, 'sites', siteId, 'siteId');

  const assets = await selectAssetPageBySite(db, orgId, {
    ...(category && { category }),
    ...(siteId && { siteId: [siteId] }),
    limit: MOST_ASSETS,
  });
  if (assets.nextCursor) {
    throw invalid({
      category: `Over the limit of ${MOST_ASSETS} assets. Choose a category and a site.`,
    });
  }
  const targets = assets.items.filter(asset => asset.id !== model.assetId);
  const sensors = (
    await selectSensorsOfAssets(db, [model.assetId, ...targets.map(asset => asset.id)])
  ).filter(sensor => sensor.foldedMetric === model.foldedMetric);
  const sensorsByAsset = groupBy(sensors, sensor => sensor.assetId);
  const limited = await selectSensorsWithLimit(db, sensors, rule);

  const matchSensors = (assetId: string): SensorWithState[] | SkipReason => {
    let found = sensorsByAsset[assetId];
    if (!found) return 'no_sensor';
    // A rule on "Supply air" is not meant for "Return air".
    if (rule.sensorId && (found.length > 1 || sensorsByAsset[model.assetId]?.length !== 1)) {
      found = found.filter(sensor => sensor.foldedName === model.foldedName);
      if (found.length !== 1) return 'unclear_sensor';
    }
    if (found.some(sensor => sensor.unit !== model.unit)) return 'other_unit';
    return found.some(sensor => limited.has(sensor.id)) ? 'has_rule' : found;
  };

  const plan: Plan = { copies: [], skipped: [] };
  for (const { id: assetId, name: assetName, siteName } of targets) {
    const match = matchSensors(assetId);
    if (typeof match === 'string') {
      plan.skipped.push({ assetId, assetName, siteName, reason: match });
      continue;
    }
    const sensor = rule.sensorId ? match[0] : undefined;
    plan.copies.push({
      assetId,
      assetName,
      siteName,
      sensorName: sensor?.name ?? null,
      rule: { ...rule, ...(sensor ? { sensorId: sensor.id } : { assetId }) },
    });
  }
  return plan;
}
