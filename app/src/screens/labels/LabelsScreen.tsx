import { skipToken } from '@reduxjs/toolkit/query/react';
import { type LabelStock, labelsPerSheet, labelStockNames } from '@domain/api/labels';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsset, useAssetsBySite } from '../../api/assets';
import { MapPinIcon, ShareIcon } from '../../components/icons';
import { siteOptions } from '../../components/pickers';
import {
  Button,
  CardBones,
  DetailHeader,
  ErrorState,
  FooterBar,
  FormSection,
  InputBox,
  OfflineBanner,
  PickerField,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../components/ui';
import { useShareFile } from '../../hooks/useShareFile';
import type { ScreenProps } from '../../navigation/routes';
import { SheetSummary } from './components/SheetSummary';

interface Choices {
  siteId: string | null;
  stock: LabelStock;
}

function usualStock(): LabelStock {
  const usesLetter = /-(US|CA|MX)\b/.test(Intl.DateTimeFormat().resolvedOptions().locale);
  return usesLetter ? 'letter_10' : 'a4_21';
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const { t } = useTranslation();
  const { assetId, q } = route.params;
  const { control } = useForm<Choices>({ defaultValues: { siteId: null, stock: usualStock() } });
  const [siteId, stock] = useWatch({ control, name: ['siteId', 'stock'] });
  const [typedStart, setTypedStart] = useState('1');
  const [share, { isSharing }] = useShareFile();

  const one = useAsset(assetId ?? skipToken);
  const many = useAssetsBySite(assetId ? skipToken : { q, limit: 1 });
  const { data: loaded, error, refresh } = assetId ? one : many;
  const sites = many.data?.summary?.sites.filter(site => !siteId || site.id === siteId) ?? [];
  const count = assetId ? 1 : sumBy(sites, site => site.assetCount);

  const startAt = Number(typedStart);
  const last = labelsPerSheet(stock);
  const isOnSheet = Number.isInteger(startAt) && startAt >= 1 && startAt <= last;

  const shareLabels = () =>
    share({
      path: '/labels.pdf',
      query: { assetId, q, siteId, stock, startAt },
      title: t('labels.fileTitle', { name: (siteId ? sites[0] : one.data)?.name ?? '' }),
      format: 'pdf',
    });

  return (
    <Screen>
      <DetailHeader
        title={t(assetId ? 'labels.printOne' : 'labels.title')}
        subtitle={q ? t('labels.matching', { q }) : one.data?.name}
      />
      <OfflineBanner />
      <ScrollBody>
        {loaded && <SheetSummary stock={stock} count={count} used={isOnSheet ? startAt - 1 : 0} />}
        {error && <ErrorState compact error={error} onRetry={refresh} />}
        {!loaded && !error && (
          <Skeleton count={1}>
            <CardBones height={160} />
          </Skeleton>
        )}
        <FormSection>
          {!assetId && (
            <PickerField
              control={control}
              name="siteId"
              label={t('labels.site')}
              placeholder={t('labels.allSites')}
              icon={MapPinIcon}
              options={siteOptions}
            />
          )}
          <PickerField
            required
            control={control}
            name="stock"
            label={t('labels.stock')}
            hint={t('labels.stockHint', { like: t(`labels.stocks.${stock}.like`) })}
            options={labelStockNames.map(value => ({
              value,
              label: t(`labels.stocks.${value}.name`),
              detail: t(`labels.stocks.${value}.size`),
            }))}
          />
          <InputBox
            label={t('labels.startAt')}
            hint={t('labels.startHint')}
            error={isOnSheet ? undefined : t('labels.startRange', { last })}
            keyboardType="number-pad"
            value={typedStart}
            onChangeText={setTypedStart}
          />
        </FormSection>
      </ScrollBody>
      <FooterBar>
        <Button
          grow={1}
          icon={ShareIcon}
          label={t('exporting.pdf')}
          loading={isSharing}
          disabled={!isOnSheet || count === 0}
          onPress={shareLabels}
        />
      </FooterBar>
    </Screen>
  );
}
