import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Bone } from './Bone';
import { Card } from './Card';
import { Row } from './Row';

interface Props {
  /** The height of the real card, so that nothing jumps when it arrives. */
  height?: number;
}

const HEAD_HEIGHT = 70;
const LINE_HEIGHT = 14;

/** The shape of a row that leads with a tile and two lines. */
export function TileBones() {
  return (
    <Row gap="md">
      <Bone width={40} height={40} radius={radii.control} />
      <View style={styles.lines}>
        <Bone width="60%" />
        <Bone width="40%" height={11} />
      </View>
    </Row>
  );
}

/** The shape of a card that leads with a tile, over as many lines as its height holds. */
export function CardBones({ height = HEAD_HEIGHT }: Props) {
  const length = Math.floor((height - HEAD_HEIGHT) / (LINE_HEIGHT + spacing.md));
  return (
    <Card style={[styles.card, { minHeight: height }]}>
      <TileBones />
      {Array.from({ length }, (_, line) => (
        <Bone key={line} width={line === length - 1 ? '72%' : '100%'} height={LINE_HEIGHT} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-around' },
  lines: { flex: 1, gap: spacing.sm },
});
