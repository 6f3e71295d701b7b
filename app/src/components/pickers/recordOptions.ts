import type { AssetEntry } from '@domain/api/assets';
import { useAssets } from '../../api/assets';
import { useMembers } from '../../api/members';
import { useSensors } from '../../api/sensors';
import { useSites } from '../../api/sites';
import { useTeams } from '../../api/teams';
import { enumLabel, i18next } from '../../i18n';
import { joinFacts } from '../../utils';
import { metricIcon } from '../icons';
import { serverOptions } from '../ui';

const bySearch = (q: string) => ({ q });

export const teamOptions = serverOptions(useTeams, bySearch, team => ({
  value: team.id,
  label: team.name,
}));

export const siteOptions = serverOptions(useSites, bySearch, site => ({
  value: site.id,
  label: site.name,
  site,
}));

export const assetOption = (asset: AssetEntry) => ({
  value: asset.id,
  label: asset.name,
  detail: joinFacts(asset.siteName, asset.location, asset.tag),
});

export const assetOptions = serverOptions(useAssets, bySearch, asset => ({
  ...assetOption(asset),
  asset,
}));

export const sensorOptions = serverOptions(useSensors, bySearch, sensor => ({
  value: sensor.id,
  label: sensor.name,
  detail: joinFacts(sensor.assetName, sensor.siteName),
  icon: metricIcon(sensor.metric),
}));

/** Active members, of one team or of all, each with the work that they already hold. */
export const memberOptions = ({ teamId }: { teamId?: string | null } = {}) =>
  serverOptions(
    useMembers,
    q => ({ q, status: ['active' as const], teamId: teamId ? [teamId] : undefined }),
    member => ({
      value: member.id,
      label: member.displayName,
      detail: joinFacts(
        enumLabel('role', member.role),
        i18next.t('common.openOrders', { count: member.openOrderCount }),
      ),
    }),
  );
