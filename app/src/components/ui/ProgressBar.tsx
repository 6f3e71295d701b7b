import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** What a screen reader says in place of the percentage. */
  valueText?: string;
}

export function ProgressBar({ label, share, valueText }: Props) {
  const percent = Math.floor(Math.min(1, share) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.edge },
  fill: { height: spacing.sm, borderRadius: radii.round, backgroundColor: colors.brand },
});
