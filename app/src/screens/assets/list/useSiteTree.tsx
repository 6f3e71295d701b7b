import { skipToken } from '@reduxjs/toolkit/query/react';
import type { AssetGlance } from '@domain/api/assets';
import { DEFAULT_PAGE_SIZE } from '@domain/api/paging';
import { groupBy, xorBy } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetsBySite } from '../../../api/assets';
import { CardBones, useListControls } from '../../../components/ui';
import { AssetCard } from './AssetCard';
import { type SiteCount, SiteHeading } from './SiteHeading';

type TreeRow = SiteCount | AssetGlance;

const isAsset = (row: TreeRow) => 'siteId' in row;
const isAmong = (sites: SiteCount[], site: SiteCount) => sites.some(({ id }) => id === site.id);
const NONE: SiteCount[] = [];

/**
 * The rows end at the first open site that has assets still to come. A site above the last fetched
 * asset has none, even if its count has grown since its pages were scrolled past.
 */
function toRows(sites: SiteCount[], hidden: SiteCount[], assets: AssetGlance[], hasMore: boolean) {
  const assetsBySite = groupBy(assets, asset => asset.siteId);
  const rows: TreeRow[] = [];
  const reached = sites.findIndex(site => site.id === assets.at(-1)?.siteId);
  for (const [position, site] of sites.entries()) {
    rows.push(site);
    if (!isAmong(hidden, site)) {
      const fetched = assetsBySite[site.id] ?? [];
      rows.push(...fetched);
      if (hasMore && position >= reached && fetched.length < site.assetCount) {
        break;
      }
    }
  }
  return rows;
}

/** What `ListScreen` needs to show sites that fold, each over its assets. */
export function useSiteTree({ archived }: { archived?: boolean } = {}) {
  const { t } = useTranslation();
  const controls = useListControls();
  const [folded, setFolded] = useState<SiteCount[]>([]);
  const toggle = useCallback(
    (site: SiteCount) => setFolded(current => xorBy(current, [site], ({ id }) => id)),
    [],
  );
  // A search shows every match, folded or not.
  const hidden = controls.q ? NONE : folded;

  // A large site is skipped on the server, or all its pages would be fetched only to be hidden.
  const exceptSiteId = hidden
    .filter(site => site.assetCount >= DEFAULT_PAGE_SIZE)
    .map(site => site.id);
  const whole = useAssetsBySite({ q: controls.q, archived });
  const rest = useAssetsBySite(exceptSiteId.length > 0 ? { archived, exceptSiteId } : skipToken);
  const list = rest.data ? rest : whole;

  const { items, hasMore, data } = list;
  const sites = data?.summary?.sites;
  const rows = useMemo(
    () => toRows(sites ?? [], hidden, items, hasMore),
    [sites, hidden, items, hasMore],
  );

  return {
    counts: data?.summary,
    controls,
    searchPlaceholder: t('assets.search'),
    list: { ...list, items: rows },
    bones: <CardBones height={110} />,
    keyOf: (row: TreeRow) => row.id,
    typeOf: (row: TreeRow) => (isAsset(row) ? 'asset' : 'site'),
    renderItem: (row: TreeRow) =>
      isAsset(row) ? (
        <AssetCard asset={row} />
      ) : (
        <SiteHeading
          site={row}
          open={!isAmong(hidden, row)}
          onToggle={controls.q ? undefined : toggle}
        />
      ),
  };
}
