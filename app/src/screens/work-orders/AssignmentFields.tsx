import type { WorkOrder } from '@domain/api/work-orders';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UserRoundIcon, UsersRoundIcon } from '../../components/icons';
import { memberOptions, teamOptions } from '../../components/pickers';
import { knownOption, type Option, PickerField } from '../../components/ui';

interface Props {
  /** The order being changed, for the names of its team and assignee. */
  order?: WorkOrder;
  /** A team that the form filled in by itself. */
  suggestedTeam?: Option;
  canChangeTeam: boolean;
}

/** The team and one of its members, in whichever form is around it. */
export function AssignmentFields({ order, suggestedTeam, canChangeTeam }: Props) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Pick<WorkOrder, 'teamId' | 'assigneeId'>>();
  const teamId = useWatch({ control, name: 'teamId' });

  return (
    <>
      <PickerField
        control={control}
        name="teamId"
        label={t('workOrders.fields.team')}
        icon={UsersRoundIcon}
        placeholder={t('workOrders.noTeam')}
        options={teamOptions}
        known={[knownOption(order?.teamId, order?.teamName), suggestedTeam]}
        hint={canChangeTeam ? undefined : t('workOrders.form.managersOnly')}
        disabled={!canChangeTeam}
        onChosen={([team]) =>
          team?.value !== teamId && setValue('assigneeId', null, { shouldDirty: true })
        }
      />
      <PickerField
        control={control}
        name="assigneeId"
        label={t('workOrders.fields.assignee')}
        icon={UserRoundIcon}
        placeholder={t('workOrders.unassigned')}
        hint={teamId ? undefined : t('workOrders.form.teamFirst')}
        options={memberOptions({ teamId })}
        known={[knownOption(order?.assigneeId, order?.assigneeName)]}
        disabled={!teamId}
      />
    </>
  );
}
