import { Line } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import type { Frame } from './Plot';

interface Props {
  frame: Frame;
  value: number;
  label?: string;
}

export function ThresholdLine({ frame: { y, left, right }, value, label }: Props) {
  const level = y(value);
  const labelAt = level < LABEL_HEIGHT + spacing.xs ? level + LABEL_HEIGHT : level - spacing.xs - 2;
  return (
    <>
      <Line
        x1={left}
        x2={right}
        y1={level}
        y2={level}
        stroke={colors.danger}
        strokeWidth={1.2}
        strokeDasharray="5 4"
      />
      {!!label && (
        <ChartLabel alarm x={left && left + spacing.xs} y={labelAt}>
          {label}
        </ChartLabel>
      )}
    </>
  );
}
