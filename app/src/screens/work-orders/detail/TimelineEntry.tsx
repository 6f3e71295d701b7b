import type { OrderEvent } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PendingMark } from '../../../components/records';
import { Avatar, IconTile, Row, Strong, Text } from '../../../components/ui';
import type { Shown } from '../../../hooks/useWorkOrders';
import { colors, radii, spacing } from '../../../theme';
import type { TimeFormat } from '../../../utils';
import { describeEvent } from './describeEvent';

interface Props {
  event: Shown<OrderEvent>;
  source: string;
  time: TimeFormat;
  isLast: boolean;
}

const MARK = 27;
const NOTICEABLY_LATER = 5 * MINUTE;

function emphasise(sentence: string, name = '') {
  const at = sentence.lastIndexOf(name);
  return (
    <>
      {sentence.slice(0, at)}
      <Strong>{name}</Strong>
      {sentence.slice(at + name.length)}
    </>
  );
}

export function TimelineEntry({ event, source, time, isLast }: Props) {
  const { t } = useTranslation();
  const { at, deviceAt, text, isPending } = event;
  const entry = event.type === 'comment' ? null : describeEvent(event, source, time);
  const author = event.actorName ?? t('workOrders.timeline.system');
  const bubble = [styles.bubble, isPending && styles.pending];

  return (
    <Row role="listitem" align="stretch" style={styles.entry}>
      <View style={styles.rail}>
        {entry ? (
          <IconTile round size={MARK} icon={entry.icon} tone={entry.tone ?? 'selected'} />
        ) : (
          <Avatar name={author} />
        )}
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={[styles.body, entry ? styles.line : bubble]}>
        <Row align="flex-start">
          <Text style={styles.sentence}>
            {entry ? emphasise(entry.sentence, entry.name) : <Strong>{author}</Strong>}
          </Text>
          <View style={styles.stamp}>
            {isPending ? (
              <PendingMark />
            ) : (
              <Text variant="caption" color="secondary" align="right">
                {time.stamp(at)}
              </Text>
            )}
          </View>
        </Row>
        {entry?.details?.map(detail => (
          <Text key={detail} variant="caption" color="secondary" numberOfLines={4}>
            {detail}
          </Text>
        ))}
        {!!text && (
          <View style={entry && [bubble, styles.note]}>
            <Text selectable variant="prose">
              {text}
            </Text>
          </View>
        )}
        {deviceAt !== null && at - deviceAt > NOTICEABLY_LATER && (
          <Text variant="caption" color="secondary">
            {t('workOrders.timeline.doneOffline', {
              time: time.stamp(deviceAt, { midSentence: true }),
            })}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md - 2 },
  rail: { alignItems: 'center' },
  thread: {
    flexGrow: 1,
    width: 2,
    minHeight: 5,
    marginVertical: spacing.xxs,
    borderRadius: 1,
    backgroundColor: colors.handle,
  },
  body: { flex: 1, gap: spacing.xxs, marginBottom: spacing.md - 2 },
  line: { paddingTop: 3 },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.box,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  pending: {
    borderColor: colors.queued,
    borderStyle: 'dashed',
    backgroundColor: colors.queuedFill,
  },
  note: { marginTop: spacing.xs },
  sentence: { flex: 1 },
  stamp: { maxWidth: '42%', paddingTop: spacing.xxs },
});
