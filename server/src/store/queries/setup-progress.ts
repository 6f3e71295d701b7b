import type { SetupStep } from '@domain/api/overview';
import type { SqlBool } from 'kysely';
import type { Db } from '../db';

/** Which kinds of record an organisation has at least one of. */
export function selectSetupProgress(
  db: Db,
  { id, orgId }: { id: string; orgId: string },
): Promise<Record<SetupStep, SqlBool>> {
  const any = (table: 'teams' | 'sites' | 'assets' | 'workflowRules') =>
    db.selectFrom(table).select('orgId').where('orgId', '=', orgId);
  const colleagues = db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '!=', id);
  // An Admin who works alone staffs a team by joining it.
  const ownTeams = db.selectFrom('teamMembers').select('teamId').where('memberId', '=', id);
  const sensors = db
    .selectFrom('sensors')
    .select('key')
    .where('sensors.orgId', '=', orgId)
    .where('archivedAt', 'is', null);
  const heardSensors = sensors
    .innerJoin('sensorStates', 'sensorKey', 'sensors.key')
    .where('lastReceivedAt', 'is not', null);
  return db
    .selectNoFrom(eb => [
      eb.exists(any('teams')).as('team'),
      eb.or([eb.exists(colleagues), eb.exists(ownTeams)]).as('member'),
      eb.exists(any('sites')).as('site'),
      eb.exists(any('assets')).as('asset'),
      eb.exists(sensors).as('sensor'),
      eb.exists(heardSensors).as('reading'),
      eb.exists(any('workflowRules')).as('rule'),
    ])
    .executeTakeFirstOrThrow();
}
