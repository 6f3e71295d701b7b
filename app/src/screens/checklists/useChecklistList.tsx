import type { Checklist } from '@domain/api/checklists';
import { useTranslation } from 'react-i18next';
import { useChecklists } from '../../api/checklists';
import { CardBones, useSearchedList } from '../../components/ui';
import { ChecklistCard } from './components/ChecklistCard';

export function useChecklistList(scope: { archived?: boolean } = {}) {
  const { t } = useTranslation();
  return {
    ...useSearchedList(useChecklists, t('checklists.search'), scope),
    bones: <CardBones height={116} />,
    keyOf: (checklist: Checklist) => checklist.id,
    renderItem: (checklist: Checklist) => <ChecklistCard checklist={checklist} />,
  };
}
