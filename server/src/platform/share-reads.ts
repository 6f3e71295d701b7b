import { noop } from 'es-toolkit';
import type { Db } from '../store/db';
import type { View } from './scope';

interface Line<Result> {
  ended: Promise<void>;
  /** The last to ask, whose clock the next read goes by. */
  latest: View;
  next?: Promise<Result>;
}

/**
 * Lets all who ask about an organisation during one read of it share the next. Nobody is given a
 * read that began before they asked, so the answer is as fresh as one of their own.
 */
export function shareReads<Result>(
  read: (view: View) => Promise<Result>,
): (view: View) => Promise<Result> {
  const linesOf = new WeakMap<Db, Map<string, Line<Result>>>();

  return function join(view): Promise<Result> {
    const lines = linesOf.get(view.db) ?? new Map<string, Line<Result>>();
    linesOf.set(view.db, lines);
    const line = lines.get(view.orgId);
    if (!line) {
      const result = read(view).finally(() => lines.delete(view.orgId));
      lines.set(view.orgId, { ended: result.then(noop, noop), latest: view });
      return result;
    }
    line.latest = view;
    return (line.next ??= line.ended.then(() => join(line.latest)));
  };
}
