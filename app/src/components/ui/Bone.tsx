import { type DimensionValue, View } from 'react-native';
import { colors, radii } from '../../theme';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  /** For one that lies on the page, where a card's grey would not show. */
  onPage?: boolean;
}

/** One grey shape of a `Skeleton`. */
export function Bone({ width = '100%', height = 14, radius = radii.bone, onPage }: Props) {
  const backgroundColor = onPage ? colors.pageBone : colors.bone;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}
