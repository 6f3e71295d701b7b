import { skipToken } from '@reduxjs/toolkit/query/react';
import type { NewRule, Rule } from '@domain/api/rules';
import { assignModes } from '@domain/vocabulary';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../api/teams';
import { UserRoundIcon, UsersRoundIcon } from '../icons';
import { ChoiceField, enumOptions, knownOption, PickerField } from '../ui';
import { memberOptions, teamOptions } from './recordOptions';

interface Props {
  /** The rule or schedule being edited. */
  record?: Pick<Rule, 'teamId' | 'teamName' | 'fixedMemberId' | 'fixedMemberName'>;
}

type Policy = Pick<NewRule, 'teamId' | 'assignMode' | 'fixedMemberId'>;

export function useTeamName(teamId: string, record: Props['record']): string | undefined {
  const isSavedTeam = teamId === record?.teamId;
  const { data: team } = useTeam(teamId && !isSavedTeam ? teamId : skipToken);
  return isSavedTeam ? record.teamName : team?.name;
}

/** Who gets the orders that a rule or schedule opens. Takes its form from a `FormProvider`. */
export function AssignPolicyFields({ record }: Props) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Policy>();
  const [teamId, assignMode] = useWatch({ control, name: ['teamId', 'assignMode'] });
  const teamName = useTeamName(teamId, record);

  return (
    <>
      <PickerField
        required
        control={control}
        name="teamId"
        label={t('workflows.form.team')}
        icon={UsersRoundIcon}
        options={teamOptions}
        known={[knownOption(teamId, teamName)]}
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
          known={[knownOption(record?.fixedMemberId, record?.fixedMemberName)]}
        />
      )}
    </>
  );
}
