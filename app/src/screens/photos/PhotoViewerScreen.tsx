import type { WorkOrderDetail } from '@domain/api/work-orders';
import { canRemovePhoto } from '@domain/work-orders/rights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChevronLeftIcon, ChevronRightIcon, ImageIcon } from '../../components/icons';
import { Signature } from '../../components/records';
import {
  Avatar,
  Button,
  DetailHeader,
  EmptyState,
  FooterBar,
  Row,
  Screen,
  Unloaded,
} from '../../components/ui';
import { useOrderPhotos, type ShownPhoto } from '../../hooks/useOrderPhotos';
import { useMember } from '../../hooks/useSession';
import { useWorkOrder } from '../../hooks/useWorkOrders';
import type { ScreenProps } from '../../navigation/routes';
import { orderSubject } from '../../redux/queue/kinds/orderEvent';
import { FullPhoto } from './components/FullPhoto';
import { RemoveButton } from './components/RemoveButton';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.orderId);
  return query.data ? (
    <PhotoViewer order={query.data} firstId={route.params.photoId} />
  ) : (
    <Unloaded title={t('photos.one')} query={query} />
  );
}

function PhotoViewer({ order, firstId }: { order: WorkOrderDetail; firstId: string }) {
  const { t } = useTranslation();
  const member = useMember();
  const photos = useOrderPhotos(order);
  const [shownId, setShownId] = useState<string | undefined>(firstId);
  const index = photos.findIndex(({ id }) => id === shownId);
  const photo = photos[index];

  if (!photo) {
    return (
      <Screen>
        <DetailHeader leave="close" title={t('photos.one')} />
        <EmptyState
          icon={ImageIcon}
          title={t('photos.removedTitle')}
          message={t('photos.removedMessage')}
        />
      </Screen>
    );
  }

  const turnTo = (other?: ShownPhoto) =>
    ({
      grow: 1,
      variant: 'quiet',
      size: 'small',
      disabled: !other,
      onPress: () => setShownId(other?.id),
    }) as const;

  return (
    <Screen>
      <DetailHeader
        leave="close"
        title={t('photos.position', { number: index + 1, count: photos.length })}
        subtitle={orderSubject(order)}
        actions={
          (!!photo.path || canRemovePhoto(member, order, photo)) && <RemoveButton photo={photo} />
        }
      />
      <FullPhoto key={photo.id} photo={photo} label={t('photos.numbered', { number: index + 1 })} />
      <FooterBar
        note={
          <Row>
            <Avatar name={photo.memberName} />
            <View style={styles.signature}>
              <Signature order={order} of={photo} isPending={!!photo.path} />
            </View>
          </Row>
        }
      >
        {photos.length > 1 && (
          <>
            <Button
              {...turnTo(photos[index - 1])}
              icon={ChevronLeftIcon}
              label={t('photos.previous')}
            />
            <Button
              {...turnTo(photos[index + 1])}
              trailingIcon={ChevronRightIcon}
              label={t('photos.next')}
            />
          </>
        )}
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signature: { flex: 1 },
});
