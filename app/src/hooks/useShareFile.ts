import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { expectApiError, throwStorageError } from '../api/ApiError';
import { noReply } from '../api/http';
import type { ApiRequest, Destination } from '../api/types';
import { showFailure } from '../components/ui/overlay/toast';
import { callIfOnline } from '../redux/connection/thunks';
import { useAppDispatch } from '../redux/hooks';
import { selectScope } from '../redux/session/selectors';
import type { AppThunk } from '../redux/types';
import { deleteFiles } from '../services/photoFiles';
import { type FileFormat, makeRoomFor, openShareSheet } from '../services/sharedFiles';
import { useUnlessBusy } from './useUnlessBusy';

interface ServerFile extends Pick<ApiRequest, 'path' | 'query'> {
  /** Any words, which become the file's name. */
  title: string;
  format: FileFormat;
}

/** Gives nothing if the member who asked for the file has left by the time it ends. */
const fetchFile =
  ({ title, format, ...request }: ServerFile): AppThunk<Promise<Destination | null>> =>
  async (dispatch, getState) => {
    const scope = selectScope(getState());
    const saveTo = await makeRoomFor(title, format).catch(throwStorageError);
    const failure = await dispatch(callIfOnline({ ...request, saveTo }, noReply)).catch(
      expectApiError,
    );
    if (scope !== selectScope(getState())) {
      await deleteFiles([saveTo.path]);
      return null;
    }
    if (failure) {
      throw failure;
    }
    return saveTo;
  };

/**
 * `share` downloads a file from our server and opens the share sheet. It shows its own failure,
 * with Retry, and resolves with whether the sheet was opened.
 */
export function useShareFile() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unlessBusy = useUnlessBusy();
  const [isSharing, setIsSharing] = useState(false);

  async function share(file: ServerFile): Promise<boolean> {
    setIsSharing(true);
    try {
      const fetched = await unlessBusy(() =>
        dispatch(fetchFile(file)).finally(() => setIsSharing(false)),
      );
      if (fetched) {
        await openShareSheet(fetched);
      }
      return !!fetched;
    } catch (error) {
      showFailure(error, () => share(file), t('kit.error.shareTitle'));
      return false;
    }
  }

  return [share, { isSharing }] as const;
}
