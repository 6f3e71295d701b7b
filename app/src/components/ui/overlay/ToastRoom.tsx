import { type ReactNode, useSyncExternalStore } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { spacing } from '../../../theme';
import { toastStore } from './toast';

interface Props {
  /** What the toast may cover. */
  children: ReactNode;
}

const failureHeight = () => (toastStore.get()?.tone === 'danger' ? toastStore.getHeight() : 0);

/** Sits under a form's header, and moves the fields down while a failure's toast shows there. */
export function ToastRoom({ children }: Props) {
  const height = useSyncExternalStore(toastStore.subscribe, failureHeight);
  const room = height && height + spacing.sm;
  const style = useAnimatedStyle(() => ({ minHeight: withTiming(room) }), [room]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
