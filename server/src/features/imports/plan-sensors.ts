import { DEFAULT_OFFLINE_MINUTES } from '@domain/api/sensors';
import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { toFlag } from '../../store/flag';
import {
  saveSensors,
  selectAll,
  selectPlacedAssets,
  type PlacedAsset,
  type SavedSensor,
} from '../../store/queries/imports';
import { selectSensorsOfAssets, type SensorWithState } from '../../store/queries/sensors';
import { releaseSensors } from '../alerts/restart-runs';
import { recordAudits, type AuditedChange } from '../audit/record-audit';
import {
  foldedSensorColumns,
  mixedUnitsProblem,
  unitChangeProblem,
  validRangeProblem,
} from '../sensors/sensor-fields';
import { lookUpBy, newValues, planRows, repeatFinder, visibleChanges, type Plan } from './plan';
import type { RecordRows } from './records/fields';

type SensorRow = RecordRows['sensors'];

const defaults = { offlineAfterMinutes: DEFAULT_OFFLINE_MINUTES, validMin: null, validMax: null };

function assetFinder(assets: PlacedAsset[]): (row: SensorRow) => PlacedAsset | string {
  const index = (field: 'tag' | 'name'): ((label: string, site?: string) => PlacedAsset[]) => {
    const anywhere = lookUpBy(assets, asset => asset[field]);
    const atSite = lookUpBy(assets, asset => `${asset.siteName}\0${asset[field]}`);
    return (label, site) => (site ? atSite(`${site}\0${label}`) : anywhere(label));
  };
  const [tagged, named] = [index('tag'), index('name')];

  return ({ assetTag, assetName, siteName }) => {
    const label = assetTag ?? assetName;
    if (!label) return 'It names no asset.';
    const [asset, another] = (assetTag ? tagged : named)(label, siteName);
    const wanted = `the ${assetTag ? 'tag' : 'name'} ${label}${siteName ? ` at ${siteName}` : ''}`;
    if (another) return `Several assets have ${wanted}. Give the site and the asset's tag.`;
    return asset ?? `No asset has ${wanted}. Add or import the asset first.`;
  };
}

interface Stock {
  assets: PlacedAsset[];
  existing: SensorWithState[];
  rules: Row<'workflowRules'>[];
}

async function takeStock({ db, orgId }: View): Promise<Stock> {
  const assets = (await selectPlacedAssets(db, orgId)).filter(asset => !asset.archivedAt);
  const assetIds = assets.map(asset => asset.id);
  const rules = (await selectAll(db, 'workflowRules', orgId)).filter(rule => !rule.archivedAt);
  return { assets, rules, existing: await selectSensorsOfAssets(db, assetIds) };
}

async function plan({ orgId, now }: View, stock: Stock, rows: SensorRow[]): Promise<Plan> {
  const { assets, existing, rules } = stock;
  const findAsset = assetFinder(assets);
  const ofDevice = lookUpBy(existing, sensor => sensor.externalDeviceId);
  const findRepeat = repeatFinder();
  const saved: (SavedSensor & { row: number })[] = [];
  const audits: AuditedChange[] = [];

  const { counts, examples, errors } = await planRows(rows, row => {
    const first = findRepeat(row.row, row.externalDeviceId);
    if (first) return `The device ID ${row.externalDeviceId} is also on row ${first}.`;
    const asset = findAsset(row);
    if (typeof asset === 'string') return asset;

    const given = omit(row, ['row', 'siteName', 'assetName', 'assetTag']);
    const [before] = ofDevice(row.externalDeviceId);
    const changes = before
      ? visibleChanges({ ...before, reportsOnChange: before.reportsOnChange === 1 }, given)
      : [];
    if (before && before.assetId !== asset.id) {
      changes.push({ field: 'asset', from: before.assetName, to: asset.name });
    }
    const step = { name: row.name, place: asset.name, changes };
    if (before && changes.length === 0) return { ...step, outcome: 'unchanged' };

    const sensor = {
      ...(before ?? { ...defaults, ...given, id: randomUUID(), orgId, createdAt: now }),
      ...newValues(changes),
      assetId: asset.id,
      reportsOnChange: toFlag(row.reportsOnChange) ?? before?.reportsOnChange ?? 0,
      readByHand: before?.readByHand ?? 0,
    };
    const unitProblem = before && unitChangeProblem(before, sensor.unit);
    if (unitProblem) return unitProblem;
    const rangeProblem = validRangeProblem(sensor);
    if (rangeProblem) return `Valid Max: ${rangeProblem}.`;

    saved.push({ ...sensor, ...foldedSensorColumns(sensor), row: row.row });
    const action = before ? 'changed' : 'created';
    audits.push({
      subject: 'sensor',
      subjectId: sensor.id,
      subjectName: row.name,
      action,
      changes,
    });
    return { ...step, outcome: before ? 'updated' : 'created' };
  });

  // Units are compared as they will stand afterwards, so a file may change several together.
  const scopeOf = (of: { assetId: string | null; foldedMetric: string | null }): string =>
    [of.assetId, of.foldedMetric].join();
  const afterwards = new Map([...existing, ...saved].map(sensor => [sensor.id, sensor]));
  const sensorsIn = lookUpBy([...afterwards.values()], scopeOf);
  const ruled = new Set(rules.map(scopeOf));
  for (const sensor of saved.filter(one => ruled.has(scopeOf(one)))) {
    const message = mixedUnitsProblem(sensor, sensorsIn(scopeOf(sensor)));
    if (message) errors.push({ row: sensor.row, message });
  }

  return {
    counts,
    examples,
    errors,
    newSites: [],
    async carryOut(change) {
      await saveSensors(change.db, saved);
      const changed = audits.filter(({ action }) => action === 'changed');
      await releaseSensors(
        change,
        changed.map(({ subjectId }) => subjectId),
      );
      await recordAudits(change, audits);
      change.announce({ type: 'changed', resource: 'sensors' });
    },
  };
}

export const sensorPlanner = { takeStock, plan };
