import type { Page } from '@domain/api/paging';
import type { SerializedError } from '@reduxjs/toolkit';
import type { ApiError } from './ApiError';

export interface QueryState<Data> {
  currentData?: Data;
  error?: ApiError | SerializedError;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface Loaded<Data> {
  /** The newest reply, or the copy saved on the phone until there is one. */
  data: Data | undefined;
  isLoading: boolean;
  /** Set only when there is nothing to show. */
  error: ApiError | undefined;
  /** When `data` came from the server. */
  savedAt: number | undefined;
  refresh: () => Promise<void>;
}

/** `data` is the first page, which carries a list's totals. */
export interface Paged<Item, Reply = Page<unknown>> extends Loaded<Reply> {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  /** Takes the ids of the rows on screen. Until it is called, every loaded page is kept live. */
  onView: (ids: string[]) => void;
}
