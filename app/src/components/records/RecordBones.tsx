import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Bone, Card, Divider, Row } from '../ui';

/** The shape of a record's card: two lines over three facts. */
export function RecordBones() {
  return (
    <Card>
      <View style={styles.lines}>
        <Row spread>
          <Bone width="58%" height={16} />
          <Bone width={64} height={22} radius={radii.round} />
        </Row>
        <Bone width="48%" height={12} />
      </View>
      <Divider />
      <Row spread>
        {[56, 96, 104].map(width => (
          <View key={width} style={styles.lines}>
            <Bone width={40} height={11} />
            <Bone width={width} height={20} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm - 1 },
});
