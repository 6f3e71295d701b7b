import type { RecordImportQuery, RecordKind, RecordReport, RowOutcome } from '@domain/api/imports';
import { isEqual } from 'es-toolkit';
import { requireInUse } from '../../platform/archiving';
import type { Actor } from '../../platform/scope';
import { requireSound } from './findings';
import type { Plan, Planner, Step } from './plan';
import { assetPlanner } from './plan-assets';
import { sensorPlanner } from './plan-sensors';
import { readOffThread } from './read-off-thread';
import type { Records } from './records/read-records';

function reportOn(
  records: Omit<Records, 'rows'>,
  { counts, examples, errors, newSites }: Plan,
): RecordReport {
  const those = (outcome: RowOutcome): Step[] => examples.filter(step => step.outcome === outcome);
  return requireSound(
    { ...records, errors: [...records.errors, ...errors] },
    {
      ...counts,
      newSites,
      columns: records.columns,
      examples: [...those('updated'), ...those('created'), ...those('archived')],
    },
  );
}

async function applySite({ view }: Actor, { rows }: Records, siteId: string): Promise<void> {
  const site = await view(scope => requireInUse(scope, 'sites', siteId, 'siteId'));
  for (const row of rows) row.siteName ??= site.name;
}

async function follow<Row, Stock>(
  { view, change }: Actor,
  { takeStock, plan }: Planner<Row, Stock>,
  records: Omit<Records, 'rows'> & { rows: Row[] },
  dryRun = false,
): Promise<RecordReport> {
  const stock = await view(takeStock);
  const draft = await view(plan, stock, records.rows);
  const preview = reportOn(records, draft);
  if (dryRun || preview.created + preview.updated === 0) return preview;

  // Ingest waits for the transaction, so the plan is made again only if something has changed.
  return change(async scope => {
    const current = await takeStock(scope);
    const final = isEqual(current, stock) ? draft : await plan(scope, current, records.rows);
    const report = reportOn(records, final);
    await final.carryOut(scope);
    return report;
  });
}

/** All or nothing. */
export async function importRecords(
  actor: Actor,
  kind: RecordKind,
  file: Uint8Array,
  query: RecordImportQuery,
): Promise<RecordReport> {
  async function read<Kind extends RecordKind>(as: Kind): Promise<Records<Kind>> {
    const records = await readOffThread(file, { ...query, kind: as });
    if (query.siteId) await applySite(actor, records, query.siteId);
    return records;
  }
  if (kind === 'sensors') return follow(actor, sensorPlanner, await read(kind), query.dryRun);

  const records = await read(kind);
  if (records.rows.length > 0 && !records.rows.some(row => row.siteName)) {
    records.questions.siteId = 'The file names no site. Choose one, or match a column to Site.';
    records.rows = [];
  }
  return follow(actor, assetPlanner, records, query.dryRun);
}
