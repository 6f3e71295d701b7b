import { DEVICE_ID_MISSING, type NewSensor } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import { requireInUse } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { hasMetricRule } from '../../store/queries/rules';
import {
  findSensorByDevice,
  selectSensorsOfAssets,
  type SensorWithState,
} from '../../store/queries/sensors';

type SensorFields = Omit<NewSensor, 'reportsOnChange' | 'readByHand'> & {
  externalDeviceId: string;
};

/** The id under which ingest knows the sensor. */
export function storedDeviceId(
  id: string,
  { readByHand, externalDeviceId }: Partial<NewSensor>,
): string {
  if (readByHand) return id;
  if (!externalDeviceId) throw invalid({ externalDeviceId: DEVICE_ID_MISSING });
  return externalDeviceId;
}

export function foldedSensorColumns(
  sensor: SensorFields,
): Pick<Row<'sensors'>, 'foldedName' | 'foldedMetric' | 'foldedDeviceId'> {
  return {
    foldedName: foldCase(sensor.name),
    foldedMetric: foldCase(sensor.metric),
    foldedDeviceId: foldCase(sensor.externalDeviceId),
  };
}

export function validRangeProblem({ validMin, validMax }: SensorFields): string | undefined {
  const isEmpty = (validMin ?? -Infinity) >= (validMax ?? Infinity);
  return isEmpty ? 'Must be above the lowest valid value' : undefined;
}

export function unitChangeProblem(before: SensorWithState, unit: string): string | undefined {
  if (unit === before.unit || before.firstReadingAt === null) return undefined;
  return `Its readings are in ${before.unit}. For another unit, archive it and add a new sensor.`;
}

/** `underSameRule` are the sensors of its asset and metric, on which there is a rule. */
export function mixedUnitsProblem(
  sensor: SensorFields,
  underSameRule: SensorFields[],
): string | undefined {
  const other = underSameRule.find(({ id, unit }) => id !== sensor.id && unit !== sensor.unit);
  return (
    other &&
    `A rule reads every ${other.metric} sensor of this asset in ${other.unit}. Use that unit or another metric.`
  );
}

export async function checkSensor(view: View, sensor: SensorFields): Promise<void> {
  await requireInUse(view, 'assets', sensor.assetId, 'assetId');
  const validMax = validRangeProblem(sensor);
  if (validMax) throw invalid({ validMax });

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
  const siblings = await selectSensorsOfAssets(db, [sensor.assetId]);
  const alike = siblings.filter(({ foldedMetric }) => foldedMetric === metric);
  const unit = mixedUnitsProblem(sensor, alike);
  if (unit) throw invalid({ unit });
}
