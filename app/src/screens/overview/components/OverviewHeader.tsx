import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BellIcon } from '../../../components/icons';
import { Avatar, IconButton, Row, Titles, Touchable } from '../../../components/ui';
import { useUnreadCount } from '../../../hooks/useNotifications';
import { useMember } from '../../../hooks/useSession';
import { useTime } from '../../../hooks/useTime';
import { enumLabel } from '../../../i18n';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils';

export function OverviewHeader() {
  const { t } = useTranslation();
  const { organization, role, displayName } = useMember();
  const openTab = useOpenTab();
  const time = useTime();
  const unread = useUnreadCount();

  return (
    <Row style={styles.header}>
      <Titles
        title={organization.name}
        subtitle={joinFacts(enumLabel('role', role), time.pattern(time.now, 'ddd D MMM'))}
      />
      <IconButton
        icon={BellIcon}
        badge={unread}
        label={t('overview.bell', { count: unread })}
        onPress={() => openTab('Notifications')}
      />
      <Touchable aria-label={t('overview.profile')} onPress={() => openTab('Settings')}>
        <Avatar size="large" name={displayName} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md - 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs + 2,
    paddingBottom: spacing.sm,
  },
});
