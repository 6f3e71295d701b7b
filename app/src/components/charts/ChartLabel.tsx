import { Text } from 'react-native-svg';
import { colors, fonts, typography } from '../../theme';

interface Props {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  alarm?: boolean;
  children: string;
}

export const LABEL_HEIGHT = typography.small.lineHeight;

/** SVG text can't be measured before it is drawn; this errs on the wide side for Lato. */
export const labelWidth = (text: string) => text.length * typography.small.fontSize * 0.56;

export function ChartLabel({ x, y, anchor = 'start', alarm, children }: Props) {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={typography.small.fontSize}
      fontFamily={alarm ? fonts.heavy : fonts.bold}
      // On iOS, SVG text takes the face by its weight, whichever one the family names.
      fontWeight={alarm ? '900' : '700'}
      fill={alarm ? colors.danger : colors.secondary}
    >
      {children}
    </Text>
  );
}
