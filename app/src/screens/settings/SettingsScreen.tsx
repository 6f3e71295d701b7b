import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { version as appVersion } from '../../../package.json';
import { expectApiError } from '../../api/ApiError';
import { useServerHealth } from '../../api/settings';
import { ChevronRightIcon, Icon, ServerIcon } from '../../components/icons';
import {
  Avatar,
  Card,
  Footnote,
  MenuRow,
  OfflineBanner,
  PageHeader,
  Row,
  RowsCard,
  Screen,
  ScrollBody,
  SectionHeader,
  Titles,
} from '../../components/ui';
import { useMember, useServerUrl } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { enumLabel } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { NotificationSettings } from './components/NotificationSettings';
import { OrganizationSettings } from './components/OrganizationSettings';
import { SignOutRow } from './components/SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useMember();
  const serverUrl = useServerUrl();
  const version = useServerHealth().data?.version;
  const { reloadAccount } = useSessionActions();
  const refresh = useCallback(() => reloadAccount().catch(expectApiError), [reloadAccount]);

  // No live hint tells of an invitation, since it comes from another organisation.
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  return (
    <Screen>
      <PageHeader title={t('settings.title')} />
      <OfflineBanner />
      <ScrollBody onRefresh={refresh}>
        <Card onPress={() => navigation.navigate('ProfileForm')}>
          <Row gap="md">
            <Avatar name={member.displayName} size="large" />
            <Titles
              title={member.displayName}
              subtitle={`${enumLabel('role', member.role)}\n${member.email}`}
            />
            <Icon icon={ChevronRightIcon} color="muted" size={18} />
          </Row>
        </Card>
        <SectionHeader title={t('settings.notifications.title')} />
        <NotificationSettings />
        <SectionHeader title={t('settings.organization.title')} />
        <OrganizationSettings />
        <SectionHeader title={t('settings.server.title')} />
        <RowsCard>
          <MenuRow
            icon={ServerIcon}
            label={serverUrl ?? ''}
            detail={version && t('settings.server.version', { version })}
          />
        </RowsCard>
        <RowsCard>
          <SignOutRow />
        </RowsCard>
        <Footnote>{t('settings.appVersion', { version: appVersion })}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
