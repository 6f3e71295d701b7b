import { useEffect, useRef } from 'react';
import type { FieldErrors, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/ApiError';
import { useUnlessBusy } from '../../../hooks/useUnlessBusy';
import { showFailure, showToast } from '../overlay/toast';
import { isFieldShown } from './useField';

/**
 * Checks and saves a form. A 422 lands at its fields; any other failure keeps the contents
 * and offers Retry, which sends the form as it then stands.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
) {
  const { t } = useTranslation();
  const hideToast = useRef<() => void>(null);
  const unlessBusy = useUnlessBusy();
  useEffect(() => () => hideToast.current?.(), []);

  function tellUnseen(problems: [name: string, message: unknown][]) {
    const message = problems.find(([name, text]) => text && !isFieldShown(form.control, name))?.[1];
    if (typeof message === 'string') {
      hideToast.current = showToast({ tone: 'danger', title: t('kit.error.saveTitle'), message });
    }
  }

  async function onValid(values: Output) {
    try {
      await save(values);
    } catch (error) {
      const problems = Object.entries(error instanceof ApiError ? error.fields : {});
      if (problems.length === 0) {
        hideToast.current = showFailure(error, submit);
      }
      problems
        .filter(([name]) => isFieldShown(form.control, name))
        .forEach(([name, message], index) =>
          form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
        );
      tellUnseen(problems);
    }
  }

  const onInvalid = (errors: FieldErrors<Values>) =>
    tellUnseen(Object.entries(errors).map(([name, error]) => [name, error?.message]));

  const submit = (): Promise<void> =>
    unlessBusy(() => {
      hideToast.current?.();
      return form.handleSubmit(onValid, onInvalid)();
    });

  return { submit, isSubmitting: form.formState.isSubmitting };
}
