import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon, type IconGlyph } from '../icons';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon: IconGlyph;
  color?: ColorName;
  children: string;
}

/** A short remark led by a small icon of its colour. */
export function IconText({ icon, color = 'secondary', children }: Props) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon icon={icon} color={color} size={15} />
      <Text variant="meta" color={color} style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
