import type { Verdict } from '@domain/api/rule-trials';
import { type NewRule, ruleConditionSchema } from '@domain/api/rules';
import { isEqual, pick } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTestRule } from '../../../api/rules';
import { attempt } from '../../../components/ui';

const TESTED = [...ruleConditionSchema.keyof().options, 'cooldownMinutes', 'enabled'] as const;

const testedPart = (values: NewRule) => pick(values, TESTED);

/** Tests the form's unsaved values. The verdict stands only for as long as they do. */
export function useRuleTest(form: UseFormReturn<NewRule>, id: string | undefined) {
  const [send, { isSaving: isTesting }] = useTestRule();
  const [last, setLast] = useState<{ tested: object; verdict: Verdict }>();
  const current = useWatch({ control: form.control, compute: testedPart });

  // The form checks as the user types only after a save, so the errors of a test are cleared here.
  useEffect(() => {
    const marked = TESTED.filter(name => form.getFieldState(name).invalid);
    if (marked.length > 0) {
      form.trigger(marked);
    }
  }, [current, form]);

  const test = () =>
    attempt(async () => {
      if (await form.trigger(TESTED, { shouldFocus: true })) {
        const tested = testedPart(form.getValues());
        setLast({ tested, verdict: await send({ ...tested, id }) });
      }
    });

  return { test, isTesting, verdict: isEqual(last?.tested, current) ? last?.verdict : undefined };
}
