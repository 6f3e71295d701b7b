import { useTranslation } from 'react-i18next';
import { ArchivedList } from '../../components/records';
import { useChecklistList } from './useChecklistList';

export function ArchivedChecklistsScreen() {
  const { t } = useTranslation();
  return (
    <ArchivedList {...useChecklistList({ archived: true })} title={t('checklists.archived')} />
  );
}
