import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovePhoto } from '../../../api/photos';
import { Trash2Icon } from '../../../components/icons';
import { attempt, Dialog, IconButton } from '../../../components/ui';
import type { ShownPhoto } from '../../../hooks/useOrderPhotos';
import { useWhenFocused } from '../../../hooks/useWhenFocused';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch } from '../../../redux/hooks';
import { removeItem } from '../../../redux/queue/thunks';

export function RemoveButton({ photo }: { photo: ShownPhoto }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const whenFocused = useWhenFocused();
  const dispatch = useAppDispatch();
  const [removeSent] = useRemovePhoto();
  const [isAsking, setAsking] = useState(false);

  async function remove() {
    setAsking(false);
    await (photo.path ? dispatch(removeItem(photo.id)) : removeSent(photo.id));
    whenFocused(navigation.goBack);
  }

  return (
    <>
      <IconButton
        icon={Trash2Icon}
        color="danger"
        label={t('photos.remove')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        destructive
        visible={isAsking}
        title={t('photos.removeTitle')}
        message={t('photos.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => attempt(remove)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
