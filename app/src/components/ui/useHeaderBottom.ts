import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

/** Where a screen's header ends, for what floats just under it. */
export function useHeaderBottom(): number {
  return Math.max(useSafeAreaInsets().top, spacing.sm) + sizes.target + spacing.md;
}
