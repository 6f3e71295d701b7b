import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChevronLeftIcon } from '../icons';
import { IconButton, Screen, ScrollBody, Text } from '../ui';
import { Brand } from './Brand';

interface Props {
  title?: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Sits at the foot of the page. */
  foot?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs. */
export function WelcomeScreen({ title, subtitle, onBack, foot, children }: Props) {
  const { t } = useTranslation();
  return (
    <Screen backdrop="signIn">
      <ScrollBody>
        {onBack && <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={onBack} />}
        <View style={styles.content}>
          <Brand />
          {!!title && (
            <View style={styles.titles}>
              <Text role="heading" variant="pageTitle">
                {title}
              </Text>
              <Text variant="input" color="secondary">
                {subtitle}
              </Text>
            </View>
          )}
          {children}
        </View>
        <View style={styles.foot}>{foot}</View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.lg },
  titles: { gap: spacing.xs + 2, paddingTop: spacing.xs + 2 },
  foot: { alignItems: 'center', paddingHorizontal: spacing.lg },
});
