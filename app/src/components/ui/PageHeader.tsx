import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ChevronLeftIcon } from '../icons';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The large title of a tab or a list. */
export function PageHeader({ title, subtitle, onBack, actions }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={onBack} />}
      <HeaderTitles title={title} subtitle={subtitle} variant={onBack ? 'barTitle' : 'pageTitle'} />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, marginTop: spacing.xs, marginHorizontal: spacing.lg },
});
