import type { WorkOrderDetail } from '@domain/api/work-orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageCircleIcon } from '../../../components/icons';
import { Button, SectionHeader, TextLink } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';
import { TimelineEntry } from './TimelineEntry';

interface Props {
  order: WorkOrderDetail;
  onComment: () => void;
}

const ENTRIES_AT_A_TIME = 40;

export function Timeline({ order, onComment }: Props) {
  const { t } = useTranslation();
  const time = useTime(order.timeZone);
  const [limit, setLimit] = useState(ENTRIES_AT_A_TIME);
  const shown = order.events.slice(-limit);
  const earlier = Math.min(order.events.length - shown.length, ENTRIES_AT_A_TIME);

  return (
    <View style={styles.timeline}>
      <SectionHeader
        title={t('workOrders.timeline.title')}
        action={
          <Button
            size="small"
            variant="glass"
            icon={MessageCircleIcon}
            label={t('workOrders.actions.comment')}
            onPress={onComment}
          />
        }
      />
      {earlier > 0 && (
        <TextLink
          label={t('workOrders.timeline.earlier', { count: earlier })}
          onPress={() => setLimit(limit + ENTRIES_AT_A_TIME)}
        />
      )}
      <View role="list" aria-label={t('workOrders.timeline.title')} style={styles.entries}>
        {shown.map((event, index) => (
          <TimelineEntry
            key={event.id}
            event={event}
            source={order.source}
            time={time}
            isLast={index === shown.length - 1}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md, marginTop: spacing.sm },
  entries: { paddingTop: spacing.sm - 2 },
});
