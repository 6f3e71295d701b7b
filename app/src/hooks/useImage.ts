import type { PhotoSize } from '@domain/api/photos';
import { useEffect, useState } from 'react';
import { type ApiError, expectApiError } from '../api/ApiError';
import { noReply } from '../api/http';
import { selectIsOnline } from '../redux/connection/slice';
import { callIfOnline } from '../redux/connection/thunks';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import type { AppThunk } from '../redux/types';
import { fetchImage, readImage } from '../services/photoFiles';
import type { ShownPhoto } from './useOrderPhotos';

export type ImageSource = Partial<Pick<ShownPhoto, 'id' | 'path'>>;

const loadImage =
  ({ id, path }: ImageSource, size: PhotoSize): AppThunk<Promise<string>> =>
  async dispatch => {
    if (path) {
      return readImage(path);
    }
    return fetchImage(saveTo =>
      dispatch(callIfOnline({ path: `/photos/${id}`, query: { size }, saveTo }, noReply)),
    );
  };

/** Loads one photo, once. After a failure it tries again when the connection returns. */
export function useImage({ id, path }: ImageSource, size: PhotoSize) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [uri, setUri] = useState<string>();
  const [error, setError] = useState<ApiError>();

  useEffect(() => {
    if (isOnline) {
      setError(undefined);
    }
  }, [isOnline, path]);

  useEffect(() => {
    if (uri || error) {
      return;
    }
    let isWanted = true;
    dispatch(loadImage({ id, path }, size)).then(
      setUri,
      failure => isWanted && setError(expectApiError(failure)),
    );
    return () => {
      isWanted = false;
    };
  }, [dispatch, error, id, path, size, uri]);

  return { uri, error, retry: async () => setError(undefined) };
}
