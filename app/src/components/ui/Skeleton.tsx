import { Fragment, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../theme';
import { CardBones } from './CardBones';

interface Props {
  /** How many times the children repeat. */
  count?: number;
  children?: ReactNode;
}

/** Pulses the shapes of what is loading. */
export function Skeleton({ count = 1, children = <CardBones /> }: Props) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 550 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      style={[styles.stack, pulse]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
