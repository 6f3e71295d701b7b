import { skipToken } from '@reduxjs/toolkit/query/react';
import { type Asset, newAssetSchema, unknownAssetDetails } from '@domain/api/assets';
import { useTranslation } from 'react-i18next';
import { useAsset, useCreateAsset, useEditAsset } from '../../../api/assets';
import { useSites } from '../../../api/sites';
import { MapPinIcon, UsersRoundIcon } from '../../../components/icons';
import { siteOptions, teamOptions } from '../../../components/pickers';
import { ArchiveButton } from '../../../components/records';
import {
  FormScreen,
  FormSection,
  knownOption,
  PickerField,
  TextField,
  Unloaded,
} from '../../../components/ui';
import { useOnly } from '../../../hooks/useOnly';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSuggested } from '../../../hooks/useSuggested';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CategoryField } from './CategoryField';
import { IdentitySection } from './IdentitySection';

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const asset = useAsset(id ?? skipToken);
  if (id && !asset.data) {
    return <Unloaded title={t('assets.detail.edit')} query={asset} />;
  }
  return <AssetForm asset={asset.data} />;
}

const blank = { ...unknownAssetDetails, siteId: '', name: '' };

function AssetForm({ asset }: { asset?: Asset }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [create] = useCreateAsset();
  const [edit] = useEditAsset();
  const { form, control, save } = useRecordForm({
    schema: newAssetSchema,
    record: asset,
    blank,
    create,
    edit,
  });

  const onlySite = useOnly(useSites, !asset);
  useSuggested(form, 'siteId', !asset && (onlySite?.id ?? ''));

  return (
    <FormScreen
      title={t(asset ? 'assets.detail.edit' : 'assets.form.newTitle')}
      subtitle={asset?.name}
      creating={!asset}
      form={form}
      onSubmit={save}
      onSaved={asset ? undefined : ({ id }) => navigation.replace('AssetDetail', { id })}
    >
      <FormSection>
        <TextField required control={control} name="name" label={t('assets.form.name')} />
        <PickerField
          required
          control={control}
          name="siteId"
          label={t('assets.form.site')}
          icon={MapPinIcon}
          options={siteOptions}
          known={[
            knownOption(asset?.siteId, asset?.siteName),
            knownOption(onlySite?.id, onlySite?.name),
          ]}
        />
        <TextField
          control={control}
          name="location"
          label={t('assets.form.location')}
          hint={t('assets.form.locationHint')}
        />
        <CategoryField control={control} />
        <PickerField
          control={control}
          name="teamId"
          label={t('assets.form.team')}
          hint={t('assets.form.teamHint')}
          icon={UsersRoundIcon}
          options={teamOptions}
          known={asset?.teamId ? [{ value: asset.teamId, label: asset.teamName ?? '' }] : []}
        />
      </FormSection>
      <IdentitySection control={control} />
      {asset && (
        <ArchiveButton
          label={t('assets.form.archive')}
          question={t('archive.question', { name: asset.name })}
          consequence={t('assets.form.archiveConsequence')}
          archive={() => edit({ id: asset.id, archived: true })}
        />
      )}
    </FormScreen>
  );
}
