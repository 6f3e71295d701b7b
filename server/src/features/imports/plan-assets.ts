import { unknownAssetDetails } from '@domain/api/assets';
import type { RowOutcome } from '@domain/api/imports';
import type { FieldChange } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import {
  saveAssets,
  selectAll,
  selectPlacedAssets,
  type PlacedAsset,
} from '../../store/queries/imports';
import { getOrganization } from '../../store/queries/organizations';
import { insertRows } from '../../store/rows';
import { foldedAssetColumns } from '../assets/asset-fields';
import { matchAssets, withoutLeadingZeros, type AssetRow } from './match-assets';
import { noteImport } from './note-import';
import {
  lookUpBy,
  newValues,
  planRows,
  repeatFinder,
  visibleChanges,
  type Plan,
  type Step,
} from './plan';
import type { RecordRows } from './records/fields';

function identityOf({ tag, siteName, name, location, serialNumber }: AssetRow): string {
  return tag ?? JSON.stringify([siteName, name, location, serialNumber]);
}

function isSame(one: string, other: string): boolean {
  return one === other || foldCase(one) === foldCase(other);
}

function keepsIdentity([{ siteName, tag }, asset]: [AssetRow, PlacedAsset]): boolean {
  return isSame(siteName, asset.siteName) && isSame(tag ?? asset.tag, asset.tag);
}

function changesTo(asset: PlacedAsset, row: AssetRow): FieldChange[] {
  return visibleChanges(asset, row).filter(
    ({ field, from, to }) => field !== 'row' && withoutLeadingZeros(String(from)) !== to,
  );
}

function hasSite(row: RecordRows['assets']): row is AssetRow {
  return row.siteName !== undefined;
}

interface Stock {
  organization: Pick<Row<'organizations'>, 'id' | 'name' | 'timeZone'>;
  sites: Row<'sites'>[];
  teams: Row<'teams'>[];
  assets: PlacedAsset[];
}

async function takeStock({ db, orgId }: View): Promise<Stock> {
  return {
    organization: pick(await getOrganization(db, orgId), ['id', 'name', 'timeZone']),
    sites: await selectAll(db, 'sites', orgId),
    teams: await selectAll(db, 'teams', orgId),
    assets: await selectPlacedAssets(db, orgId),
  };
}

async function plan(
  { orgId, now }: View,
  stock: Stock,
  rows: RecordRows['assets'][],
): Promise<Plan> {
  const { organization } = stock;
  const sitesNamed = lookUpBy(stock.sites, site => site.name);
  const teamsNamed = lookUpBy(stock.teams, team => team.name);
  const { assetOf, unsure } = matchAssets(rows.filter(hasSite), stock.assets);
  const fresh = { orgId, createdAt: now, archivedAt: null };
  const newSites: Row<'sites'>[] = [];
  const saved: Row<'assets'>[] = [];

  // Rows that restate an asset come first, and may share a tag across sites as those assets do.
  const findRepeat = repeatFinder();
  const restated = new Set([...assetOf].filter(keepsIdentity).map(([row]) => row));
  for (const row of restated) findRepeat(row.row, identityOf(row));

  function siteFor(name: string): Row<'sites'> | string {
    const sites = sitesNamed(name);
    if (sites.length === 0) {
      const { timeZone } = organization;
      sites.push({ ...fresh, id: randomUUID(), name, foldedName: foldCase(name), timeZone });
      newSites.push(...sites);
    }
    const [site, namesake] = sites.filter(({ archivedAt }) => archivedAt === null);
    if (namesake) return `Several sites are called ${name}. Rename one of them first.`;
    return site ?? `The site ${name} is archived. Restore it first.`;
  }

  const { steps, errors } = await planRows(rows, row => {
    if (!hasSite(row)) return 'It names no site.';
    const asset = assetOf.get(row);
    const step = (outcome: RowOutcome, changes: FieldChange[] = []): Omit<Step, 'row'> => ({
      outcome,
      name: row.name,
      place: row.siteName,
      changes,
    });
    if (asset?.archivedAt) return step('archived');

    const first = !restated.has(row) && findRepeat(row.row, identityOf(row));
    if (first && row.tag) return `The tag ${row.tag} is also on row ${first}.`;
    if (first) return `It repeats row ${first}. If they are two assets, give each a tag.`;
    if (unsure.has(row)) {
      return `It is not clear which existing asset ${row.name} is. Give that asset a tag of its own in the app, and the same tag here.`;
    }

    const stays = asset && isSame(asset.siteName, row.siteName);
    const site = stays ? { id: asset.siteId, name: asset.siteName } : siteFor(row.siteName);
    if (typeof site === 'string') return site;
    const teams = row.teamName ? teamsNamed(row.teamName) : [];
    const team = teams.find(({ id }) => id === asset?.teamId) ?? teams.find(one => !one.archivedAt);
    if (row.teamName && !team) return `No team is called ${row.teamName}. Create it first.`;

    const changes =
      asset &&
      changesTo(asset, Object.assign({}, row, { siteName: site.name, teamName: team?.name }));
    if (changes?.length === 0) return step('unchanged');
    // Spreading these into one another takes several times as long, and as much memory.
    const fields = asset
      ? Object.assign({}, asset, newValues(changes ?? []))
      : Object.assign({ id: randomUUID() }, unknownAssetDetails, fresh, row);
    const placed = Object.assign(fields, { siteId: site.id, teamId: team?.id ?? fields.teamId });
    saved.push(Object.assign(placed, foldedAssetColumns(placed)));
    return step(asset ? 'updated' : 'created', changes);
  });

  return {
    steps,
    errors,
    newSites: newSites.map(site => site.name),
    async carryOut(change) {
      if (saved.length === 0) return;
      await insertRows(change.db, 'sites', newSites);
      await saveAssets(change.db, saved);
      const assetsAdded = steps.filter(step => step.outcome === 'created').length;
      await noteImport(change, 'organization', organization, {
        sitesAdded: newSites.length,
        assetsAdded,
        assetsChanged: saved.length - assetsAdded,
      });
      change.announce({ type: 'changed', resource: 'sites' });
      change.announce({ type: 'changed', resource: 'assets' });
    },
  };
}

export const assetPlanner = { takeStock, plan };
