import { can } from '@domain/permissions';
import { WorkflowIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { CopyRuleScreen } from './copy/CopyRuleScreen';
import { RuleFormScreen } from './form/RuleFormScreen';
import { ArchivedRulesScreen } from './list/ArchivedRulesScreen';
import { WorkflowsScreen } from './list/WorkflowsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Workflows: undefined;
  }
  interface ScreenParams {
    RuleForm: { id?: string; sensorId?: string } | undefined;
    CopyRule: { id: string };
    ArchivedRules: undefined;
  }
}

export const workflows: Feature = {
  tabs: {
    Workflows: {
      component: WorkflowsScreen,
      icon: WorkflowIcon,
      entry: role =>
        can(role, 'manageRules') ? { place: 'organisation', label: 'workflows.title' } : null,
    },
  },
  screens: {
    RuleForm: RuleFormScreen,
    CopyRule: CopyRuleScreen,
    ArchivedRules: ArchivedRulesScreen,
  },
};
