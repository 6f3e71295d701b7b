import { useTranslation } from 'react-i18next';
import { assetOptions } from '../../../components/pickers';
import { PickerSheet } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  visible: boolean;
  onClose: () => void;
}

/** Starts a problem report for someone who has no list of assets to begin from. */
export function ProblemAssetSheet(sheet: Props) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <PickerSheet
      {...sheet}
      title={t('problems.whichAsset')}
      options={{ ...assetOptions, emptyMessage: t('problems.noAssets') }}
      chosen={[]}
      onChoose={([asset]) =>
        asset && navigate('ReportProblem', { assetId: asset.value, assetName: asset.label })
      }
    />
  );
}
