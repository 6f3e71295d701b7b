import { skipToken } from '@reduxjs/toolkit/query/react';
import { copyRequestSchema } from '@domain/api/rule-copies';
import type { Rule } from '@domain/api/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../../api/assets';
import { useCopyPreview, useCopyRule, useRule } from '../../../api/rules';
import { MapPinIcon, WrenchIcon } from '../../../components/icons';
import { siteOptions } from '../../../components/pickers';
import {
  Card,
  ErrorState,
  FormScreen,
  FormSection,
  PickerField,
  serverOptions,
  showToast,
  Skeleton,
  Unloaded,
  useZodForm,
} from '../../../components/ui';
import { i18next } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import { RuleSentence } from '../RuleSentence';
import { CopyPreview } from './CopyPreview';

export function CopyRuleScreen({ route }: ScreenProps<'CopyRule'>) {
  const { t } = useTranslation();
  const rule = useRule(route.params.id);
  return rule.data ? (
    <CopyForm rule={rule.data} />
  ) : (
    <Unloaded title={t('workflows.form.copy')} query={rule} />
  );
}

const categoryOptions = serverOptions(
  useCategories,
  q => ({ q }),
  ({ name, assetCount }) => ({
    value: name,
    label: name,
    detail: i18next.t('assets.count', { count: assetCount }),
  }),
);

function CopyForm({ rule }: { rule: Rule }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { id, assetCategory } = rule;
  const form = useZodForm(copyRequestSchema, {
    category: assetCategory || null,
    siteId: rule.siteId,
  });
  const { control } = form;
  const { category, siteId } = useWatch({ control });
  const preview = useCopyPreview(category || siteId ? { id, category, siteId } : skipToken);
  const copyCount = preview.data?.copies.length;
  const [copy] = useCopyRule();

  return (
    <FormScreen
      title={t('workflows.form.copy')}
      subtitle={rule.assetName}
      form={form}
      submitLabel={t('workflows.copy.submit', { count: copyCount ?? 0 })}
      submitDisabled={copyCount === 0}
      onSubmit={values => copy({ ...values, id })}
      onSaved={({ copies: { length: count } }) => {
        showToast({
          tone: count > 0 ? 'success' : 'warning',
          title: t('workflows.copy.done', { count }),
        });
        openTab('Workflows');
      }}
    >
      <Card>
        <RuleSentence rule={rule} />
      </Card>
      <FormSection title={t('workflows.copy.where')}>
        <PickerField
          control={control}
          name="category"
          label={t('workflows.copy.category')}
          placeholder={t('workflows.copy.anyCategory')}
          icon={WrenchIcon}
          options={categoryOptions}
          known={[{ value: assetCategory, label: assetCategory }]}
        />
        <PickerField
          control={control}
          name="siteId"
          label={t('workflows.copy.site')}
          placeholder={t('workflows.copy.anySite')}
          hint={t('workflows.copy.note', { team: rule.teamName })}
          icon={MapPinIcon}
          options={siteOptions}
          known={[{ value: rule.siteId, label: rule.siteName }]}
        />
      </FormSection>
      {preview.isLoading && <Skeleton count={2} />}
      {preview.error && <ErrorState error={preview.error} onRetry={preview.refresh} />}
      {preview.data && <CopyPreview {...preview.data} />}
    </FormScreen>
  );
}
