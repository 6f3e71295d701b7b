import type { WorkOrder } from '@domain/api/work-orders';
import { MINUTE, SECOND } from '@domain/durations';
import { liveStatuses } from '@domain/vocabulary';
import { compact, noop, uniq } from 'es-toolkit';
import { useAsset, useAssetDirectory } from '../../api/assets';
import { useServerOverview } from '../../api/overview';
import { useServerOrder, useServerOrders } from '../../api/workOrders';
import { selectIsOnline } from '../connection/slice';
import { selectMember } from '../session/selectors';
import type { AppThunk, Job } from '../types';
import { stopAll, watch } from '../watch';
import { keysPinned } from './slice';

/** A comment leaves an order's version as it was, so copies are also renewed by age. */
const FRESH_FOR_MS = 10 * MINUTE;
const REST_BETWEEN_ROUNDS_MS = 2 * SECOND;

/** Keeps My Work, and the detail and asset of each order in it, ready for when the signal goes. */
export const fetchAhead: Job = (store, { live }) => {
  const { dispatch, getState } = store;
  const myWork = {
    status: [...liveStatuses],
    assigneeId: [selectMember(getState())!.id],
    sort: 'due' as const,
  };
  const ownKeys = [
    useServerOverview.keyOf(),
    useServerOrders.keyOf(myWork),
    useAssetDirectory.keyOf(),
  ];
  const notifiedAt = new Map<string, number>();
  let rest: ReturnType<typeof setTimeout> | undefined;
  let isWanted = false;
  let isBusy = false;
  let isStopped = false;

  const canFetch = () => !isStopped && selectIsOnline(getState());

  function freshCopy(key: string, id = ''): unknown {
    const entry = getState().cache.entries[key];
    const staleBefore = Math.max(Date.now() - FRESH_FOR_MS, notifiedAt.get(id) ?? 0);
    return entry && entry.savedAt > staleBefore ? entry.data : undefined;
  }

  const lacksOrder = ({ id, version }: WorkOrder) =>
    (freshCopy(useServerOrder.keyOf(id), id) as WorkOrder | undefined)?.version !== version;
  const lacksAsset = (id: string) => !freshCopy(useAsset.keyOf(id), id);

  async function fetchRound() {
    const orders = await dispatch(useServerOrders.fetchAhead(myWork));
    if (isStopped) {
      return;
    }
    const assetIds = uniq(compact(orders.map(order => order.assetId)));
    dispatch(
      keysPinned([
        ...ownKeys,
        ...orders.map(({ id }) => useServerOrder.keyOf(id)),
        ...assetIds.map(useAsset.keyOf),
      ]),
    );
    const fetches: AppThunk<Promise<unknown>>[] = [
      ...orders.filter(lacksOrder).map(({ id }) => useServerOrder.fetchAhead(id)),
      ...assetIds.filter(lacksAsset).map(useAsset.fetchAhead),
    ];
    for (const fetchOne of fetches) {
      if (canFetch()) {
        await dispatch(fetchOne).catch(noop);
      }
    }
  }

  async function request() {
    isWanted = true;
    if (isBusy || !canFetch()) {
      return;
    }
    isWanted = false;
    isBusy = true;
    await fetchRound().catch(noop);
    if (!isStopped) {
      rest = setTimeout(afterRest, REST_BETWEEN_ROUNDS_MS);
    }
  }

  function afterRest() {
    isBusy = false;
    if (isWanted) {
      request();
    }
  }

  dispatch(keysPinned(ownKeys));
  return stopAll([
    watch(store, selectIsOnline, () => void request()),
    live.onMessage(message => {
      if (message.type === 'notification') {
        notifiedAt.set(message.notification.targetId, Date.now());
        request();
      } else if (
        message.type === 'ready' ||
        (message.type === 'changed' && message.resources.includes('workOrders'))
      ) {
        request();
      }
    }),
    () => {
      isStopped = true;
      clearTimeout(rest);
    },
  ]);
};
