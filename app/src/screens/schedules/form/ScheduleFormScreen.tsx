import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Schedule, ScheduleUnit } from '@domain/api/schedules';
import { noop } from 'es-toolkit';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateSchedule, useEditSchedule, useSchedule } from '../../../api/schedules';
import { MapPinIcon, WrenchIcon } from '../../../components/icons';
import {
  assetOptions,
  AssignPolicyFields,
  ChecklistField,
  PriorityField,
  siteOptions,
} from '../../../components/pickers';
import { ArchiveButton } from '../../../components/records';
import {
  FormScreen,
  FormSection,
  PickerBox,
  PickerField,
  SwitchField,
  TextField,
  Unloaded,
} from '../../../components/ui';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSuggested } from '../../../hooks/useSuggested';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { BLANK, scheduleFormSchema } from './scheduleForm';
import { TimingSection } from './TimingSection';
import { usePlace } from './usePlace';

const USUAL_LEAD_DAYS: Record<ScheduleUnit, number> = { day: 1, week: 2, month: 7, year: 30 };

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>) {
  const { t } = useTranslation();
  const { id, assetId = null } = route.params ?? {};
  const schedule = useSchedule(id ?? skipToken);
  if (id && !schedule.data) {
    return <Unloaded title={t('schedules.edit')} query={schedule} />;
  }
  return <Form schedule={schedule.data} assetId={assetId} />;
}

const toValues = ({ firstDueAt, ...schedule }: Schedule) => ({
  ...schedule,
  firstDueAt: firstDueAt && new Date(firstDueAt).toISOString(),
});

function Form({ schedule, assetId }: { schedule?: Schedule; assetId: string | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [create] = useCreateSchedule();
  const [edit] = useEditSchedule();
  const { form, control, save } = useRecordForm({
    schema: scheduleFormSchema,
    record: schedule && toValues(schedule),
    blank: { ...BLANK, assetId },
    create,
    // Given another sensor and no count, the server would count from nothing.
    edit: (changes): Promise<Schedule> =>
      edit(changes.sensorId ? { ...changes, counted: form.getValues('counted') } : changes),
  });
  const place = usePlace(control);
  const unit = useWatch({ control, name: 'unit' });
  useSuggested(form, 'teamId', !schedule && (place.teamId ?? ''));
  useSuggested(form, 'leadDays', !schedule && !!unit && USUAL_LEAD_DAYS[unit]);
  const assetBox = { label: t('schedules.form.asset'), icon: WrenchIcon };

  return (
    <FormScreen
      title={t(schedule ? 'schedules.edit' : 'schedules.add')}
      subtitle={schedule?.title}
      creating={!schedule}
      form={form}
      onSubmit={save}
      onSaved={schedule ? undefined : ({ id }) => navigation.replace('ScheduleDetail', { id })}
    >
      <FormSection title={t('workOrders.form.job')}>
        <TextField required control={control} name="title" label={t('schedules.form.title')} />
        {place.isCounter ? (
          <PickerBox
            disabled
            onPress={noop}
            {...assetBox}
            text={place.assetName}
            placeholder={t('schedules.form.sensorsAsset')}
          />
        ) : (
          <PickerField
            {...assetBox}
            control={control}
            name="assetId"
            placeholder={t('workOrders.form.noAsset')}
            options={assetOptions}
            known={place.known}
          />
        )}
        {!place.isCounter && !place.hasAsset && (
          <PickerField
            control={control}
            name="siteId"
            placeholder={t('workOrders.form.noSite')}
            label={t('schedules.form.site')}
            icon={MapPinIcon}
            options={siteOptions}
            known={place.known}
          />
        )}
      </FormSection>
      <TimingSection control={control} place={place} schedule={schedule} />
      <FormSection title={t('workflows.form.order')}>
        <PriorityField control={control} name="priority" />
        <ChecklistField control={control} name="checklistId" record={schedule} />
        <FormProvider {...form}>
          <AssignPolicyFields record={schedule} />
        </FormProvider>
        <TextField
          multiline
          control={control}
          name="description"
          label={t('schedules.form.description')}
        />
      </FormSection>
      {schedule && (
        <>
          <FormSection>
            <SwitchField control={control} name="enabled" label={t('schedules.form.enabled')} />
          </FormSection>
          <ArchiveButton
            label={t('schedules.form.archive')}
            question={t('archive.question', { name: schedule.title })}
            consequence={t('schedules.form.archiveConsequence')}
            archive={() => edit({ id: schedule.id, archived: true })}
          />
        </>
      )}
    </FormScreen>
  );
}
