import type { WorkOrderDetail } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { ClockIcon } from '../../../components/icons';
import { AddPhotos, Thumbnail } from '../../../components/photos';
import { PendingMark } from '../../../components/records';
import { attempt, Row, SectionHeader } from '../../../components/ui';
import { useOrderPhotos } from '../../../hooks/useOrderPhotos';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch } from '../../../redux/hooks';
import { orderSubject } from '../../../redux/queue/kinds/orderEvent';
import { enqueuePhotos } from '../../../redux/queue/queuedPhotos';
import { deleteFiles } from '../../../services/photoFiles';

interface Props {
  order: WorkOrderDetail;
}

export function OrderPhotos({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const photos = useOrderPhotos(order);

  async function add(paths: string[]) {
    await dispatch(enqueuePhotos({ orderId: order.id, subject: orderSubject(order) }, paths));
    await deleteFiles(paths);
  }

  return (
    <>
      <SectionHeader
        title={t('photos.title')}
        count={photos.length || undefined}
        action={photos.some(photo => photo.path) && <PendingMark />}
      />
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              label={t(photo.path ? 'photos.pending' : 'photos.numbered', { number: index + 1 })}
              badge={photo.path ? { icon: ClockIcon, tone: 'warning' } : undefined}
              onPress={() =>
                navigation.navigate('PhotoViewer', { orderId: order.id, photoId: photo.id })
              }
            />
          ))}
        </Row>
      )}
      <AddPhotos count={photos.length} onPicked={paths => attempt(() => add(paths))} />
    </>
  );
}
