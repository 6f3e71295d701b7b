import type { Asset } from '@domain/api/assets';
import { newWorkOrderSchema, type WorkOrderDetail } from '@domain/api/work-orders';
import type { Priority } from '@domain/vocabulary';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChecklistField, PriorityField } from '../../../components/pickers';
import {
  FormScreen,
  FormSection,
  knownOption,
  Notice,
  TextField,
  useZodForm,
} from '../../../components/ui';
import { useCan } from '../../../hooks/useSession';
import { useHasUnsentChanges } from '../../../hooks/useWorkOrders';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AssignmentFields } from '../AssignmentFields';
import { PlaceSection } from './PlaceSection';
import { useSaveOrder } from './useSaveOrder';

interface Props {
  order?: WorkOrderDetail;
  startingAsset?: Asset;
}

export function OrderForm({ order, startingAsset }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useCan('manageOrders');
  const { save, wasOvertaken } = useSaveOrder(order);
  const mustWait = useHasUnsentChanges(order);
  const warning = mustWait ? 'unsentFirst' : wasOvertaken && 'stale';
  const start = order ?? startingAsset;
  const [asset, setAsset] = useState(startingAsset);

  const form = useZodForm(newWorkOrderSchema, {
    title: order?.title ?? '',
    description: order?.description ?? '',
    priority: (order?.priority ?? 'medium') as Priority,
    assetId: order?.assetId ?? startingAsset?.id ?? null,
    siteId: start?.siteId ?? null,
    dueAt: order?.dueAt ? new Date(order.dueAt).toISOString() : null,
    teamId: start?.teamId ?? null,
    assigneeId: order?.assigneeId ?? null,
    checklistId: order?.checklistId ?? null,
  });
  const { control, setValue } = form;
  const begun = order?.steps.some(step => step.answer) ? 'checklistBegun' : undefined;
  const checklistLock = canManage ? begun : 'managersOnly';

  function suggestTeamOf(chosen: Asset) {
    const { teamId, assigneeId } = form.getValues();
    setAsset(chosen);
    if (!order && !assigneeId && [null, asset?.teamId].includes(teamId)) {
      setValue('teamId', chosen.teamId);
    }
  }

  return (
    <FormScreen
      creating={!order}
      title={t(order ? 'workOrders.form.editTitle' : 'workOrders.new')}
      subtitle={order && t('workOrders.number', { number: order.number })}
      form={form}
      submitLabel={order ? undefined : t('workOrders.form.create')}
      submitDisabled={mustWait}
      footerNote={warning && <Notice tone="warning" message={t(`workOrders.form.${warning}`)} />}
      onSubmit={save}
      onSaved={order ? undefined : ({ id }) => navigation.replace('WorkOrderDetail', { id })}
    >
      <FormSection title={t('workOrders.form.job')}>
        <TextField
          required
          control={control}
          name="title"
          label={t('workOrders.fields.title')}
          placeholder={t('workOrders.form.titlePlaceholder')}
        />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('workOrders.fields.description')}
          placeholder={t('workOrders.form.descriptionPlaceholder')}
        />
        <PriorityField control={control} name="priority" />
        <ChecklistField
          control={control}
          name="checklistId"
          record={order}
          hint={checklistLock && t(`workOrders.form.${checklistLock}`)}
          disabled={!!checklistLock}
        />
      </FormSection>

      <FormProvider {...form}>
        <PlaceSection order={order} asset={asset} onAssetChosen={suggestTeamOf} />
        <FormSection title={t('workOrders.form.who')}>
          <AssignmentFields
            order={order}
            suggestedTeam={knownOption(asset?.teamId, asset?.teamName)}
            canChangeTeam={canManage}
          />
        </FormSection>
      </FormProvider>
    </FormScreen>
  );
}
