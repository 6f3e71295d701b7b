import type { AssetDirectory } from '@domain/api/assets';
import { selectSavedDirectory } from '../redux/cache/keepAssetDirectory';
import { selectIsOnline } from '../redux/connection/slice';
import { useAppSelector } from '../redux/hooks';

/** The directory that was fetched ahead, for as long as the server can't be asked instead. */
export const useOfflineAssets = () =>
  useAppSelector(state =>
    selectIsOnline(state)
      ? undefined
      : (selectSavedDirectory(state)?.data as AssetDirectory | undefined),
  );
