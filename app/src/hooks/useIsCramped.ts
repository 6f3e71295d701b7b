import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True on a small phone, and on any phone once large text leaves as little room. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowScreen;
}
