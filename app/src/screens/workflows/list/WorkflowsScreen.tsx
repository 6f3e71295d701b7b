import { useTranslation } from 'react-i18next';
import { ArchiveIcon, CircleAlertIcon, WorkflowIcon } from '../../../components/icons';
import { Card, Counts, IconButton, ListScreen, MenuRow } from '../../../components/ui';
import { useAppNavigation, useOpenTab } from '../../../navigation/useAppNavigation';
import { useRuleList } from './useRuleList';

export function WorkflowsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();
  const rules = useRuleList();
  const { total = 0, enabled = 0, uncoveredSensors = 0 } = rules.list.data?.summary ?? {};
  const add = { label: t('workflows.add'), onPress: () => navigate('RuleForm') };
  // Where there is no rule, every sensor is uncovered.
  const withoutSensors = total + uncoveredSensors === 0 &&
    !rules.controls.q && {
      message: t('workflows.noSensors'),
      action: { label: t('workflows.openAssets'), onPress: () => openTab('Assets') },
    };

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
        ...withoutSensors,
      }}
      add={!withoutSensors && add}
    />
  );
}
