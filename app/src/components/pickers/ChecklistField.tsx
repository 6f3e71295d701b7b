import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChecklists } from '../../api/checklists';
import { i18next } from '../../i18n';
import { ListChecksIcon } from '../icons';
import { type FieldProps, knownOption, PickerField, serverOptions } from '../ui';

interface Props {
  /** The record being edited, which names the checklist that it has. */
  record?: { checklistId: string | null; checklistName: string | null };
}

const checklistOptions = serverOptions(
  useChecklists,
  q => ({ q }),
  checklist => ({
    value: checklist.id,
    label: checklist.name,
    detail: i18next.t('checklists.steps', { count: checklist.steps.length }),
  }),
);

export function ChecklistField<Values extends FieldValues, Output>({
  record,
  ...field
}: Omit<FieldProps<Values, Output>, 'label'> & Props) {
  const { t } = useTranslation();
  return (
    <PickerField
      {...field}
      label={t('checklists.one')}
      placeholder={t('checklists.none')}
      icon={ListChecksIcon}
      options={checklistOptions}
      known={[knownOption(record?.checklistId, record?.checklistName)]}
    />
  );
}
