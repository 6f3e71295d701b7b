import { Circle } from 'react-native-svg';
import { type ColorName, colors } from '../../theme';
import type { Frame } from './Plot';
import type { Point } from './series';

interface Props {
  frame: Frame;
  point: Point;
  color: ColorName;
  /** A ring, for where a line stops or starts again. */
  hollow?: boolean;
}

export function Marker({ frame: { x, y }, point, color, hollow }: Props) {
  return (
    <Circle
      cx={x(point.at)}
      cy={y(point.value)}
      r={hollow ? 2.8 : 5}
      fill={hollow ? colors.white : colors[color]}
      stroke={hollow ? colors[color] : colors.white}
      strokeWidth={1.6}
    />
  );
}
