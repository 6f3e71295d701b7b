import type { RuleScope } from '@domain/api/rules';
import { foldCase } from '@domain/fold-case';
import { uniq } from 'es-toolkit';
import { requireInUse } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import { selectSensorsOfAssets, type SensorWithState } from '../../store/queries/sensors';

/** The sensors that a scope covers now. Refuses a scope that no rule may have. */
export async function requireScope(
  view: View,
  { sensorId, assetId, metric }: RuleScope,
): Promise<SensorWithState[]> {
  if (sensorId && !assetId && !metric) {
    const sensor = await requireInUse(view, 'sensors', sensorId, 'sensorId');
    const siblings = await selectSensorsOfAssets(view.db, [sensor.assetId]);
    return siblings.filter(({ id }) => id === sensorId);
  }
  if (sensorId || !assetId) {
    throw invalid({ sensorId: 'Choose either one sensor, or an asset and a metric' });
  }
  if (!metric) throw invalid({ metric: 'Choose which metric of the asset to watch' });

  await requireInUse(view, 'assets', assetId, 'assetId');
  const sensors = (await selectSensorsOfAssets(view.db, [assetId])).filter(
    sensor => sensor.foldedMetric === foldCase(metric),
  );
  const units = uniq(sensors.map(sensor => sensor.unit));
  if (units.length > 1) {
    throw invalid({
      metric: `These sensors use different units (${units.join(', ')}). Give each its own rule.`,
    });
  }
  return sensors;
}
