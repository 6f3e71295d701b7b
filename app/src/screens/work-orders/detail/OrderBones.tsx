import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Bone, CardBones, FactGrid, Row } from '../../../components/ui';
import { radii, spacing } from '../../../theme';

/** The shape that every order has: a headline, two pills and its facts. */
export function OrderBones() {
  return (
    <>
      <Bone onPage width="80%" height={28} />
      <Row>
        <Bone onPage width={84} height={26} radius={radii.round} />
        <Bone onPage width={68} height={26} radius={radii.round} />
      </Row>
      <FactGrid>
        {range(6).map(fact => (
          <View key={fact} style={styles.fact}>
            <Bone onPage width="30%" height={12} />
            <Bone onPage width="70%" height={18} />
          </View>
        ))}
      </FactGrid>
      <CardBones height={130} />
    </>
  );
}

const styles = StyleSheet.create({
  fact: { width: '48.5%', gap: spacing.sm },
});
