import type { WorkOrder } from '@domain/api/work-orders';
import { StyleSheet, View } from 'react-native';
import { PriorityPill, sourceMark, StatusPill } from '../../../components/records';
import { Pill, Row, Text } from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { spacing } from '../../../theme';

interface Props {
  order: WorkOrder;
}

export function Headline({ order: { title, status, priority, source } }: Props) {
  return (
    <View style={styles.headline}>
      <Text selectable role="heading" variant="headline">
        {title}
      </Text>
      <Row wrap style={styles.pills}>
        <StatusPill size="large" status={status} />
        <PriorityPill size="large" priority={priority} />
        {source !== 'manual' && (
          <Pill
            size="large"
            tone="selected"
            icon={sourceMark(source)?.icon}
            label={enumLabel('source', source)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm, paddingVertical: spacing.xxs },
  pills: { gap: spacing.sm - 2 },
});
