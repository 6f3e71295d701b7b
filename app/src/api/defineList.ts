import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import type { Page } from '@domain/api/paging';
import type { Draft } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { patchSavedReplies } from '../redux/cache/thunks';
import type { AppThunk } from '../redux/types';
import { api } from './api';
import { cacheKey, type ReadDefinition, saveWhenAnswered, useLastGood } from './lastGood';
import type { Paged } from './results';

const PAGES_SAVED = 4;

interface Pages<Reply> {
  pages: Reply[];
}

/** Adds an endpoint that reads a list page by page, and returns its hook. */
export function defineList<Reply extends Page<unknown>, Arg = void>(
  definition: ReadDefinition<Arg, Reply>,
) {
  type Item = Reply['items'][number];
  const { name, request, reply, shows } = definition;
  const keyOf = (arg: Arg) => cacheKey(name, request(arg));

  const extended = api.injectEndpoints({
    overrideExisting: __DEV__,
    endpoints: build => ({
      [name]: build.infiniteQuery<Page<unknown>, unknown, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
        query: ({ queryArg, pageParam }) => {
          const first = request(queryArg as Arg);
          return { request: { ...first, query: { ...first.query, cursor: pageParam } }, reply };
        },
        serializeQueryArgs: ({ queryArgs }) => keyOf(queryArgs as Arg),
        providesTags: shows,
        async onQueryStarted(arg, { dispatch, queryFulfilled }) {
          const answer = queryFulfilled.then(({ data }) => ({
            pages: data.pages.slice(0, PAGES_SAVED),
          }));
          await dispatch(saveWhenAnswered(keyOf(arg as Arg), answer));
        },
      }),
    }),
  });
  const endpoint = extended.endpoints[name]!;

  function useList(arg: Arg | SkipToken): Paged<Item, Reply> {
    const query = endpoint.useInfiniteQuery(arg);
    const key = arg === skipToken ? null : keyOf(arg);
    const loaded = useLastGood<Pages<unknown>>(key, query);
    const pages = loaded.data?.pages as Reply[] | undefined;
    const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

    // RTK Query ignores a page asked for during a background update, so the wish is kept until met.
    const { fetchNextPage, hasNextPage, isFetching, isError } = query;
    const nextPage = hasNextPage ? `${key} ${pages?.length}` : null;
    const [wantedPage, setWantedPage] = useState<string>();
    const loadMore = useCallback(() => {
      if (nextPage) {
        setWantedPage(nextPage);
        fetchNextPage();
      }
    }, [fetchNextPage, nextPage]);
    useEffect(() => {
      if (wantedPage === nextPage && !isFetching && !isError) {
        fetchNextPage();
      }
    }, [fetchNextPage, isError, isFetching, nextPage, query.requestId, wantedPage]);

    return {
      ...loaded,
      data: pages?.[0],
      items,
      hasMore: hasNextPage,
      isLoadingMore: query.isFetchingNextPage,
      loadMore,
    };
  }

  /** Fetches as much of a list as is saved, before a screen asks for it. */
  const fetchAhead =
    (arg: Arg): AppThunk<Promise<Item[]>> =>
    async dispatch => {
      const load = (direction?: 'forward') =>
        dispatch(
          endpoint.initiate(arg, { subscribe: false, forceRefetch: true, direction }),
        ).unwrap();
      let { pages } = await load();
      while (pages.length < PAGES_SAVED && pages.at(-1)?.nextCursor) {
        ({ pages } = await load('forward'));
      }
      return pages.flatMap(page => page.items);
    };

  /** Edits every page that the phone holds, in memory and saved. */
  const patch =
    (edit: (page: Draft<Reply>) => void): AppThunk =>
    (dispatch, getState) => {
      const recipe = (draft: unknown) => (draft as Pages<Draft<Reply>>).pages.forEach(edit);
      for (const arg of extended.util.selectCachedArgsForQuery(getState(), name)) {
        dispatch(extended.util.updateQueryData(name, arg, recipe));
      }
      dispatch(patchSavedReplies(name, recipe));
    };

  return Object.assign(useList, { keyOf, fetchAhead, patch });
}
