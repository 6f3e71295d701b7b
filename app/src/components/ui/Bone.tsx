import { type DimensionValue, View } from 'react-native';
import { colors, radii } from '../../theme';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One grey shape of a `Skeleton`. */
export function Bone({ width = '100%', height = 14, radius = radii.bone }: Props) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.bone }} />;
}
