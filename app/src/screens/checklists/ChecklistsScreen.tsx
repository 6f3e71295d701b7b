import { useTranslation } from 'react-i18next';
import { ArchiveIcon, ListChecksIcon } from '../../components/icons';
import { IconButton, ListScreen } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useChecklistList } from './useChecklistList';

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  return (
    <ListScreen
      {...useChecklistList()}
      title={t('checklists.title')}
      actions={
        <IconButton
          icon={ArchiveIcon}
          label={t('checklists.archived')}
          onPress={() => navigate('ArchivedChecklists')}
        />
      }
      empty={{
        icon: ListChecksIcon,
        title: t('checklists.emptyTitle'),
        message: t('checklists.emptyMessage'),
      }}
      add={{ label: t('checklists.add'), onPress: () => navigate('ChecklistForm') }}
    />
  );
}
