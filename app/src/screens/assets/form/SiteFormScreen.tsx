import { skipToken } from '@reduxjs/toolkit/query/react';
import { newSiteSchema, type Site } from '@domain/api/sites';
import { useTranslation } from 'react-i18next';
import { useCreateSite, useEditSite, useSite } from '../../../api/sites';
import { pickedTimeZone, TimeZoneField } from '../../../components/pickers';
import { ArchiveButton, ArchivedCard } from '../../../components/records';
import { FormScreen, FormSection, TextField, Unloaded } from '../../../components/ui';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useTimeZone } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/routes';

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const site = useSite(id ?? skipToken);
  return id && !site.data ? (
    <Unloaded title={t('sites.editTitle')} query={site} />
  ) : (
    <SiteForm site={site.data} />
  );
}

const schema = newSiteSchema.extend({ timeZone: pickedTimeZone });

function SiteForm({ site }: { site?: Site }) {
  const { t } = useTranslation();
  const usualZone = useTimeZone();
  const timeZone = site?.timeZone ?? usualZone;
  const [create] = useCreateSite();
  const [edit] = useEditSite();
  const { form, control, save } = useRecordForm({
    schema,
    record: site,
    blank: { name: '', timeZone },
    create,
    edit,
  });

  return (
    <FormScreen
      title={t(site ? 'sites.editTitle' : 'sites.newTitle')}
      subtitle={site?.name}
      creating={!site}
      form={form}
      onSubmit={save}
    >
      {site && (
        <ArchivedCard
          archivedAt={site.archivedAt}
          restore={() => edit({ id: site.id, archived: false })}
        />
      )}
      <FormSection>
        <TextField
          required
          control={control}
          name="name"
          label={t('sites.name')}
          autoCapitalize="words"
        />
        <TimeZoneField
          control={control}
          name="timeZone"
          label={t('sites.timeZone')}
          hint={t('sites.timeZoneHint')}
        />
      </FormSection>
      {site && !site.archivedAt && (
        <ArchiveButton
          label={t('sites.archive')}
          question={t('archive.question', { name: site.name })}
          consequence={t('sites.archiveConsequence', { count: site.assetCount })}
          archive={() => edit({ id: site.id, archived: true })}
        />
      )}
    </FormScreen>
  );
}
