import { isEqual, pickBy } from 'es-toolkit';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

/**
 * Picks the fields that an edit has to send. One that was sent before is sent again even when it
 * has been put back, because a save may have arrived although its reply did not.
 */
export function useChangedFields<Values extends FieldValues>() {
  const sent = useRef<Partial<Values>>({});
  return (values: Values, before: FieldValues): Partial<Values> => {
    sent.current = pickBy(
      values,
      (value, name) => name in sent.current || !isEqual(value, before[String(name)]),
    );
    return sent.current;
  };
}
