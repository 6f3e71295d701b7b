import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnencrypted, parseServerAddress } from '../../api/serverAddress';
import { ArrowRightIcon, InfoIcon, MailIcon, ServerIcon } from '../../components/icons';
import {
  Button,
  Dialog,
  Footnote,
  FormSection,
  Notice,
  TextField,
  TextLink,
} from '../../components/ui';
import { WelcomeScreen } from '../../components/welcome/WelcomeScreen';
import { useJoinLink } from '../../hooks/useJoinLink';
import { useSpoken } from '../../hooks/useSpoken';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme';
import type { SignInProps } from './routes';
import { useSignInForm } from './useSignInForm';

export function SignInScreen({ navigation }: SignInProps<'SignIn'>) {
  const { t } = useTranslation();
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const { form, busyWith, proceed } = useSignInForm(params => navigation.navigate('Code', params));
  const problem = form.formState.errors.root?.message;
  const serverUrl = parseServerAddress(form.watch('serverUrl'));

  const [offer, setOffer] = useState({ server: '', isOpen: false });
  const closeOffer = () => setOffer({ ...offer, isOpen: false });
  useSpoken(problem);
  useJoinLink(server => {
    navigation.popTo('SignIn');
    setOffer({ server, isOpen: true });
  });

  function takeOffer() {
    form.setValue('serverUrl', offer.server, { shouldValidate: true });
    closeOffer();
  }

  return (
    <WelcomeScreen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      foot={<Footnote>{t('signIn.help')}</Footnote>}
    >
      <FormSection>
        {hasExpired && <Notice tone="warning" icon={InfoIcon} message={t('signIn.expired')} />}
        <TextField
          control={form.control}
          name="serverUrl"
          label={t('signIn.server')}
          placeholder={t('signIn.serverPlaceholder')}
          hint={serverUrl && isUnencrypted(serverUrl) ? t('signIn.serverUnencrypted') : undefined}
          icon={ServerIcon}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          icon={MailIcon}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => busyWith ?? proceed('mail')}
        />
        {!!problem && (
          <View role="alert" aria-live="polite">
            <Notice message={problem} />
          </View>
        )}
      </FormSection>
      <View style={styles.actions}>
        <Button
          label={t('signIn.sendCode')}
          trailingIcon={ArrowRightIcon}
          loading={busyWith === 'mail'}
          disabled={!!busyWith}
          onPress={() => proceed('mail')}
        />
        <TextLink
          label={t('signIn.haveCode')}
          disabled={!!busyWith}
          onPress={() => proceed('given')}
        />
      </View>
      <Dialog
        visible={offer.isOpen}
        icon={ServerIcon}
        title={t('signIn.join.title')}
        message={t('signIn.join.message', { server: offer.server })}
        confirmLabel={t('signIn.join.confirm')}
        onConfirm={takeOffer}
        onCancel={closeOffer}
      />
    </WelcomeScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
