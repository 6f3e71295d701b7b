import { skipToken } from '@reduxjs/toolkit/query/react';
import { DEFAULT_ESCALATION_MINUTES, newRuleSchema, type Rule } from '@domain/api/rules';
import { useTranslation } from 'react-i18next';
import { useCreateRule, useEditRule, useRule } from '../../../api/rules';
import { useSensors } from '../../../api/sensors';
import { useTeams } from '../../../api/teams';
import { FlaskConicalIcon } from '../../../components/icons';
import { ArchivedCard } from '../../../components/records';
import { Button, FormScreen, FormSection, SwitchField, Unloaded } from '../../../components/ui';
import { useOnly } from '../../../hooks/useOnly';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSuggested } from '../../../hooks/useSuggested';
import { i18next } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { BacktestCard } from './BacktestCard';
import { ConditionSection } from './ConditionSection';
import { OrderSection } from './OrderSection';
import { RuleActions } from './RuleActions';
import { useRuleTest } from './useRuleTest';
import { useScope } from './useScope';
import { VerdictNote } from './VerdictNote';

export function RuleFormScreen({ route }: ScreenProps<'RuleForm'>) {
  const { t } = useTranslation();
  const { id, sensorId = null } = route.params ?? {};
  const rule = useRule(id ?? skipToken);
  if (id && !rule.data) {
    return <Unloaded title={t('workflows.form.editTitle')} query={rule} />;
  }
  return <RuleForm rule={rule.data} sensorId={sensorId} />;
}

const schema = newRuleSchema.refine(rule => !!(rule.sensorId ?? rule.assetId), {
  path: ['sensorId'],
  error: () => i18next.t('workflows.form.chooseSensor'),
  when: () => true,
});

const BLANK = {
  assetId: null,
  metric: null,
  comparator: 'gt',
  threshold: undefined,
  sustainMinutes: 10,
  titleTemplate: '',
  priority: 'high',
  teamId: '',
  assignMode: 'least_open',
  fixedMemberId: null,
  checklistId: null,
  cooldownMinutes: 60,
  escalateAfterMinutes: DEFAULT_ESCALATION_MINUTES,
  enabled: true,
} as const;

function RuleForm({ rule, sensorId }: { rule?: Rule; sensorId: string | null }) {
  const { t } = useTranslation();
  const [create] = useCreateRule();
  const [edit] = useEditRule();
  const blank = { ...BLANK, sensorId };
  const { form, control, save } = useRecordForm({ schema, record: rule, blank, create, edit });
  const scope = useScope(control);
  const [sensor] = scope.sensors;
  const { test, isTesting, verdict } = useRuleTest(form, rule?.id);

  const needsSensor = !rule && !sensorId;
  const onlySensor = useOnly(useSensors, needsSensor);
  const onlyTeam = useOnly(useTeams, !rule);
  useSuggested(form, 'sensorId', needsSensor && (onlySensor?.id ?? null));
  const title = t('workflows.form.defaultTitle', { unit: sensor?.unit ?? '' }).trim();
  useSuggested(form, 'titleTemplate', !rule && title);
  useSuggested(form, 'teamId', !rule && (scope.asset?.teamId ?? onlyTeam?.id ?? ''));
  // A gauge's next reading may be days away, so one has to be enough.
  useSuggested(form, 'sustainMinutes', !rule && (sensor?.readByHand ? 0 : BLANK.sustainMinutes));

  return (
    <FormScreen
      title={t(rule ? 'workflows.form.editTitle' : 'workflows.add')}
      subtitle={rule?.assetName}
      creating={!rule}
      form={form}
      onSubmit={save}
      footerNote={verdict && <VerdictNote verdict={verdict} timeZone={sensor?.timeZone} />}
      secondaryAction={
        <Button
          grow={1}
          variant="quiet"
          icon={FlaskConicalIcon}
          label={t('workflows.test.action')}
          loading={isTesting}
          onPress={test}
        />
      }
    >
      {rule && (
        <ArchivedCard
          archivedAt={rule.archivedAt}
          restore={() => edit({ id: rule.id, archived: false })}
        />
      )}
      <ConditionSection form={form} scope={scope} />
      {sensor && <BacktestCard control={control} sensors={scope.sensors} first={sensor} />}
      <OrderSection form={form} rule={rule} />
      <FormSection>
        <SwitchField control={control} name="enabled" label={t('workflows.form.enabled')} />
      </FormSection>
      {rule && !rule.archivedAt && <RuleActions id={rule.id} hasChanges={form.formState.isDirty} />}
    </FormScreen>
  );
}
