import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeader({ title, count, action }: Props) {
  return (
    <Row spread style={styles.header}>
      <Row style={styles.title}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="section" weight="bold" color="muted">
            {count}
          </Text>
        )}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target, which already parts it from the card below.
  header: { minHeight: sizes.target, marginBottom: -spacing.md + spacing.xxs },
  title: { flexShrink: 1 },
});
