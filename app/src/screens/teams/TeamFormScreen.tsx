import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { newTeamSchema, trades, type Team } from '@domain/api/teams';
import { useCreateTeam, useEditTeam, useTeam } from '../../api/teams';
import { ArchiveButton } from '../../components/records';
import { ChoiceField, FormScreen, FormSection, TextField, Unloaded } from '../../components/ui';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { tradeIcon } from './tradeIcon';

export function TeamFormScreen({ route }: ScreenProps<'TeamForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useTeam(id ?? skipToken);
  return id && !query.data ? (
    <Unloaded title={t('teams.form.editTitle')} query={query} />
  ) : (
    <TeamForm team={query.data} />
  );
}

function TeamForm({ team }: { team?: Team }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [create] = useCreateTeam();
  const [edit] = useEditTeam();
  const { form, save } = useRecordForm({
    schema: newTeamSchema,
    record: team,
    blank: { name: '', description: '', trade: 'general' },
    create,
    edit,
  });

  return (
    <FormScreen
      title={t(team ? 'teams.form.editTitle' : 'teams.form.newTitle')}
      creating={!team}
      form={form}
      submitLabel={t(team ? 'common.save' : 'teams.create')}
      onSubmit={save}
      onSaved={team ? undefined : ({ id }) => navigation.replace('TeamDetail', { id })}
    >
      <FormSection>
        <TextField
          required
          control={form.control}
          name="name"
          label={t('teams.form.name')}
          autoCapitalize="words"
        />
        <TextField
          multiline
          control={form.control}
          name="description"
          label={t('teams.form.description')}
          placeholder={t('teams.form.descriptionPlaceholder')}
        />
        <ChoiceField
          control={form.control}
          name="trade"
          label={t('teams.form.trade')}
          options={trades.map(trade => ({
            value: trade,
            label: t(`teams.trades.${trade}`),
            icon: tradeIcon(trade),
          }))}
        />
      </FormSection>
      {team && !team.archivedAt && (
        <ArchiveButton
          label={t('teams.form.archive')}
          question={t('archive.question', { name: team.name })}
          consequence={t('teams.form.archiveConsequence')}
          archive={() => edit({ id: team.id, archived: true })}
        />
      )}
    </FormScreen>
  );
}
