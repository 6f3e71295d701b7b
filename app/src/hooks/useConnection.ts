import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { selectNotSent, selectWaiting } from '../redux/queue/selectors';
import type { RootState } from '../redux/types';

const selectConnection = createSelector(
  [(state: RootState) => state.connection, selectWaiting, selectNotSent],
  (connection, waiting, notSent) => ({
    ...connection,
    waitingCount: waiting.length,
    notSentCount: notSent.length,
  }),
);

export const useConnection = () => useAppSelector(selectConnection, shallowEqual);
