import { type CopyResult, skipReasons } from '@domain/api/rule-copies';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { BanIcon, CheckIcon, type IconGlyph } from '../../../components/icons';
import { Card, MenuRow, RowsCard, SectionHeader, Text } from '../../../components/ui';
import { joinFacts } from '../../../utils';

const MOST_LISTED = 40;

export function CopyPreview({ copies, skipped }: CopyResult) {
  const { t } = useTranslation();
  // Assets that are left unwatched by accident come first.
  const byConcern = sortBy(skipped, [
    ({ reason }) => skipReasons.findIndex(each => each === reason),
  ]);

  return (
    <>
      <SectionHeader title={t('workflows.copy.copies')} count={copies.length} />
      {copies.length > 0 ? (
        <AssetRows icon={CheckIcon} assets={copies} remarkOn={copy => copy.sensorName} />
      ) : (
        <Card>
          <Text color="secondary">{t('workflows.copy.nothing')}</Text>
        </Card>
      )}
      {skipped.length > 0 && (
        <>
          <SectionHeader title={t('workflows.copy.skipped')} count={skipped.length} />
          <AssetRows
            icon={BanIcon}
            assets={byConcern}
            remarkOn={({ reason }) => t(`workflows.copy.reason.${reason}`, '')}
          />
        </>
      )}
    </>
  );
}

interface RowsProps<Target> {
  icon: IconGlyph;
  assets: Target[];
  remarkOn: (asset: Target) => string | null;
}

function AssetRows<Target extends CopyResult['copies' | 'skipped'][number]>({
  icon,
  assets,
  remarkOn,
}: RowsProps<Target>) {
  const { t } = useTranslation();
  const unlisted = assets.length - MOST_LISTED;
  return (
    <RowsCard>
      {assets.slice(0, MOST_LISTED).map(asset => (
        <MenuRow
          key={asset.assetId}
          icon={icon}
          label={asset.assetName}
          detail={joinFacts(asset.siteName, remarkOn(asset))}
        />
      ))}
      {unlisted > 0 && <MenuRow label={t('workflows.copy.more', { count: unlisted })} />}
    </RowsCard>
  );
}
