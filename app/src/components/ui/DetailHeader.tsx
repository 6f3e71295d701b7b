import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChevronLeftIcon, XIcon } from '../icons';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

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
      <View style={styles.titles}>
        <Text role="heading" variant="barTitle" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="meta" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titles: { flex: 1, marginLeft: spacing.xs },
});
