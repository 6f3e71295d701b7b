import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckCheckIcon, RotateCcwIcon, Trash2Icon } from '../../components/icons';
import {
  attempt,
  Button,
  DetailHeader,
  Dialog,
  EmptyState,
  hideToast,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectNotSent, selectWaiting } from '../../redux/queue/selectors';
import { removeItem, retryItem } from '../../redux/queue/thunks';
import { ChangeCard } from './components/ChangeCard';

export function NotSentScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refused = useAppSelector(selectNotSent);
  const waiting = useAppSelector(selectWaiting);
  const [discardingId, setDiscardingId] = useState<string>();
  // A refusal's toast would cover the very card that it points to.
  useEffect(hideToast, []);

  function discard(id: string) {
    setDiscardingId(undefined);
    attempt(() => dispatch(removeItem(id)));
  }

  return (
    <Screen>
      <DetailHeader title={t('notSent.title')} />
      <ScrollBody>
        {refused.length + waiting.length === 0 && (
          <EmptyState
            icon={CheckCheckIcon}
            tone="success"
            title={t('notSent.emptyTitle')}
            message={t('notSent.emptyMessage')}
          />
        )}
        {refused.map(item => (
          <ChangeCard key={item.id} item={item}>
            {item.refusal?.isConflict ? (
              <Button
                grow={1}
                size="small"
                variant="quiet"
                label={t('notSent.dismiss')}
                onPress={() => discard(item.id)}
              />
            ) : (
              <>
                <Button
                  grow={1}
                  size="small"
                  variant="dangerQuiet"
                  icon={Trash2Icon}
                  label={t('common.discard')}
                  onPress={() => setDiscardingId(item.id)}
                />
                <Button
                  grow={1}
                  size="small"
                  icon={RotateCcwIcon}
                  label={t('common.retry')}
                  onPress={() => attempt(() => dispatch(retryItem(item.id)))}
                />
              </>
            )}
          </ChangeCard>
        ))}
        {waiting.length > 0 && <SectionHeader title={t('notSent.waiting')} />}
        {waiting.map(item => (
          <ChangeCard key={item.id} item={item} />
        ))}
      </ScrollBody>
      <Dialog
        destructive
        visible={discardingId !== undefined}
        title={t('notSent.discardTitle')}
        message={t('notSent.discardMessage')}
        confirmLabel={t('notSent.discardConfirm')}
        onConfirm={() => discardingId && discard(discardingId)}
        onCancel={() => setDiscardingId(undefined)}
      />
    </Screen>
  );
}
