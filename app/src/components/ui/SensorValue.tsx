import type { ColorName } from '../../theme';
import { formatNumber } from '../../utils';
import { Text } from './Text';

interface Props {
  value: number;
  unit: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

/** A heavy number with its unit in smaller type. */
export function SensorValue({ value, unit, size = 'small', color }: Props) {
  const large = size === 'large';
  return (
    <Text variant={large ? 'display' : 'cardTitle'} color={color} numberOfLines={1}>
      {formatNumber(value)}
      <Text variant={large ? 'value' : 'pill'} color={color}>{`\u00A0${unit}`}</Text>
    </Text>
  );
}
