import type { NewSchedule, Schedule, SchedulePatch } from '@domain/api/schedules';
import { foldCase } from '@domain/fold-case';
import { pick } from 'es-toolkit';
import { archivedColumn, archiveMove } from '../../platform/archiving';
import { type Created, createOnce } from '../../platform/create-once';
import type { MemberChange } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import type { NamedSchedule } from '../../store/queries/schedules';
import { insertRow, updateRow } from '../../store/rows';
import { checkPolicy, NOBODY_YET, policyFields } from '../work-orders/choose-assignee';
import { checkChecklist } from '../work-orders/order-checklist';
import { advanceSchedule } from './advance-schedule';
import { checkTiming, placeFields, requirePlace } from './check-timing';
import { noteScheduleChange } from './note-change';
import { countedSoFar, freshStart, isRunning, replan, resumingTurn, startingTurn } from './plan';
import { describeSchedule, readSchedule, requireSchedule } from './read-schedules';

type Columns = Pick<NamedSchedule, Exclude<keyof NewSchedule, 'id' | 'counted'> | 'foldedTitle'>;

function columnsOf(fields: NewSchedule): Columns {
  const { title, priority, teamId, assignMode, checklistId = null, fixedMemberId = null } = fields;
  const { description = '', leadDays = 0, enabled = true } = fields;
  return {
    ...checkTiming(fields),
    ...{ title, description, priority, teamId, assignMode, checklistId, leadDays },
    foldedTitle: foldCase(title),
    fixedMemberId: assignMode === 'fixed' ? fixedMemberId : null,
    enabled: toFlag(enabled),
  };
}

/** Counts on from here. A count that is already past the interval owes one order, and no more. */
function countingFrom(schedule: NamedSchedule, counted: number): NamedSchedule {
  const { every, sensorTotal } = schedule;
  return { ...schedule, counted: Math.min(counted, every), baseline: sensorTotal };
}

export function createSchedule(
  change: MemberChange,
  fields: NewSchedule,
): Promise<Created<Schedule>> {
  const { db, orgId, now } = change;
  return createOnce(change, 'schedules', fields.id, {
    async create(id) {
      const columns = columnsOf(fields);
      await requirePlace(change, columns);
      await checkPolicy(change, columns);
      await checkChecklist(change, columns);
      const start = { ...freshStart, counted: 0, rrCursor: NOBODY_YET, createdAt: now };
      await insertRow(db, 'schedules', { ...columns, ...start, id, orgId });

      const counted = columns.sensorId ? (fields.counted ?? 0) : 0;
      const schedule = countingFrom(await requireSchedule(change, id), counted);
      await advanceSchedule(change, { ...schedule, turn: startingTurn(schedule, now) });
      await noteScheduleChange(change, 'created', describeSchedule(schedule, now));
    },
    read: id => readSchedule(change, id),
  });
}

/** Carries a counter's progress over an edit. Another sensor starts from nothing. */
function recount(before: NamedSchedule, edited: NamedSchedule, given?: number): NamedSchedule {
  if (!edited.sensorId) return countingFrom(edited, 0);
  if (edited.sensorId !== before.sensorId) return countingFrom(edited, given ?? 0);
  const goesOn = given === undefined && isRunning(before) && edited.every === before.every;
  return goesOn ? edited : countingFrom(edited, given ?? countedSoFar(before));
}

export async function editSchedule(
  change: MemberChange,
  id: string,
  { archived, ...patch }: SchedulePatch,
): Promise<Schedule> {
  const { db, now } = change;
  const before = await requireSchedule(change, id);
  const shown = describeSchedule(before, now);
  const columns = columnsOf({
    ...before,
    ...pick(shown, ['assetId', 'siteId', 'enabled']),
    ...patch,
  });
  const move = archiveMove(before, archived);

  // Only what changes is checked, so a schedule whose member has left can still be paused.
  const isNew = (field: keyof Columns): boolean =>
    move === 'restored' || columns[field] !== before[field];
  if (placeFields.some(isNew)) await requirePlace(change, columns);
  if (policyFields.some(isNew)) await checkPolicy(change, columns);
  await checkChecklist(change, columns, before);
  await updateRow(db, 'schedules', id, { ...columns, ...(move && archivedColumn(change, move)) });

  const edited = replan(
    before,
    recount(before, await requireSchedule(change, id), patch.counted),
    now,
  );
  const turn = isRunning(before) ? edited.turn : resumingTurn(edited, now);
  await advanceSchedule(change, { ...edited, turn });

  const after = await readSchedule(change, id);
  await noteScheduleChange(change, move ?? 'changed', after, shown);
  return after;
}
