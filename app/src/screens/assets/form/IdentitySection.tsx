import type { NewAsset } from '@domain/api/assets';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormSection, TextField } from '../../../components/ui';
import { joinFacts } from '../../../utils';

interface Props {
  control: Control<NewAsset>;
}

export function IdentitySection({ control }: Props) {
  const { t } = useTranslation();
  const entered = useWatch({ control, name: ['tag', 'make', 'model', 'serialNumber'] });
  const field = (name: 'tag' | 'make' | 'model' | 'serialNumber') => (
    <TextField control={control} name={name} label={t(`assets.form.${name}`)} autoCorrect={false} />
  );

  return (
    <FormSection
      title={t('assets.form.identity')}
      fold="closed"
      summary={joinFacts(...entered) || t('assets.form.identitySummary')}
    >
      <FieldRow>
        {field('tag')}
        {field('serialNumber')}
      </FieldRow>
      <FieldRow>
        {field('make')}
        {field('model')}
      </FieldRow>
      <TextField multiline control={control} name="notes" label={t('assets.form.notes')} />
    </FormSection>
  );
}
