import { useTranslation } from 'react-i18next';
import { useAsset, useEditAsset } from '../../../api/assets';
import { PencilIcon, QrCodeIcon } from '../../../components/icons';
import { ArchivedCard } from '../../../components/records';
import {
  Button,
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
  if (!asset) {
    return <Unloaded title={t('assets.one')} query={query} />;
  }

  const canEdit = canManage && !asset.archivedAt;
  const openForm = () => navigation.navigate('AssetForm', { id });
  const restore = () => edit({ id, archived: false });
  return (
    <Screen>
      <DetailHeader
        title={asset.name}
        subtitle={joinFacts(asset.siteName, asset.location)}
        actions={
          canEdit && (
            <IconButton icon={PencilIcon} label={t('assets.detail.edit')} onPress={openForm} />
          )
        }
      />
      <OfflineBanner savedAt={query.savedAt} />
      <ScrollBody onRefresh={refresh}>
        <ArchivedCard archivedAt={asset.archivedAt} restore={canManage && restore} />
        <AssetProblems asset={asset} />
        <AssetSensors asset={asset} canAdd={canEdit} />
        <AssetOrders asset={asset} />
        {canPlan && !asset.archivedAt && <AssetSchedules asset={asset} />}
        <AssetFacts asset={asset} />
        {canPrint && !asset.archivedAt && (
          <Button
            size="small"
            variant="glass"
            icon={QrCodeIcon}
            label={t('labels.printOne')}
            onPress={() => navigation.navigate('Labels', { assetId: id })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
