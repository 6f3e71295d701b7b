import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import type { Page } from '@domain/api/paging';
import type { Draft } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { patchReplies } from '../redux/cache/thunks';
import { useAppDispatch } from '../redux/hooks';
import type { AppThunk } from '../redux/types';
import { api } from './api';
import { cacheKey, type ReadDefinition, receiveReply, useLastGood } from './lastGood';
import { joinPages, type Pages, useListPlace, useMovingWindow, WINDOW_PAGES } from './listWindow';
import { usePostponing } from './postponing';
import type { Paged } from './results';
import { useRetrying } from './retrying';

/** A list whose rows have no `id` says what tells them apart. */
type Identifying<Item> = Item extends { id: unknown }
  ? { idOf?: never }
  : { idOf: (item: Item) => string };

/** A run of pages that is fetched again as one: a list's head, or a window further down. */
interface Stretch<Arg> {
  arg: Arg;
  from?: string | null;
}

const ownId = (item: unknown) => String((item as { id: unknown }).id);
const firstPages = ({ pages }: Pages) => ({ pages: pages.slice(0, WINDOW_PAGES) });

/** Adds an endpoint that reads a list page by page, and returns its hook. */
export function defineList<Reply extends Page<unknown>, Arg = void>(
  definition: ReadDefinition<Arg, Reply> & NoInfer<Identifying<Reply['items'][number]>>,
) {
  type Item = Reply['items'][number];
  const { name, request, reply, shows } = definition;
  const idOf: (item: Item) => string = definition.idOf ?? ownId;
  const keyOf = (arg: Arg) => cacheKey(name, request(arg));
  const stretchKey = ({ arg, from }: Stretch<Arg>) => keyOf(arg) + (from ? ` from ${from}` : '');

  const extended = api.injectEndpoints({
    overrideExisting: __DEV__,
    endpoints: build => ({
      [name]: build.infiniteQuery<Page<unknown>, Stretch<unknown>, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
        query: ({ queryArg: { arg, from }, pageParam }) => {
          const first = request(arg as Arg);
          const cursor = pageParam ?? from;
          return { request: { ...first, query: { ...first.query, cursor } }, reply };
        },
        serializeQueryArgs: ({ queryArgs }) => stretchKey(queryArgs as Stretch<Arg>),
        providesTags: shows,
        onQueryStarted: ({ arg, from }, query) =>
          query.dispatch(receiveReply(name, query, from ? null : keyOf(arg as Arg), firstPages)),
      }),
    }),
  });
  const endpoint = extended.endpoints[name]!;

  function openWindow(arg: Stretch<unknown>, pages: Page<unknown>[]) {
    const pageParams = [null, ...pages.slice(0, -1).map(page => page.nextCursor)];
    return extended.util.upsertQueryEntries([
      { endpointName: name, arg, value: { pages, pageParams } },
    ]);
  }

  /**
   * The head carries the totals and is the saved copy. Further down, only a window around the rows
   * in view is kept live beside it, so an update costs the same however far the user has scrolled.
   */
  function useList(arg: Arg | SkipToken): Paged<Item, Reply> {
    const dispatch = useAppDispatch();
    const key = arg === skipToken ? null : keyOf(arg);
    const head = endpoint.useInfiniteQuery(arg === skipToken ? skipToken : { arg });
    const loaded = useLastGood<Pages>(key, head);

    const [place, setPlace] = useListPlace(name, key);
    const from = place.passed.at(-1)?.nextCursor;
    const stretch = from && arg !== skipToken ? { arg, from } : null;
    const further = endpoint.useInfiniteQuery(stretch ?? skipToken, {
      refetchOnMountOrArgChange: place.isBehind,
    });
    usePostponing(stretch && stretchKey(stretch), further);
    useRetrying(further, stretch !== null);

    const live = stretch ? further : head;
    const isMoving = useMovingWindow(place, live, (next, pages) => {
      if (next.passed.length > 0) {
        dispatch(openWindow({ arg, from: next.passed.at(-1)?.nextCursor }, pages));
      }
      setPlace(next);
    });

    const livePages = loaded.data && (stretch ? further.currentData : loaded.data)?.pages;
    const { items, pageOf, pageCount } = useMemo(
      () => joinPages(livePages ? [...place.passed, ...livePages] : [], idOf),
      [livePages, place.passed],
    );

    // RTK Query ignores a page asked for during a background update, so the wish is kept until met.
    const { fetchNextPage, hasNextPage, isError, requestId } = live;
    const nextPage = hasNextPage ? `${key} ${pageCount}` : null;
    const [wantedPage, setWantedPage] = useState<string>();
    const isDue = wantedPage === nextPage && !live.isFetching && !isError && !isMoving;
    useEffect(() => {
      if (isDue) {
        fetchNextPage();
      }
    }, [fetchNextPage, isDue, requestId]);

    return {
      ...loaded,
      data: loaded.data?.pages[0] as Reply | undefined,
      savedAt: place.passedAt ?? loaded.savedAt,
      items,
      hasMore: hasNextPage,
      isLoadingMore: live.isFetchingNextPage,
      loadMore() {
        if (nextPage) {
          setWantedPage(nextPage);
          // A new page would clear the error and leave the others stale, so they come first.
          if (isError) {
            live.refetch();
          }
        }
      },
      onView(ids) {
        const [pageInView] = ids.flatMap(id => pageOf.get(id) ?? []);
        if (pageInView !== undefined && pageInView !== place.pageInView) {
          setPlace(current => ({ ...current, pageInView }));
        }
      },
    };
  }

  /** Fetches as much of a list as is saved, before a screen asks for it. */
  const fetchAhead =
    (arg: Arg): AppThunk<Promise<Item[]>> =>
    async dispatch => {
      const load = (direction?: 'forward') =>
        dispatch(
          endpoint.initiate({ arg }, { subscribe: false, forceRefetch: true, direction }),
        ).unwrap();
      let { pages } = await load();
      while (pages.length < WINDOW_PAGES && pages.at(-1)?.nextCursor) {
        ({ pages } = await load('forward'));
      }
      return pages.slice(0, WINDOW_PAGES).flatMap(page => page.items);
    };

  /** Edits every page that the phone holds. */
  const patch =
    (edit: (page: Draft<Reply>) => void): AppThunk =>
    (dispatch, getState) => {
      const recipe = (draft: unknown) => (draft as { pages: Draft<Reply>[] }).pages.forEach(edit);
      for (const arg of extended.util.selectCachedArgsForQuery(getState(), name)) {
        dispatch(extended.util.updateQueryData(name, arg, recipe));
      }
      dispatch(patchReplies(name, recipe));
    };

  return Object.assign(useList, { keyOf, idOf, fetchAhead, patch });
}
