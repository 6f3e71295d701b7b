import { memoize } from 'es-toolkit';
import { useState } from 'react';
import { newId } from '../services/newId';

/** Client ids that follow what is sent: Retry is a replay, and a correction is a new request. */
export function useContentId(): (contents: object) => string {
  const [idOf] = useState(() => memoize((_text: string) => newId()));
  return contents => idOf(JSON.stringify(contents));
}
