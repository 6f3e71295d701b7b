import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Icon, PlusIcon } from '../icons';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

interface Props {
  label: string;
  onPress: () => void;
}

const HALO = 5;

/** Floats over the bottom right of its screen. */
export function AddButton({ label, onPress }: Props) {
  const bottom = useBottomInset() + spacing.xl - HALO;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.halo, { bottom }]}>
      <View style={styles.square}>
        <Gradient name="add" radius={radii.card} />
        <Icon icon={PlusIcon} color="inverse" size={28} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    right: spacing.lg - HALO,
    padding: HALO - 1,
    borderRadius: radii.card + HALO,
    borderWidth: 1,
    borderColor: colors.white,
    backgroundColor: colors.halo,
    boxShadow: shadows.add,
  },
  square: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
