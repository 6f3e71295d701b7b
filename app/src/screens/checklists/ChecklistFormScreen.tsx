import { skipToken } from '@reduxjs/toolkit/query/react';
import { type Checklist, newChecklistSchema } from '@domain/api/checklists';
import { useTranslation } from 'react-i18next';
import { useChecklist, useCreateChecklist, useEditChecklist } from '../../api/checklists';
import { ArchiveButton, ArchivedCard } from '../../components/records';
import { FormScreen, FormSection, TextField, Unloaded } from '../../components/ui';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';
import { StepsField } from './components/StepsField';

export function ChecklistFormScreen({ route }: ScreenProps<'ChecklistForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useChecklist(id ?? skipToken);
  return id && !query.data ? (
    <Unloaded title={t('checklists.form.editTitle')} query={query} />
  ) : (
    <ChecklistForm checklist={query.data} />
  );
}

function ChecklistForm({ checklist }: { checklist?: Checklist }) {
  const { t } = useTranslation();
  const [create] = useCreateChecklist();
  const [edit] = useEditChecklist();
  const { form, control, save } = useRecordForm({
    schema: newChecklistSchema,
    record: checklist,
    blank: { name: '', steps: [] },
    create,
    edit,
  });

  return (
    <FormScreen
      title={t(checklist ? 'checklists.form.editTitle' : 'checklists.add')}
      creating={!checklist}
      form={form}
      onSubmit={save}
    >
      {checklist && (
        <ArchivedCard
          archivedAt={checklist.archivedAt}
          restore={() => edit({ id: checklist.id, archived: false })}
        />
      )}
      <FormSection>
        <TextField
          required
          control={control}
          name="name"
          label={t('checklists.form.name')}
          placeholder={t('checklists.form.namePlaceholder')}
        />
      </FormSection>
      <FormSection title={t('checklists.form.steps')}>
        <StepsField control={control} hint={checklist && t('checklists.form.editHint')} />
      </FormSection>
      {checklist && !checklist.archivedAt && (
        <ArchiveButton
          label={t('checklists.form.archive')}
          question={t('archive.question', { name: checklist.name })}
          consequence={t('checklists.form.archiveConsequence')}
          archive={() => edit({ id: checklist.id, archived: true })}
        />
      )}
    </FormScreen>
  );
}
