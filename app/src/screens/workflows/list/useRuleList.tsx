import type { Rule } from '@domain/api/rules';
import { useTranslation } from 'react-i18next';
import { useRules } from '../../../api/rules';
import { CardBones, useListControls } from '../../../components/ui';
import { MOST_WITHOUT_SEARCH } from '../../../config/limits';
import { RuleCard } from './RuleCard';

export function useRuleList(archived?: boolean) {
  const { t } = useTranslation();
  const controls = useListControls();
  const list = useRules({ q: controls.q, archived });
  const unsearched = useRules({ archived });
  const hasNamesake = (rule: Rule) =>
    list.items.some(other => other.assetName === rule.assetName && other.siteId !== rule.siteId);
  return {
    list,
    controls,
    searchPlaceholder:
      controls.text || unsearched.items.length > MOST_WITHOUT_SEARCH
        ? t('workflows.search')
        : undefined,
    bones: <CardBones height={120} />,
    keyOf: (rule: Rule) => rule.id,
    renderItem: (rule: Rule) => (
      // The list reuses its rows, and a switch would slide from the state of another rule.
      <RuleCard key={rule.id} rule={rule} archived={archived} namesSite={hasNamesake(rule)} />
    ),
  };
}
