import { useTranslation } from 'react-i18next';
import { ArchivedList } from '../../../components/records';
import { useRuleList } from './useRuleList';

export function ArchivedRulesScreen() {
  const { t } = useTranslation();
  return <ArchivedList {...useRuleList({ archived: true })} title={t('workflows.archived')} />;
}
