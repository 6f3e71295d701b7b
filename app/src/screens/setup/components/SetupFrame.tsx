import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, TextLink } from '../../../components/ui';
import { WelcomeScreen } from '../../../components/welcome/WelcomeScreen';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { useAppSelector } from '../../../redux/hooks';

/** Says who is signed in, since an invitation is missed most often by using another address. */
export function SetupFrame(props: Omit<ComponentProps<typeof WelcomeScreen>, 'foot'>) {
  const { t } = useTranslation();
  const email = useAppSelector(state => state.session.email ?? '');
  const { signOut } = useSessionActions();
  return (
    <WelcomeScreen
      {...props}
      foot={
        <>
          <Footnote>{t('onboarding.signedInAs', { email })}</Footnote>
          <TextLink label={t('onboarding.signOut')} onPress={() => signOut('keep')} />
        </>
      }
    />
  );
}
