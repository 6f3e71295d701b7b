import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconGlyph } from '../icons';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextLink } from './TextLink';

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; icon?: IconGlyph; onPress: () => void };
  otherAction?: EmptyStateProps['action'];
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'selected',
  action,
  otherAction,
}: EmptyStateProps) {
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
      {otherAction && <TextLink {...otherAction} />}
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
