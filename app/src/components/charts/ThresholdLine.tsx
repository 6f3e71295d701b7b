import { Line } from 'react-native-svg';
import { colors } from '../../theme';
import { ChartLabel } from './ChartLabel';
import { placeLabel } from './placeLabel';
import type { Frame } from './Plot';
import type { Point } from './series';

interface Props {
  frame: Frame;
  /** The trace, which the label keeps clear of. */
  runs: readonly Point[][];
  value: number;
  label?: string;
}

export function ThresholdLine({ frame, runs, value, label }: Props) {
  const level = frame.y(value);
  return (
    <>
      <Line
        x1={frame.left}
        x2={frame.right}
        y1={level}
        y2={level}
        stroke={colors.danger}
        strokeWidth={1.2}
        strokeDasharray="5 4"
      />
      {!!label && (
        <ChartLabel alarm {...placeLabel(frame, runs, value, label)}>
          {label}
        </ChartLabel>
      )}
    </>
  );
}
