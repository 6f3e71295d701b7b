import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { formatNumber } from '../../../utils';

interface Props {
  counts: [label: string, count: number][];
}

export function Tally({ counts }: Props) {
  return (
    <Row align="flex-start">
      {counts.map(([label, count], position) => (
        <View accessible key={label} aria-label={`${label}: ${count}`} style={styles.count}>
          <Text
            variant="greeting"
            color={position === 0 ? 'brand' : 'ink'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(count)}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, alignItems: 'center' },
});
