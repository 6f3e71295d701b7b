import type { Paged } from '../../../api/results';
import { MOST_WITHOUT_SEARCH } from '../../../config/limits';
import { useListControls } from './useListControls';

/** For `ListScreen`: a list that is usually short, and gains a search box once it is long. */
export function useSearchedList<List extends Paged<unknown>>(
  useList: (query: { q?: string; archived?: boolean }) => List,
  placeholder: string,
  scope: { archived?: boolean },
) {
  const controls = useListControls();
  const isLong = useList(scope).items.length > MOST_WITHOUT_SEARCH;
  return {
    list: useList({ ...scope, q: controls.q }),
    controls,
    searchPlaceholder: controls.text || isLong ? placeholder : undefined,
  };
}
