import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ChevronLeftIcon, XIcon } from '../icons';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  /** A cross suits a form that creates something. */
  leave?: 'back' | 'close';
  actions?: ReactNode;
}

/** The top of a pushed screen. */
export function DetailHeader({ title, subtitle, leave = 'back', actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={leave === 'back' ? ChevronLeftIcon : XIcon}
        label={t(`common.${leave}`)}
        onPress={() => navigation.goBack()}
      />
      <HeaderTitles title={title} subtitle={subtitle} variant="barTitle" style={styles.titles} />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titles: { marginLeft: spacing.xs },
});
