import type { Asset } from '@domain/api/assets';
import { newWorkOrderSchema, type WorkOrderDetail } from '@domain/api/work-orders';
import type { Priority } from '@domain/vocabulary';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MapPinIcon, WrenchIcon } from '../../../components/icons';
import {
  assetOptions,
  ChecklistField,
  PriorityField,
  siteOptions,
} from '../../../components/pickers';
import {
  DateTimeField,
  FormScreen,
  FormSection,
  knownOption,
  Notice,
  PickerField,
  TextField,
  useZodForm,
} from '../../../components/ui';
import { useCan } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AssignmentFields } from '../AssignmentFields';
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
  const start = order ?? startingAsset;
  const [asset, setAsset] = useState(startingAsset);
  const [timeZone, setTimeZone] = useState(start?.timeZone);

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
  const assetId = useWatch({ control, name: 'assetId' });

  function followAsset(chosen: Asset) {
    setAsset(chosen);
    setTimeZone(chosen.timeZone);
    setValue('siteId', chosen.siteId);
    if (
      !order &&
      [null, asset?.teamId].includes(form.getValues('teamId')) &&
      !form.getValues('assigneeId')
    ) {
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
      footerNote={wasOvertaken && <Notice tone="warning" message={t('workOrders.form.stale')} />}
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
          disabled={!canManage || order?.steps.some(step => step.answer)}
        />
      </FormSection>

      <FormSection title={t('workOrders.form.whereAndWhen')}>
        <PickerField
          control={control}
          name="assetId"
          label={t('workOrders.fields.asset')}
          icon={WrenchIcon}
          placeholder={t('workOrders.form.noAsset')}
          options={assetOptions}
          known={[
            knownOption(order?.assetId, order?.assetName),
            knownOption(asset?.id, asset?.name),
          ]}
          onChosen={([chosen]) => chosen && followAsset(chosen.asset)}
        />
        <PickerField
          control={control}
          name="siteId"
          label={t('workOrders.fields.site')}
          icon={MapPinIcon}
          placeholder={t('workOrders.form.noSite')}
          options={siteOptions}
          known={[
            knownOption(order?.siteId, order?.siteName),
            knownOption(asset?.siteId, asset?.siteName),
          ]}
          disabled={!!assetId}
          onChosen={([chosen]) => setTimeZone(chosen?.site.timeZone)}
        />
        <DateTimeField
          control={control}
          name="dueAt"
          label={t('workOrders.fields.dueAt')}
          placeholder={t('workOrders.noDue')}
          timeZone={timeZone}
        />
      </FormSection>

      <FormSection title={t('workOrders.form.who')}>
        <FormProvider {...form}>
          <AssignmentFields
            order={order}
            suggestedTeam={knownOption(asset?.teamId, asset?.teamName)}
            canChangeTeam={canManage}
          />
        </FormProvider>
      </FormSection>
    </FormScreen>
  );
}
