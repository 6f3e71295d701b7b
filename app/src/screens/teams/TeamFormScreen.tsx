import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../api/teams';
import { Unloaded } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { TeamForm } from './components/TeamForm';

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
