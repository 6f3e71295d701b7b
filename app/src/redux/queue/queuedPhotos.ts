import { noop } from 'es-toolkit';
import { throwStorageError } from '../../api/ApiError';
import { inTurn } from '../../services/inTurn';
import { keepOnly, keepPhoto } from '../../services/photoFiles';
import type { QueueItem } from '../../services/queueStorage';
import { selectMember, selectScope } from '../session/selectors';
import type { AppThunk, Job } from '../types';
import { stopAll, watch } from '../watch';
import { type OrderPhoto, orderPhoto } from './kinds/orderPhoto';
import { changeQueue } from './thunks';

/** A file is written before its item is, and no sweep may come between the two. */
const withFiles = inTurn();

/** Queues copies of picked photos behind the `leading` items: all of them, or none. */
export const enqueuePhotos =
  (
    target: Omit<OrderPhoto, 'file'>,
    pickedPaths: string[],
    leading: QueueItem[] = [],
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const memberId = selectMember(getState())!.id;
    return withFiles(async () => {
      const added = [...leading];
      for (const path of pickedPaths) {
        const file = await keepPhoto(memberId, path).catch(throwStorageError);
        added.push(orderPhoto.toItem({ ...target, file }));
      }
      await dispatch(changeQueue(items => [...items, ...added]));
    });
  };

/** Deletes each file that no item needs: sent, discarded, dropped at sign-out or left by a crash. */
export const sweepPhotos: Job = (store, { queueStorage }) => {
  const memberId = selectMember(store.getState())!.id;
  const scope = selectScope(store.getState())!;

  function sweep() {
    withFiles(async () => {
      const photos = (await queueStorage.read(scope)).filter(orderPhoto.is);
      await keepOnly(
        memberId,
        photos.map(item => item.payload.file),
      );
    }).catch(noop);
  }

  return stopAll([
    watch(store, state => state.queue.items.filter(orderPhoto.is).length, sweep),
    sweep,
  ]);
};
