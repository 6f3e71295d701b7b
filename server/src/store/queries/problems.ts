import { inUse } from '../archived';
import type { Db, Row } from '../db';
import { coversSensor } from './rule-states';

/** The asset's own team, or else that of the oldest enabled rule that watches it. */
export async function findTeamOfAsset(db: Db, asset: Row<'assets'>): Promise<string | undefined> {
  const teams = db.selectFrom('teams').select('teams.id').where(inUse('teams'));
  const own = asset.teamId && (await teams.where('id', '=', asset.teamId).executeTakeFirst());
  if (own) return own.id;
  const watching = await teams
    .innerJoin('workflowRules', 'workflowRules.teamId', 'teams.id')
    .innerJoin('sensors', join => join.on(coversSensor))
    .where('sensors.assetId', '=', asset.id)
    .where('workflowRules.enabled', '=', 1)
    .where(inUse('workflowRules'))
    .where(inUse('sensors'))
    .orderBy('workflowRules.createdAt')
    .limit(1)
    .executeTakeFirst();
  return watching?.id;
}
