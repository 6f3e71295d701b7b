import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { CheckIcon, Icon } from '../icons';

interface Props {
  checked: boolean;
  /** For a choice of one. */
  round?: boolean;
}

/** The mark alone. The row around it is the control, and carries the role and the state. */
export function Checkbox({ checked, round }: Props) {
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={CheckIcon} color="inverse" size={15} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bone + 1,
    borderWidth: 1.5,
    borderColor: colors.controlEdge,
    backgroundColor: colors.white,
  },
  round: { borderRadius: radii.round },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
