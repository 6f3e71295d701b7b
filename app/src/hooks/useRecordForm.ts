import { isEqual, mapValues } from 'es-toolkit';
import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../components/ui';
import { useChangedFields } from './useChangedFields';
import { useCreateOnce } from './useCreateOnce';

interface RecordForm<Input, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  /** Absent when the form creates one. */
  record: ({ id: string } & FieldValues) | undefined;
  /** Every field of the form, as a new record starts. */
  blank: DefaultValues<NoInfer<Input>>;
  create: (values: NoInfer<Output> & { id: string }) => Promise<Saved>;
  edit: (values: Partial<NoInfer<Output>> & { id: string }) => Promise<Saved>;
}

/** One form for creating and editing. An edit sends only what the user changed. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues, Saved>({
  schema,
  record,
  blank,
  create,
  edit,
}: RecordForm<Input, Output, Saved>) {
  const fields: FieldValues = blank;
  const start = (record ? mapValues(fields, (_, name) => record[name]) : blank) as typeof blank;
  const form = useZodForm(schema, start);
  const { isDirty, isSubmitted, defaultValues } = form.formState;
  const createOnce = useCreateOnce<Output, Saved>(create, edit);
  const changedFields = useChangedFields<Output>();

  // The form may open on the phone's saved copy, with the server's still on its way.
  useEffect(() => {
    if (record && !isDirty && !isSubmitted && !isEqual(start, defaultValues)) {
      form.reset(start);
    }
  });

  const save = (values: Output): Promise<Saved> =>
    record
      ? edit({ ...changedFields(values, defaultValues ?? {}), id: record.id })
      : createOnce(values);

  return { form, control: form.control, save };
}
