import { StyleSheet } from 'react-native';
import { CircleCheckIcon } from '../../../components/icons';
import { IconTile, Row, Titles } from '../../../components/ui';
import { spacing } from '../../../theme';

interface Props {
  title: string;
  message: string;
}

/** Stands in a card that has, happily, nothing to list. */
export function QuietRow({ title, message }: Props) {
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={CircleCheckIcon} tone="success" />
      <Titles variant="value" title={title} subtitle={message} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg - 2 },
});
