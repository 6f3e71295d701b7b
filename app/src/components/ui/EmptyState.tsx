import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconGlyph } from '../icons';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; icon?: IconGlyph; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone = 'selected', action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl + spacing.sm,
  },
  words: { maxWidth: 300, gap: spacing.xs },
  action: { paddingHorizontal: spacing.xl },
});
