import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ChevronRightIcon, Icon } from '../icons';
import { Text, Touchable } from '../ui';

interface Props {
  label: string | null;
  onPress: () => void;
}

/** A value that leads to its record. It is a full target, yet takes one line's room. */
export function RecordLink({ label, onPress }: Props) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text variant="value" color="brand" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRightIcon} color="brand" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.target,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    zIndex: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
