import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../../api/ApiError';
import { DetailHeader, ErrorState, Screen, ScrollBody } from '../../../components/ui';
import { useOfflineAssets } from '../../../hooks/useOfflineAssets';
import { joinFacts } from '../../../utils';
import { AssetProblems } from './AssetProblems';
import { ReportFooter } from './ReportFooter';

interface Props {
  id: string;
  error: ApiError;
  onRetry: () => void;
}

/** An asset that can't be read just now. A problem report needs only its id, which a label gives. */
export function UnsavedAsset({ id, error, onRetry }: Props) {
  const { t } = useTranslation();
  const entry = useOfflineAssets()?.items.find(asset => asset.id === id);
  const name = entry?.name ?? t('assets.one');
  return (
    <Screen>
      <DetailHeader title={name} subtitle={joinFacts(entry?.siteName, entry?.location)} />
      <ScrollBody>
        <AssetProblems assetId={id} />
        <ErrorState error={error} onRetry={onRetry} />
      </ScrollBody>
      <ReportFooter assetId={id} assetName={name} note={t('problems.stillPossible')} />
    </Screen>
  );
}
