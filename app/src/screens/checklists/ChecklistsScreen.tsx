import { useTranslation } from 'react-i18next';
import { useChecklists } from '../../api/checklists';
import { ListChecksIcon } from '../../components/icons';
import { CardBones, ListScreen, useListControls } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ChecklistCard } from './components/ChecklistCard';

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const controls = useListControls<'archived'>();
  const list = useChecklists({ q: controls.q, archived: controls.values('archived').length > 0 });

  return (
    <ListScreen
      title={t('checklists.title')}
      controls={controls}
      searchPlaceholder={t('checklists.search')}
      filters={[{ key: 'archived', label: t('archive.filter') }]}
      list={list}
      keyOf={checklist => checklist.id}
      renderItem={checklist => <ChecklistCard checklist={checklist} />}
      bones={<CardBones height={116} />}
      empty={{
        icon: ListChecksIcon,
        title: t('checklists.emptyTitle'),
        message: t('checklists.emptyMessage'),
      }}
      add={{ label: t('checklists.add'), onPress: () => navigation.navigate('ChecklistForm') }}
    />
  );
}
