import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { i18next } from '../../../i18n';

/** Plain words for the rules whose schema gives no message of its own. */
const describeIssue: z.core.$ZodErrorMap = issue => {
  const { t } = i18next;
  if (issue.input === null || issue.input === undefined || issue.input === '') {
    return t('kit.required');
  }
  if (Number.isNaN(issue.input)) {
    return t('kit.notANumber');
  }
  if (issue.code === 'too_small' && issue.origin === 'array') {
    return t('kit.chooseOne');
  }
  if (issue.code === 'too_small') {
    return t(issue.origin === 'string' ? 'kit.tooShort' : 'kit.tooSmall', {
      limit: Number(issue.minimum),
    });
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'kit.tooLong' : 'kit.tooBig', {
      limit: Number(issue.maximum),
    });
  }
  return undefined;
};

/** A form checked by a zod schema: on submitting, and from then on as the user types. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}
