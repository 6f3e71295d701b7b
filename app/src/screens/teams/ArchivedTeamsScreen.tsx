import { useTranslation } from 'react-i18next';
import { ArchivedList } from '../../components/records';
import { useTeamList } from './useTeamList';

export function ArchivedTeamsScreen() {
  const { t } = useTranslation();
  return <ArchivedList {...useTeamList({ archived: true })} title={t('teams.archived')} />;
}
