import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { selectNotSent, selectWaiting } from '../redux/queue/selectors';
import type { RootState } from '../redux/types';

const selectConnection = createSelector(
  [(state: RootState) => state.connection, selectWaiting, selectNotSent],
  ({ isOnline, isLive }, waiting, notSent) => ({
    isOnline,
    isLive: isOnline && isLive,
    waitingCount: waiting.length,
    notSentCount: notSent.length,
  }),
);

export const useConnection = () => useAppSelector(selectConnection, shallowEqual);
