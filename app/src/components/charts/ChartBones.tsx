import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Bone, Card, Divider, Row } from '../ui';
import { CHART_HEIGHTS } from './SensorChart';

/** The shape of a card with a heading, a chart and its figures. */
export function ChartBones() {
  return (
    <Card>
      <View style={styles.heading}>
        <Bone width="45%" height={16} />
        <Bone width="32%" height={11} />
      </View>
      <Bone height={CHART_HEIGHTS.full} />
      <Divider />
      <Row spread>
        <Bone width="28%" height={36} />
        <Bone width="28%" height={36} />
        <Bone width="28%" height={36} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.xs },
});
