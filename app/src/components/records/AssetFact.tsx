import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Fact } from '../ui';
import { RecordLink } from './RecordLink';

interface Props {
  of: { assetId: string | null; assetName: string | null };
}

export function AssetFact({ of: { assetId, assetName } }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Fact label={t('workOrders.fields.asset')}>
      {assetId && (
        <RecordLink
          label={assetName}
          onPress={() => navigation.push('AssetDetail', { id: assetId })}
        />
      )}
    </Fact>
  );
}
