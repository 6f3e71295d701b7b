import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListChecksIcon, XIcon } from '../../../components/icons';
import { Button, IconButton, Row, Text } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { spacing } from '../../../theme';
import type { Selection } from '../useSelection';

export function SelectionHeader({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const { count, isEverything, leave, selectAll, selectNone } = selection;
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon={XIcon} label={t('notifications.leaveSelection')} onPress={leave} />
      <Text role="heading" aria-live="polite" variant="greeting" style={styles.title}>
        {t('notifications.selected', { count })}
      </Text>
      <Button
        size="small"
        variant="glass"
        icon={useIsCramped() ? undefined : ListChecksIcon}
        label={t(isEverything ? 'notifications.selectNone' : 'notifications.selectAll')}
        onPress={isEverything ? selectNone : selectAll}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginHorizontal: spacing.lg },
  title: { flex: 1 },
});
