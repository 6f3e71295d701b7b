import type { Page } from '@domain/api/paging';
import { createNextState } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { followPatches, type Patch } from '../redux/cache/thunks';
import { selectIsOnline } from '../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import type { QueryState } from './results';

export const WINDOW_PAGES = 4;

/** A fling towards the top passes many pages, of which only the last is worth fetching. */
const SETTLING_MS = 150;

export interface Pages {
  pages: Page<unknown>[];
}

interface ListPlace {
  key: string | null;
  pageInView: number;
  /** The pages above the window, as it left them and as this phone has changed them since. */
  passed: Page<unknown>[];
  passedAt?: number;
  /** The window opened on rows that may have changed since they were fetched. */
  isBehind: boolean;
}

/** A row that has moved may be in two pages, and is kept in the later, which is the fresher. */
export function joinPages<Item>(pages: Page<Item>[], idOf: (item: Item) => string) {
  const pageOf = new Map<string, number>();
  pages.forEach((page, index) => page.items.forEach(item => pageOf.set(idOf(item), index)));
  const items = pages.flatMap((page, index) =>
    page.items.filter(item => pageOf.get(idOf(item)) === index),
  );
  return { items, pageOf, pageCount: pages.length };
}

const patchPassed = (patch: Patch) => (place: ListPlace) =>
  createNextState(place, draft => patch({ pages: draft.passed }));

/** How far down a list the user is. Another list starts from its top. */
export function useListPlace(name: string, key: string | null) {
  const dispatch = useAppDispatch();
  const top: ListPlace = { key, pageInView: 0, passed: [], isBehind: false };
  const [place, setPlace] = useState(top);
  if (place.key !== key) {
    setPlace(top);
  }
  useEffect(
    () => dispatch(followPatches(name, patch => setPlace(patchPassed(patch)))),
    [dispatch, name],
  );
  return [place.key === key ? place : top, setPlace] as const;
}

/**
 * Keeps the window of live pages around the page in view, with one to spare above it.
 * Returns whether it is about to move.
 */
export function useMovingWindow(
  place: ListPlace,
  window: QueryState<Pages>,
  onMove: (place: ListPlace, pages: Page<unknown>[]) => void,
): boolean {
  const { pageInView, passed, passedAt = window.fulfilledTimeStamp } = place;
  const start = Math.max(0, pageInView - 1);
  const isAbove = start < passed.length;
  const isBelow = !!window.currentData && pageInView >= passed.length + WINDOW_PAGES - 1;
  // The head is always live, so a move to the top needs no request.
  const canMoveUp = useAppSelector(state => isAbove && (start === 0 || selectIsOnline(state)));

  const move = useEffectEvent(() => {
    const pages = [...passed, ...(window.currentData?.pages ?? [])];
    onMove(
      {
        ...place,
        passed: pages.slice(0, start),
        passedAt: start > 0 ? passedAt : undefined,
        isBehind: isAbove || window.isFetching || !!window.error,
      },
      pages.slice(start, start + WINDOW_PAGES),
    );
  });

  const [settledAt, setSettledAt] = useState<ListPlace>();
  useEffect(() => {
    const wait = start === 0 ? 0 : SETTLING_MS;
    const timer = canMoveUp ? setTimeout(() => setSettledAt(place), wait) : undefined;
    return () => clearTimeout(timer);
  }, [canMoveUp, place, start]);

  // From a layout effect, the new window has its subscriber before any update could discard it.
  const isMoving = isBelow || (canMoveUp && settledAt === place);
  useLayoutEffect(() => {
    if (isMoving) {
      move();
    }
  }, [isMoving, start]);

  return isMoving;
}
