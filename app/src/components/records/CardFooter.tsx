import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { Row } from '../ui';

interface Props {
  children: ReactNode;
}

/** The last line of a card, under a rule, for links whose targets reach the card's edge. */
export function CardFooter({ children }: Props) {
  return (
    <Row spread style={styles.footer}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.target + 1,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
