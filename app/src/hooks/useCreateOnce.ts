import { isEqual, pickBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { expectApiError, isFinal } from '../api/ApiError';
import { newId } from '../services/newId';

/**
 * Creates one record, however often its form is sent. An attempt with no reply may have arrived, so
 * what the user has changed since goes as a correction. The rest may be a colleague's by now.
 */
export function useCreateOnce<Values extends FieldValues, Saved>(
  create: (values: Values & { id: string }) => Promise<Saved>,
  correct: (changes: Partial<Values> & { id: string }, created: Saved) => Promise<Saved>,
) {
  const [id] = useState(newId);
  const unanswered = useRef<Values[]>([]);

  return async (values: Values): Promise<Saved> => {
    const changes = pickBy(values, (value, name) =>
      unanswered.current.some(earlier => !isEqual(value, earlier[name])),
    );
    try {
      const created = await create({ ...values, id });
      return Object.keys(changes).length > 0 ? await correct({ ...changes, id }, created) : created;
    } catch (error) {
      if (!isFinal(expectApiError(error))) {
        unanswered.current.push(values);
      }
      throw error;
    }
  };
}
