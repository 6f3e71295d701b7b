import { SIGN_IN_CODE_DIGITS } from '@domain/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArrowRightIcon } from '../../components/icons';
import { Button, Card, Footnote, Row, showToast, Strong, TextLink } from '../../components/ui';
import { WelcomeScreen } from '../../components/welcome/WelcomeScreen';
import { useUnlessBusy } from '../../hooks/useUnlessBusy';
import { useAppDispatch } from '../../redux/hooks';
import { sendCode, signIn } from '../../redux/session/thunks';
import { colors, spacing } from '../../theme';
import { CodeInput } from './components/CodeInput';
import { CodeStatus } from './components/CodeStatus';
import { describeSignInError } from './describeSignInError';
import type { SignInProps } from './routes';

export function CodeScreen({ route, navigation }: SignInProps<'Code'>) {
  const { identity, sentAt } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const [busyWith, setBusyWith] = useState<'verify' | 'resend'>();
  const unlessBusy = useUnlessBusy();
  const wasMailed = sentAt !== undefined;

  const run = (step: typeof busyWith, action: () => Promise<void>) =>
    unlessBusy(async () => {
      setBusyWith(step);
      setProblem(undefined);
      await action().catch(error => setProblem(describeSignInError(error)));
      setBusyWith(undefined);
    });

  function type(digits: string) {
    setCode(digits);
    setProblem(undefined);
    if (digits.length === SIGN_IN_CODE_DIGITS && digits !== code) {
      verify(digits);
    }
  }

  function verify(digits = code) {
    if (digits.length < SIGN_IN_CODE_DIGITS) {
      setProblem(t('signIn.code.incomplete'));
    } else {
      run('verify', () => dispatch(signIn(identity, digits)));
    }
  }

  const resend = () =>
    run('resend', async () => {
      await dispatch(sendCode(identity));
      setCode('');
      navigation.setParams({ sentAt: Date.now() });
      showToast({ tone: 'success', title: t('signIn.code.resent') });
    });

  return (
    <WelcomeScreen
      onBack={navigation.goBack}
      title={t(wasMailed ? 'signIn.code.title' : 'signIn.code.givenTitle')}
      subtitle={
        <>
          {t(wasMailed ? 'signIn.code.subtitle' : 'signIn.code.givenSubtitle')}
          {'\n'}
          <Strong color="brand">{identity.email}</Strong>
        </>
      }
      foot={wasMailed && <Footnote>{t('signIn.code.help')}</Footnote>}
    >
      <Card style={styles.card}>
        <CodeInput value={code} invalid={!!problem} onChange={type} onSubmit={verify} />
        <CodeStatus sentAt={sentAt} problem={problem} />
        <Row style={styles.links}>
          <View style={styles.link}>
            <TextLink label={t('signIn.code.resend')} disabled={!!busyWith} onPress={resend} />
          </View>
          <View style={styles.separator} />
          <View style={styles.link}>
            <TextLink label={t('signIn.code.changeEmail')} onPress={navigation.goBack} />
          </View>
        </Row>
      </Card>
      <Button
        label={t('signIn.code.submit')}
        trailingIcon={ArrowRightIcon}
        loading={busyWith === 'verify'}
        onPress={verify}
      />
    </WelcomeScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs + 2 },
  links: { paddingTop: spacing.xs + 2, borderTopWidth: 1, borderTopColor: colors.divider },
  link: { flex: 1 },
  separator: { width: 1, height: spacing.xl, backgroundColor: colors.edge },
});
