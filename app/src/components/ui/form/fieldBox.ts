import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';

/** The outline that typed and picked fields share. */
export const fieldBox = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlEdge,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.white, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  // A value that can't be changed must still be easy to read.
  disabled: { borderColor: colors.edge, opacity: 1 },
});
