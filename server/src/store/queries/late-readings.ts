import { insertBulk } from '../bulk';
import type { Db } from '../db';
import type { Watch } from './rule-states';
import type { DueSensor } from './sensor-states';

export interface LateArrival {
  watch: Watch;
  times: number[];
}

export function rememberLateReadings(db: Db, arrivals: LateArrival[]): Promise<void> {
  return insertBulk(db, {
    table: 'lateReadings',
    columns: { ruleId: 'text', sensorKey: 'integer', times: 'text' },
    rows: arrivals.map(({ watch: { ruleId, sensorKey }, times }) => ({
      ruleId,
      sensorKey,
      times: JSON.stringify(times),
    })),
  });
}

/** Forgets the late readings that a rule had to judge, and returns their times, oldest first. */
export async function takeLateTimes(db: Db, { ruleId, sensorKey }: Watch): Promise<number[]> {
  const arrivals = await db
    .deleteFrom('lateReadings')
    .where('ruleId', '=', ruleId)
    .where('sensorKey', '=', sensorKey)
    .returning('times')
    .execute();
  return arrivals.flatMap(({ times }) => JSON.parse(times) as number[]).sort((a, b) => a - b);
}

export function selectSensorsToJudge(db: Db, now: number): Promise<DueSensor[]> {
  return db
    .selectFrom('ruleStates')
    .innerJoin('sensors', 'key', 'sensorKey')
    .select(['orgId', 'sensorKey'])
    .distinct()
    .where('judgeLateAt', '<=', now)
    .execute();
}
