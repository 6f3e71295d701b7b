import type { Rule } from '@domain/api/rules';
import { useTranslation } from 'react-i18next';
import { useRules } from '../../../api/rules';
import { ArchiveIcon, CircleAlertIcon, PlusIcon, WorkflowIcon } from '../../../components/icons';
import {
  Card,
  CardBones,
  Counts,
  IconButton,
  ListScreen,
  MenuRow,
  useListControls,
} from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RuleCard } from './RuleCard';

const MOST_WITHOUT_SEARCH = 8;

function useRuleList(archived?: boolean) {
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

export function WorkflowsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const rules = useRuleList();
  const { total = 0, enabled = 0, uncoveredSensors = 0 } = rules.list.data?.summary ?? {};
  const add = { label: t('workflows.add'), onPress: () => navigate('RuleForm') };

  return (
    <ListScreen
      {...rules}
      title={t('workflows.title')}
      actions={
        <IconButton
          icon={ArchiveIcon}
          label={t('workflows.archived')}
          onPress={() => navigate('ArchivedRules')}
        />
      }
      toolbar={
        uncoveredSensors > 0 &&
        !rules.controls.q && (
          <Card rows>
            <MenuRow
              opens
              icon={CircleAlertIcon}
              label={t('workflows.uncovered', { count: uncoveredSensors })}
              onPress={() => navigate('SensorList', { which: 'uncovered' })}
            />
          </Card>
        )
      }
      summary={
        total > 0 && (
          <Counts
            phrases={[
              t('workflows.count', { count: total }),
              t('workflows.switchedOn', { count: enabled }),
            ]}
          />
        )
      }
      empty={{
        icon: WorkflowIcon,
        title: t('workflows.emptyTitle'),
        message: t('workflows.emptyMessage'),
        action: { ...add, icon: PlusIcon },
      }}
      add={total > 0 && add}
    />
  );
}

export function ArchivedRulesScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const empty = {
    icon: ArchiveIcon,
    title: t('archive.emptyTitle'),
    message: t('archive.emptyMessage'),
  };
  return (
    <ListScreen
      {...useRuleList(true)}
      title={t('workflows.archived')}
      onBack={goBack}
      empty={empty}
    />
  );
}
