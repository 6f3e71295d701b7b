import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, and pressed and disabled looks. */
export function Touchable({ style, disabled, onPress, ...rest }: TouchableProps) {
  const screen = use(NavigationContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // A second tap can arrive after the first has left the screen, and would open or close another.
      onPress={event => screen?.isFocused() !== false && onPress?.(event)}
      {...rest}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 },
  disabled: { opacity: 0.5 },
});
