import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Bone, RowsCard, TileBones } from '../../../components/ui';
import { spacing } from '../../../theme';

/** The shape of a heading over a card of three rows. */
export function SectionBones() {
  return (
    <View>
      <View style={styles.row}>
        <Bone onPage width="34%" height={20} />
      </View>
      <RowsCard>
        {range(3).map(row => (
          <View key={row} style={styles.row}>
            <TileBones />
          </View>
        ))}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md + 1 },
});
