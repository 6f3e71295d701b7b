import type { Rule } from '@domain/api/rules';
import { useTranslation } from 'react-i18next';
import { useRules } from '../../../api/rules';
import { CardBones, useSearchedList } from '../../../components/ui';
import { RuleCard } from './RuleCard';

export function useRuleList(scope: { archived?: boolean } = {}) {
  const { t } = useTranslation();
  const searched = useSearchedList(useRules, t('workflows.search'), scope);
  const hasNamesake = (rule: Rule) =>
    searched.list.items.some(
      other => other.assetName === rule.assetName && other.siteId !== rule.siteId,
    );
  return {
    ...searched,
    bones: <CardBones height={120} />,
    keyOf: (rule: Rule) => rule.id,
    renderItem: (rule: Rule) => (
      // The list reuses its rows, and a switch would slide from the state of another rule.
      <RuleCard key={rule.id} rule={rule} archived={scope.archived} namesSite={hasNamesake(rule)} />
    ),
  };
}
