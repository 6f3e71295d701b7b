import type { NewRule, Rule } from '@domain/api/rules';
import { FormProvider, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AssignPolicyFields,
  ChecklistField,
  PriorityField,
  useTeamName,
} from '../../../components/pickers';
import { FormSection, NumberField, TextField } from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { joinFacts } from '../../../utils';

interface Props {
  form: UseFormReturn<NewRule>;
  rule?: Rule;
}

export function OrderSection({ form, rule }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const [priority, teamId, cooldown] = useWatch({
    control,
    name: ['priority', 'teamId', 'cooldownMinutes'],
  });
  const teamName = useTeamName(teamId, rule);
  const minutes = { control, whole: true, suffix: t('common.minutes') };

  return (
    <FormSection
      title={t('workflows.form.order')}
      fold={rule ? 'closed' : 'open'}
      summary={joinFacts(
        enumLabel('priority', priority),
        teamName,
        cooldown > 0 && t('workflows.form.cooldownSummary', { count: cooldown }),
      )}
    >
      <TextField
        required
        control={control}
        name="titleTemplate"
        label={t('workflows.form.titleTemplate')}
        hint={t('workflows.form.titleHint')}
      />
      <PriorityField control={control} name="priority" />
      <ChecklistField control={control} name="checklistId" record={rule} />
      <FormProvider {...form}>
        <AssignPolicyFields record={rule} />
      </FormProvider>
      <NumberField
        required
        {...minutes}
        name="cooldownMinutes"
        label={t('workflows.form.cooldown')}
        hint={t('workflows.form.cooldownHint')}
      />
      {priority === 'urgent' && (
        <NumberField
          {...minutes}
          name="escalateAfterMinutes"
          label={t('workflows.form.escalation')}
          hint={t('workflows.form.escalationHint')}
        />
      )}
    </FormSection>
  );
}
