import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { Row, Text } from '../ui';

interface Props {
  label: string;
  /** The width that it starts from. Facts share the rest, and wrap when there is too little. */
  basis: number;
  alarm?: boolean;
  leading?: ReactNode;
  value?: string;
}

/** One of the small columns at the foot of a record's card. */
export function CardFact({ label, basis, alarm, leading, value }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.fact, { flexBasis: basis * fontScale }]}>
      <Text variant="small" weight={alarm ? 'heavy' : 'bold'} color={alarm ? 'danger' : 'muted'}>
        {label}
      </Text>
      <Row gap="xs" style={styles.value}>
        {leading}
        {!!value && (
          <Text
            variant="label"
            weight="bold"
            color={alarm ? 'danger' : 'ink'}
            numberOfLines={2}
            style={styles.text}
          >
            {value}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  value: { minHeight: 22 },
  text: { flexShrink: 1 },
});
