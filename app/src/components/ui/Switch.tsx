import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii, sizes } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const KNOB = 26;
const TRAVEL = 20;
const RIM = 3;

export function Switch({ label, value, onChange, disabled }: Props) {
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 160 }) }] }),
    [value],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, slide]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center' },
  track: {
    width: KNOB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radii.round,
    backgroundColor: colors.controlEdge,
  },
  on: { backgroundColor: colors.brand },
  knob: { width: KNOB, height: KNOB, borderRadius: radii.round, backgroundColor: colors.white },
});
