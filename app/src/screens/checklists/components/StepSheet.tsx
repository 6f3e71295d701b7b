import { type NewStep, newStepSchema, stepKinds } from '@domain/api/checklists';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Trash2Icon } from '../../../components/icons';
import {
  Button,
  ChoiceField,
  enumOptions,
  FieldRow,
  NumberField,
  Sheet,
  SwitchField,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components/ui';

interface Props {
  step: NewStep | undefined;
  title: string;
  visible: boolean;
  onClose: () => void;
  onDone: (step: NewStep) => void;
  onRemove: () => void;
}

const BLANK: NewStep = { label: '', kind: 'tick', required: true, min: null, max: null, unit: '' };

/** What was typed is still there when it opens again. */
export function StepSheet({ step, onDone, onRemove, ...sheet }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(newStepSchema, step ?? BLANK);
  const { control } = form;
  const { submit } = useSubmit(form, onDone);
  const kind = useWatch({ control, name: 'kind' });

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {step && (
            <Button
              grow={1}
              variant="dangerQuiet"
              icon={Trash2Icon}
              label={t('common.remove')}
              onPress={onRemove}
            />
          )}
          <Button grow={2} label={t('common.done')} onPress={submit} />
        </>
      }
    >
      <TextField required control={control} name="label" label={t('checklists.form.label')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('checklists.form.kind')}
        hint={t(`checklists.form.hints.${kind}`)}
        options={enumOptions('stepKind', stepKinds)}
      />
      {kind === 'number' && (
        <FieldRow>
          <NumberField control={control} name="min" label={t('checklists.form.min')} />
          <NumberField control={control} name="max" label={t('checklists.form.max')} />
          <TextField
            control={control}
            name="unit"
            label={t('checklists.form.unit')}
            autoCapitalize="none"
          />
        </FieldRow>
      )}
      <SwitchField control={control} name="required" label={t('checklists.form.required')} />
    </Sheet>
  );
}
