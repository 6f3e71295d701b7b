import { useTranslation } from 'react-i18next';
import { nothingArchived } from '../../../components/records';
import { ListScreen } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRuleList } from './useRuleList';

export function ArchivedRulesScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <ListScreen
      {...useRuleList(true)}
      title={t('workflows.archived')}
      onBack={goBack}
      empty={nothingArchived()}
    />
  );
}
