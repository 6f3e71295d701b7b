import type { NewRule, Rule } from '@domain/api/rules';
import { assignModes, priorities } from '@domain/vocabulary';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../../api/teams';
import { UserRoundIcon, UsersRoundIcon } from '../../../components/icons';
import { ChecklistField, memberOptions, teamOptions } from '../../../components/pickers';
import {
  ChoiceField,
  enumOptions,
  FormSection,
  NumberField,
  PickerField,
  TextField,
} from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { joinFacts } from '../../../utils';

interface Props {
  form: UseFormReturn<NewRule>;
  rule?: Rule;
}

export function OrderSection({ form: { control, setValue }, rule }: Props) {
  const { t } = useTranslation();
  const [priority, teamId, assignMode, cooldown] = useWatch({
    control,
    name: ['priority', 'teamId', 'assignMode', 'cooldownMinutes'],
  });
  const isSavedTeam = teamId === rule?.teamId;
  const { data: team } = useTeam(teamId, { skip: !teamId || isSavedTeam });
  const teamName = isSavedTeam ? rule.teamName : team?.name;
  const minutes = { control, whole: true, suffix: t('workflows.form.minutes') };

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
      <ChoiceField
        control={control}
        name="priority"
        label={t('workflows.form.priority')}
        options={enumOptions('priority', priorities)}
      />
      <ChecklistField control={control} name="checklistId" record={rule} />
      <PickerField
        required
        control={control}
        name="teamId"
        label={t('workflows.form.team')}
        icon={UsersRoundIcon}
        options={teamOptions}
        known={teamName ? [{ value: teamId, label: teamName }] : []}
        onChosen={([chosen]) => chosen?.value !== teamId && setValue('fixedMemberId', null)}
      />
      <ChoiceField
        control={control}
        name="assignMode"
        label={t('workflows.form.assignMode')}
        options={enumOptions('assignMode', assignModes)}
      />
      {assignMode === 'fixed' && (
        <PickerField
          required
          control={control}
          name="fixedMemberId"
          label={t('workflows.form.member')}
          icon={UserRoundIcon}
          disabled={!teamId}
          options={memberOptions({ teamId })}
          known={
            rule?.fixedMemberId
              ? [{ value: rule.fixedMemberId, label: rule.fixedMemberName ?? '' }]
              : []
          }
        />
      )}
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
