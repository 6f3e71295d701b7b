import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, spacing } from '../../theme';

interface Props {
  parts: readonly { count: number; color: ColorName }[];
  /** The count that fills the bar. By default the parts do. */
  outOf?: number;
}

/** Only a picture: the counts belong in text beside it. */
export function Bar({ parts, outOf = sumBy(parts, part => part.count) }: Props) {
  return (
    <View aria-hidden style={styles.track}>
      {parts.map(({ count, color }) => (
        <View
          key={color}
          style={{ width: `${(100 * count) / (outOf || 1)}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
});
