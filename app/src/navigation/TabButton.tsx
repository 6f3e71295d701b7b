import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/icons';
import { Badge, Text, Touchable } from '../components/ui';
import { colors, radii, spacing } from '../theme';
import type { Tab } from './routes';

interface Props extends Pick<Tab, 'icon' | 'useUnreadCount'> {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, useUnreadCount = () => 0, selected, onPress }: Props) {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const color = selected ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('navigation.withUnread', { label, count }) : label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.capsule, selected && styles.selected]}>
        <Icon icon={icon} size={22} color={color} />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text
        variant="small"
        weight={selected ? 'heavy' : 'bold'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  capsule: {
    width: 50,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.bar,
  },
  selected: { backgroundColor: colors.selection },
  badge: { position: 'absolute', top: -spacing.xxs, left: 27 },
});
