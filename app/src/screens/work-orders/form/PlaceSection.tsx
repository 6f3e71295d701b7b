import type { Asset } from '@domain/api/assets';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MapPinIcon, WrenchIcon } from '../../../components/icons';
import { assetOptions, siteOptions } from '../../../components/pickers';
import { DateTimeField, FormSection, knownOption, PickerField } from '../../../components/ui';

interface Props {
  order?: WorkOrderDetail;
  /** The one that the form started with, or that was last chosen. */
  asset?: Asset;
  onAssetChosen: (asset: Asset) => void;
}

type Place = Record<'assetId' | 'siteId' | 'dueAt', string | null>;

/** The site follows the asset, and the due time is in the site's zone. */
export function PlaceSection({ order, asset, onAssetChosen }: Props) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Place>();
  const assetId = useWatch({ control, name: 'assetId' });
  const [timeZone, setTimeZone] = useState((order ?? asset)?.timeZone);

  function followAsset(chosen: Asset) {
    setTimeZone(chosen.timeZone);
    setValue('siteId', chosen.siteId);
    onAssetChosen(chosen);
  }

  return (
    <FormSection title={t('workOrders.form.whereAndWhen')}>
      <PickerField
        control={control}
        name="assetId"
        label={t('workOrders.fields.asset')}
        icon={WrenchIcon}
        placeholder={t('workOrders.form.noAsset')}
        options={assetOptions}
        known={[knownOption(order?.assetId, order?.assetName), knownOption(asset?.id, asset?.name)]}
        onChosen={([chosen]) => chosen && followAsset(chosen.asset)}
      />
      <PickerField
        control={control}
        name="siteId"
        label={t('workOrders.fields.site')}
        icon={MapPinIcon}
        placeholder={t('workOrders.form.noSite')}
        options={siteOptions}
        known={[
          knownOption(order?.siteId, order?.siteName),
          knownOption(asset?.siteId, asset?.siteName),
        ]}
        hint={assetId ? t('workOrders.form.siteFollows') : undefined}
        disabled={!!assetId}
        onChosen={([chosen]) => setTimeZone(chosen?.site.timeZone)}
      />
      <DateTimeField
        control={control}
        name="dueAt"
        label={t('workOrders.fields.dueAt')}
        placeholder={t('workOrders.noDue')}
        timeZone={timeZone}
      />
    </FormSection>
  );
}
