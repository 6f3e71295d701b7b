import { MOST_PHOTOS } from '@domain/api/photos';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useUnlessBusy } from '../../hooks/useUnlessBusy';
import { type PhotoSource, pickPhotos } from '../../services/photoPicker';
import { CameraIcon, ImageIcon } from '../icons';
import { Button, FieldRow, showToast } from '../ui';

interface Props {
  /** How many there are already. */
  count: number;
  onPicked: (paths: string[]) => void;
}

const MOST_AT_ONCE = 10;

export function AddPhotos({ count, onPicked }: Props) {
  const { t } = useTranslation();
  // The picker remembers one request, so a second made meanwhile would lose a photo.
  const unlessBusy = useUnlessBusy();

  async function pick(source: PhotoSource) {
    const { paths, failure } = await pickPhotos(
      source,
      Math.min(MOST_AT_ONCE, MOST_PHOTOS - count),
    );
    if (failure) {
      const openSettings = {
        label: t('photos.openSettings'),
        onPress: () => Linking.openSettings(),
      };
      showToast({
        tone: 'danger',
        title: t('photos.notAdded'),
        message: t(`photos.failures.${failure}`),
        action: failure === 'permission' ? openSettings : undefined,
      });
    } else if (paths.length > 0) {
      onPicked(paths);
    }
  }

  const button = (source: PhotoSource) => (
    <Button
      size="small"
      variant="dashed"
      icon={source === 'camera' ? CameraIcon : ImageIcon}
      label={t(`photos.${source}`)}
      disabled={count >= MOST_PHOTOS}
      onPress={() => unlessBusy(() => pick(source))}
    />
  );

  return (
    <FieldRow>
      {button('camera')}
      {button('library')}
    </FieldRow>
  );
}
