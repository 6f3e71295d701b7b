import type { SensorDetail, SensorPatch } from '@domain/api/sensors';
import { changedFields } from '@domain/field-changes';
import { omit } from 'es-toolkit';
import { archivedColumn, archiveMove, type ArchiveMove } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { toFlag } from '../../store/flag';
import type { SensorWithState } from '../../store/queries/sensors';
import { updateRow } from '../../store/rows';
import { releaseSensors } from '../alerts/restart-runs';
import { noteSensorChange } from './note-change';
import { readSensor, requireSensor } from './read-sensors';
import { checkSensor, foldedSensorColumns, unitChangeProblem } from './sensor-fields';

export async function editSensor(
  change: MemberChange,
  id: string,
  { archived, ...fields }: SensorPatch,
): Promise<SensorDetail> {
  let sensor = await requireSensor(change, id);
  if (Object.keys(fields).length > 0) sensor = await saveFields(change, sensor, fields);
  const move = archiveMove(sensor, archived);
  if (move) await archiveOrRestoreSensors(change, [sensor], move);
  return readSensor(change, id);
}

async function saveFields(
  change: MemberChange,
  before: SensorWithState,
  fields: Omit<SensorPatch, 'archived'>,
): Promise<SensorWithState> {
  const edited = { ...before, ...fields };
  const unit = unitChangeProblem(before, edited.unit);
  if (unit) throw invalid({ unit });
  await checkSensor(change, edited);
  await updateRow(change.db, 'sensors', before.id, {
    ...fields,
    ...foldedSensorColumns(edited),
    reportsOnChange: toFlag(fields.reportsOnChange),
  });
  await releaseSensors(change, [before.id]);

  const after = await requireSensor(change, before.id);
  const changes = changedFields(
    { ...before, asset: before.assetName, reportsOnChange: before.reportsOnChange === 1 },
    { ...omit(fields, ['assetId']), asset: after.assetName },
  );
  await noteSensorChange(change, after, 'changed', changes);
  return after;
}

export async function archiveOrRestoreSensors(
  change: MemberChange,
  sensors: Row<'sensors'>[],
  move: ArchiveMove,
): Promise<void> {
  for (const sensor of sensors) {
    // Its device may have been given to another sensor in the meantime.
    if (move === 'restored') await checkSensor(change, sensor);
    await updateRow(change.db, 'sensors', sensor.id, archivedColumn(change, move));
    await noteSensorChange(change, sensor, move);
  }
  const ids = sensors.map(sensor => sensor.id);
  if (move === 'archived' && ids.length > 0) await releaseSensors(change, ids);
}
