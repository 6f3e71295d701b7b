import type { SensorDetail, SensorPatch } from '@domain/api/sensors';
import { changedFields } from '@domain/field-changes';
import { omit } from 'es-toolkit';
import { archivedColumn, archiveMove, type ArchiveMove } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { toFlag } from '../../store/flag';
import { updateSensorStates } from '../../store/queries/sensor-states';
import type { SensorWithState } from '../../store/queries/sensors';
import { updateRow } from '../../store/rows';
import { endOfflineAlerts } from '../alerts/mark-offline';
import { releaseSensors } from '../alerts/restart-runs';
import { noteSensorChange } from './note-change';
import { describeSensor, readSensor, requireSensor } from './read-sensors';
import {
  checkSensor,
  foldedSensorColumns,
  storedDeviceId,
  unitChangeProblem,
} from './sensor-fields';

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
  const shown = describeSensor(before);
  const externalDeviceId = storedDeviceId(before.id, { ...shown, ...fields });
  const edited = { ...before, ...fields, externalDeviceId };
  const unit = unitChangeProblem(before, edited.unit);
  if (unit) throw invalid({ unit });
  await checkSensor(change, edited);
  await updateRow(change.db, 'sensors', before.id, {
    ...fields,
    ...foldedSensorColumns(edited),
    externalDeviceId,
    reportsOnChange: toFlag(fields.reportsOnChange),
    readByHand: toFlag(fields.readByHand),
  });
  // Silence from before a change between hand and device says nothing about the new source.
  if (fields.readByHand === !shown.readByHand && before.lastReceivedAt !== null) {
    await updateSensorStates(change.db, [before.key], { online: 1, lastReceivedAt: change.now });
    await endOfflineAlerts(change, [before.id]);
  }
  await releaseSensors(change, [before.id]);

  const after = await requireSensor(change, before.id);
  const changes = changedFields(
    { ...omit(shown, ['probeFault', 'thresholds']), asset: before.assetName },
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
