import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, spacing } from '../../theme';
import { Row, Text } from '../ui';
import { BAND_OPACITY } from './Bands';

interface Props {
  entries: ({ label: string; color: ColorName; mark: 'line' | 'band' } | false)[];
}

export function Legend({ entries }: Props) {
  return (
    <Row wrap gap="xs" style={styles.legend}>
      {entries.map(
        entry =>
          entry && (
            <Row key={entry.label} style={styles.entry}>
              <View style={[styles[entry.mark], { backgroundColor: colors[entry.color] }]} />
              <Text variant="caption" color="secondary">
                {entry.label}
              </Text>
            </Row>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  entry: { paddingHorizontal: spacing.sm - 2 },
  line: { width: 14, height: 2, borderRadius: 1 },
  band: { width: 14, height: 12, borderRadius: 3, opacity: BAND_OPACITY * 1.5 },
});
