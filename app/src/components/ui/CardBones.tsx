import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Bone } from './Bone';
import { Card } from './Card';
import { Row } from './Row';

interface Props {
  /** The height of the real card, so that nothing jumps when it arrives. */
  height?: number;
}

/** The shape of a card that leads with a tile and two lines. */
export function CardBones({ height }: Props) {
  return (
    <Card style={{ minHeight: height }}>
      <Row gap="md">
        <Bone width={40} height={40} radius={radii.control} />
        <View style={styles.lines}>
          <Bone width="60%" />
          <Bone width="40%" height={11} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
