import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { ChevronDownIcon, ChevronUpIcon, Icon } from '../../icons';
import { Card } from '../Card';
import { Text } from '../Text';
import { Titles } from '../Titles';
import { Touchable } from '../Touchable';
import { RevealContext } from './useField';

interface Props {
  title?: string;
  /** Lets the section fold, and says how it starts. It unfolds when one of its fields has an error. */
  fold?: 'open' | 'closed';
  /** What a folded section holds, in one line. */
  summary?: string;
  children: ReactNode;
}

export function FormSection({ title = '', fold, summary, children }: Props) {
  const [open, setOpen] = useState(fold !== 'closed');
  const reveal = useCallback(() => setOpen(true), []);
  return (
    <Card>
      {fold ? (
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
          <Titles variant="section" title={title} subtitle={!open && summary} />
          <Icon icon={open ? ChevronUpIcon : ChevronDownIcon} color="muted" />
        </Touchable>
      ) : (
        title !== '' && (
          <Text role="heading" variant="section">
            {title}
          </Text>
        )
      )}
      <View style={[styles.fields, !open && styles.folded]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.target,
    marginVertical: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fields: { gap: spacing.lg - 2, paddingBottom: spacing.xxs },
  folded: { display: 'none' },
});
