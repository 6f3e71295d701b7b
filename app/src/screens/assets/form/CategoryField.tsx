import type { NewAsset } from '@domain/api/assets';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../../api/assets';
import { Suggestions, TextField } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';

interface Props {
  control: Control<NewAsset>;
}

/** Offers the categories in use, since rules are copied by category and a second spelling is left out. */
export function CategoryField({ control }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  const { items } = useCategories({ q: useDebounced(field.value), limit: 8 });
  const names = items.map(category => category.name).filter(name => name !== field.value);
  return (
    <>
      <TextField control={control} name="category" label={t('assets.form.category')} />
      <Suggestions words={names} onChoose={field.onChange} />
    </>
  );
}
