import type { NewSensor } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import { requireInUse } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { hasMetricRule } from '../../store/queries/rules';
import { findSensorByDevice, selectSensorsOfAssets } from '../../store/queries/sensors';

type SensorFields = Omit<NewSensor, 'reportsOnChange'>;

export function foldedSensorColumns(
  sensor: SensorFields,
): Pick<Row<'sensors'>, 'foldedName' | 'foldedMetric' | 'foldedDeviceId'> {
  return {
    foldedName: foldCase(sensor.name),
    foldedMetric: foldCase(sensor.metric),
    foldedDeviceId: foldCase(sensor.externalDeviceId),
  };
}

export async function checkSensor(view: View, sensor: SensorFields): Promise<void> {
  await requireInUse(view, 'assets', sensor.assetId, 'assetId');
  if ((sensor.validMin ?? -Infinity) >= (sensor.validMax ?? Infinity)) {
    throw invalid({ validMax: 'Must be above the lowest valid value' });
  }

  const holder = await findSensorByDevice(view.db, view.orgId, sensor.externalDeviceId);
  if (holder && holder.id !== sensor.id) {
    const { name, assetName, externalDeviceId } = holder;
    throw invalid({ externalDeviceId: `${name} on ${assetName} already uses ${externalDeviceId}` });
  }
  await checkUnitUnderRules(view, sensor);
}

/** A rule on a metric takes in sensors added later, and 8 °C must not be read as 8 °F. */
async function checkUnitUnderRules({ db }: View, sensor: SensorFields): Promise<void> {
  const metric = foldCase(sensor.metric);
  if (!(await hasMetricRule(db, sensor.assetId, metric))) return;
  const other = (await selectSensorsOfAssets(db, [sensor.assetId])).find(
    ({ id, foldedMetric, unit }) =>
      id !== sensor.id && foldedMetric === metric && unit !== sensor.unit,
  );
  if (other) {
    throw invalid({
      unit: `A rule reads every ${other.metric} sensor of this asset in ${other.unit}. Use that unit or another metric.`,
    });
  }
}
