import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { throwStorageError } from '../api/ApiError';
import { noReply } from '../api/http';
import type { ApiRequest } from '../api/types';
import { showFailure } from '../components/ui/overlay/toast';
import { callIfOnline } from '../redux/connection/thunks';
import { useAppDispatch } from '../redux/hooks';
import { type FileFormat, makeRoomFor, openShareSheet } from '../services/sharedFiles';

interface ServerFile extends Pick<ApiRequest, 'path' | 'query'> {
  /** Any words, which become the file's name. */
  title: string;
  format: FileFormat;
}

/**
 * `share` downloads a file from our server and opens the share sheet. It shows its own failure,
 * with Retry, and resolves with whether the sheet was opened.
 */
export function useShareFile() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function fetchFile({ title, format, ...request }: ServerFile) {
    const saveTo = await makeRoomFor(title, format).catch(throwStorageError);
    await dispatch(callIfOnline({ ...request, saveTo }, noReply));
    return saveTo;
  }

  async function share(file: ServerFile): Promise<boolean> {
    setIsSharing(true);
    try {
      await openShareSheet(await fetchFile(file).finally(() => setIsSharing(false)));
      return true;
    } catch (error) {
      showFailure(error, () => share(file), t('kit.error.shareTitle'));
      return false;
    }
  }

  return [share, { isSharing }] as const;
}
