import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LogOutIcon } from '../../../components/icons';
import { attempt, Button, MenuRow, Sheet, Text } from '../../../components/ui';
import { useConnection } from '../../../hooks/useConnection';
import { useSessionActions } from '../../../hooks/useSessionActions';

export function SignOutRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.signOut' });
  const { signOut } = useSessionActions();
  const { waitingCount, notSentCount } = useConnection();
  const [isAsking, setAsking] = useState(false);
  const count = waitingCount + notSentCount;

  function leave(unsentChanges: 'keep' | 'discard') {
    setAsking(false);
    attempt(() => signOut(unsentChanges));
  }

  return (
    <>
      <MenuRow destructive icon={LogOutIcon} label={t('action')} onPress={() => setAsking(true)} />
      <Sheet visible={isAsking} title={t('title')} onClose={() => setAsking(false)}>
        <Text color="secondary" align="center">
          {count > 0 ? t('unsent', { count }) : t('message')}
        </Text>
        <Button label={t(count > 0 ? 'keep' : 'action')} onPress={() => leave('keep')} />
        {count > 0 && (
          <Button variant="dangerQuiet" label={t('discard')} onPress={() => leave('discard')} />
        )}
      </Sheet>
    </>
  );
}
