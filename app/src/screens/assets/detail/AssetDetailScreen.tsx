import { useTranslation } from 'react-i18next';
import { isFinal } from '../../../api/ApiError';
import { useAsset, useEditAsset } from '../../../api/assets';
import { PencilIcon, QrCodeIcon } from '../../../components/icons';
import { ArchivedCard } from '../../../components/records';
import { SensorBones } from '../../../components/sensors';
import {
  DetailHeader,
  IconButton,
  OfflineBanner,
  Screen,
  ScrollBody,
  Unloaded,
} from '../../../components/ui';
import { useRefreshWith } from '../../../hooks/useRefreshWith';
import { useCan } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinFacts } from '../../../utils';
import { AssetFacts } from './AssetFacts';
import { AssetOrders } from './AssetOrders';
import { AssetProblems } from './AssetProblems';
import { AssetSchedules } from './AssetSchedules';
import { AssetSensors } from './AssetSensors';
import { ReportFooter } from './ReportFooter';
import { UnsavedAsset } from './UnsavedAsset';

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const navigation = useAppNavigation();
  const canManage = useCan('manageAssets');
  const canPlan = useCan('manageSchedules');
  const canPrint = useCan('printLabels');
  const { data: asset, ...query } = useAsset(id);
  const refresh = useRefreshWith(query.refresh, ['sensors', 'workOrders']);
  const [edit] = useEditAsset();
  if (query.error && !isFinal(query.error)) {
    return <UnsavedAsset id={id} error={query.error} onRetry={query.refresh} />;
  }
  if (!asset) {
    return (
      <Unloaded title={t('assets.one')} query={query}>
        <SensorBones />
      </Unloaded>
    );
  }

  const canEdit = canManage && !asset.archivedAt;
  const openForm = () => navigation.navigate('AssetForm', { id });
  const printLabel = () => navigation.navigate('Labels', { assetId: id });
  const restore = () => edit({ id, archived: false });
  return (
    <Screen>
      <DetailHeader
        title={asset.name}
        subtitle={joinFacts(asset.siteName, asset.location)}
        actions={
          <>
            {canPrint && !asset.archivedAt && (
              <IconButton icon={QrCodeIcon} label={t('labels.printOne')} onPress={printLabel} />
            )}
            {canEdit && (
              <IconButton icon={PencilIcon} label={t('assets.detail.edit')} onPress={openForm} />
            )}
          </>
        }
      />
      <OfflineBanner savedAt={query.savedAt} />
      <ScrollBody onRefresh={refresh}>
        <ArchivedCard archivedAt={asset.archivedAt} restore={canManage && restore} />
        <AssetProblems assetId={id} />
        <AssetSensors asset={asset} canAdd={canEdit} />
        <AssetOrders asset={asset} />
        {canPlan && !asset.archivedAt && <AssetSchedules asset={asset} />}
        <AssetFacts asset={asset} />
      </ScrollBody>
      {!asset.archivedAt && <ReportFooter assetId={id} assetName={asset.name} />}
    </Screen>
  );
}
