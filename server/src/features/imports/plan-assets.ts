import type { RowOutcome } from '@domain/api/imports';
import { changedFields, type FieldChange } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import {
  insertAssets,
  selectAll,
  selectPlacedAssets,
  updateAssets,
  type PlacedAsset,
  type SavedAsset,
} from '../../store/queries/imports';
import { getOrganization } from '../../store/queries/organizations';
import { insertRows } from '../../store/rows';
import { foldedAssetColumns } from '../assets/asset-fields';
import { followMovedAssets } from '../work-orders/follow-moved-assets';
import { forEachWithPauses } from './for-each-with-pauses';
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

function keepsIdentity({ siteName, tag }: AssetRow, asset: PlacedAsset): boolean {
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

/** In rising order, so that the database visits each page of their index once. */
function giveIds(assets: SavedAsset[]): void {
  // Node joins an id from many pieces, which take ten times the memory of a copy.
  const ids = assets.map(() => randomUUID().toLowerCase()).sort();
  for (const [at, asset] of assets.entries()) asset.id = ids[at] ?? '';
}

/** Written out, because an object that is merged from others takes several times the memory. */
function toSaved(
  { id, orgId, createdAt }: Pick<SavedAsset, 'id' | 'orgId' | 'createdAt'>,
  { siteId, teamId }: Pick<SavedAsset, 'siteId' | 'teamId'>,
  {
    name,
    category = '',
    location = '',
    tag = '',
    serialNumber = '',
    make = '',
    model = '',
    notes = '',
  }: Omit<AssetRow, 'row' | 'teamName'>,
): SavedAsset {
  const asset = {
    id,
    createdAt,
    orgId,
    siteId,
    teamId,
    name,
    category,
    location,
    tag,
    serialNumber,
    make,
    model,
    notes,
  };
  return Object.assign(asset, foldedAssetColumns(asset));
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
  const { assetOf, unsure } = await matchAssets(rows.filter(hasSite), stock.assets);
  const fresh = { orgId, createdAt: now, archivedAt: null };
  const newSites: Row<'sites'>[] = [];
  const added: SavedAsset[] = [];
  const changed: SavedAsset[] = [];
  const changedColumns = new Set<keyof SavedAsset>();

  // Rows that restate an asset come first, and may share a tag across sites as those assets do.
  const findRepeat = repeatFinder();
  const restated = new Set<AssetRow>();
  await forEachWithPauses(assetOf, ([row, asset]) => {
    if (!keepsIdentity(row, asset)) return;
    restated.add(row);
    findRepeat(row.row, identityOf(row));
  });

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

  const { counts, examples, errors } = await planRows(rows, row => {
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

    const place = { siteId: site.id, teamId: team?.id ?? asset?.teamId ?? null };
    if (!asset) {
      added.push(toSaved({ id: '', orgId, createdAt: now }, place, row));
      return step('created');
    }

    const changes = changesTo(
      asset,
      Object.assign({}, row, { siteName: site.name, teamName: team?.name }),
    );
    if (changes.length === 0) return step('unchanged');
    const origin = { id: asset.id, orgId, createdAt: asset.createdAt };
    const after = toSaved(origin, place, Object.assign({}, asset, newValues(changes)));
    for (const { field } of changedFields(toSaved(origin, asset, asset), after)) {
      changedColumns.add(field as keyof SavedAsset);
    }
    changed.push(after);
    return step('updated', changes);
  });
  giveIds(added);

  return {
    counts,
    examples,
    errors,
    newSites: newSites.map(site => site.name),
    async carryOut(change) {
      if (added.length + changed.length === 0) return;
      await insertRows(change.db, 'sites', newSites);
      await insertAssets(change.db, added);
      await updateAssets(change.db, changed, [...changedColumns]);
      if (changedColumns.has('siteId')) await followMovedAssets(change);
      await noteImport(change, 'organization', organization, {
        sitesAdded: newSites.length,
        assetsAdded: counts.created,
        assetsChanged: counts.updated,
      });
      change.announce({ type: 'changed', resource: 'sites' });
      change.announce({ type: 'changed', resource: 'assets' });
    },
  };
}

export const assetPlanner = { takeStock, plan };
