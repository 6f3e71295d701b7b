import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditProfile } from '../../../api/settings';
import { BellIcon, BellOffIcon, InfoIcon, MailIcon } from '../../../components/icons';
import { attempt, Button, MenuRow, Notice, RowsCard, Switch } from '../../../components/ui';
import { usePush } from '../../../hooks/usePush';
import { useAccount, useMember } from '../../../hooks/useSession';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { spacing } from '../../../theme';

export function NotificationSettings() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.notifications' });
  const push = usePush();
  const canMail = useAccount()?.canMail;
  const { alertMail } = useMember();
  const { reloadAccount } = useSessionActions();
  const [editProfile] = useEditProfile();
  const [beingSaved, setBeingSaved] = useState<boolean>();

  const setAlertMail = (wanted: boolean) =>
    attempt(async () => {
      setBeingSaved(wanted);
      try {
        await editProfile({ alertMail: wanted });
        await reloadAccount();
      } finally {
        setBeingSaved(undefined);
      }
    });

  return (
    <RowsCard>
      {push.state === 'denied' ? (
        <View style={styles.group}>
          <MenuRow icon={BellOffIcon} label={t('denied')} detail={t('deniedDetail')} />
          <Button
            size="small"
            variant="quiet"
            label={t('openSystemSettings')}
            onPress={push.openSystemSettings}
          />
        </View>
      ) : (
        <MenuRow
          icon={BellIcon}
          label={t('push')}
          detail={t('pushDetail')}
          trailing={
            <Switch label={t('push')} value={push.state === 'on'} onChange={push.setEnabled} />
          }
        />
      )}
      <View style={styles.group}>
        <MenuRow
          icon={MailIcon}
          label={t('mail')}
          detail={t('mailDetail')}
          trailing={
            <Switch
              label={t('mail')}
              value={beingSaved ?? alertMail}
              disabled={beingSaved !== undefined}
              onChange={setAlertMail}
            />
          }
        />
        {canMail && alertMail ? (
          <Notice tone="brand" icon={InfoIcon} message={t('closedApp')} />
        ) : (
          <Notice
            tone="warning"
            message={t(canMail ? 'closedAppWithoutMail' : 'serverWithoutMail')}
          />
        )}
      </View>
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.lg },
});
