import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ChevronLeftIcon } from '../icons';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The large title of a tab or a list. */
export function PageHeader({ title, onBack, actions }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={onBack} />}
      <Text
        role="heading"
        variant={onBack ? 'barTitle' : 'pageTitle'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, marginTop: spacing.xs, marginHorizontal: spacing.lg },
  title: { flex: 1 },
});
