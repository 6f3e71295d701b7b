import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { assetOption, assetOptions } from '../../../components/pickers';
import { localSearch, PickerSheet } from '../../../components/ui';
import { useOfflineAssets } from '../../../hooks/useOfflineAssets';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  visible: boolean;
  onClose: () => void;
}

function useAssetSearch(text: string) {
  const saved = useOfflineAssets()?.items;
  const savedOptions = useMemo(() => localSearch(saved?.map(assetOption) ?? []), [saved]);
  const onPhone = savedOptions.useSearch(text);
  const onServer = assetOptions.useSearch(text);
  return saved ? onPhone : onServer;
}

/** Starts a problem report for someone who has no list of assets to begin from. */
export function ProblemAssetSheet(sheet: Props) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const saved = useOfflineAssets();
  const isPartial = saved && saved.items.length < saved.total;
  return (
    <PickerSheet
      {...sheet}
      title={t('problems.whichAsset')}
      subtitle={
        isPartial
          ? t('problems.someSaved', { saved: saved.items.length, total: saved.total })
          : undefined
      }
      options={{ useSearch: useAssetSearch, emptyMessage: t('problems.noAssets') }}
      chosen={[]}
      onChoose={([asset]) =>
        asset && navigate('ReportProblem', { assetId: asset.value, assetName: asset.label })
      }
    />
  );
}
