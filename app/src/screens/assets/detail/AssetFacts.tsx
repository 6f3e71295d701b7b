import type { Asset } from '@domain/api/assets';
import { useTranslation } from 'react-i18next';
import { Fact, FactGrid, SectionHeader } from '../../../components/ui';

interface Props {
  asset: Asset;
}

const FIELDS = ['location', 'category', 'tag', 'make', 'model', 'serialNumber'] as const;

export function AssetFacts({ asset }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('common.details')} />
      <FactGrid>
        <Fact label={t('assets.form.site')}>{asset.siteName}</Fact>
        {FIELDS.map(field => (
          <Fact key={field} label={t(`assets.form.${field}`)}>
            {asset[field]}
          </Fact>
        ))}
        <Fact label={t('assets.form.team')}>{asset.teamName}</Fact>
        <Fact wide label={t('assets.form.notes')}>
          {asset.notes}
        </Fact>
      </FactGrid>
    </>
  );
}
