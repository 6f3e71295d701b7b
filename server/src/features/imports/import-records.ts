import type { RecordImportQuery, RecordKind, RecordReport, RowOutcome } from '@domain/api/imports';
import { requireInUse } from '../../platform/archiving';
import type { Actor, View } from '../../platform/scope';
import { requireSound } from './findings';
import type { Plan, Step } from './plan';
import { planAssets } from './plan-assets';
import { planSensors } from './plan-sensors';
import { readOffThread } from './read-off-thread';
import type { RecordRows } from './records/fields';
import type { Records } from './records/read-records';

const MOST_EXAMPLES = 20;

const planners: { [Kind in RecordKind]: (view: View, rows: RecordRows[Kind][]) => Promise<Plan> } =
  {
    assets: planAssets,
    sensors: planSensors,
  };

function planKind<Kind extends RecordKind>(
  view: View,
  kind: Kind,
  rows: RecordRows[Kind][],
): Promise<Plan> {
  return planners[kind](view, rows);
}

function reportOn(records: Records, { steps, errors, newSites }: Plan): RecordReport {
  const those = (outcome: RowOutcome): Step[] => steps.filter(step => step.outcome === outcome);
  const [created, updated, archived] = [those('created'), those('updated'), those('archived')];
  return requireSound(
    { ...records, errors: [...records.errors, ...errors] },
    {
      created: created.length,
      updated: updated.length,
      unchanged: those('unchanged').length,
      archived: archived.length,
      newSites,
      columns: records.columns,
      examples: [updated, created, archived].flatMap(some => some.slice(0, MOST_EXAMPLES)),
    },
  );
}

/** All or nothing. The file is read before the transaction begins, and matched inside it. */
export async function importRecords(
  { view, change }: Actor,
  kind: RecordKind,
  file: Uint8Array,
  query: RecordImportQuery,
): Promise<RecordReport> {
  const records = await readOffThread(file, { ...query, kind });

  async function plan(scope: View): Promise<Plan> {
    const { rows, questions } = records;
    if (query.siteId) {
      const site = await requireInUse(scope, 'sites', query.siteId, 'siteId');
      for (const row of rows) row.siteName ??= site.name;
    } else if (kind === 'assets' && rows.length > 0 && !rows.some(row => row.siteName)) {
      questions.siteId = 'The file names no site. Choose one, or match a column to Site.';
      return planKind(scope, kind, []);
    }
    return planKind(scope, kind, rows);
  }

  const isDoomed = records.errors.length > 0 || records.rows.length === 0;
  if (query.dryRun || isDoomed) return reportOn(records, await view(plan));
  return change(async scope => {
    const planned = await plan(scope);
    const report = reportOn(records, planned);
    await planned.carryOut(scope);
    return report;
  });
}
