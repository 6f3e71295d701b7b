import { email } from '@domain/api/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { expectApiError } from '../../api/ApiError';
import { isUnencrypted, parseServerAddress } from '../../api/serverAddress';
import { useZodForm } from '../../components/ui';
import { useServerUrl } from '../../hooks/useSession';
import { useUnlessBusy } from '../../hooks/useUnlessBusy';
import { i18next } from '../../i18n';
import { useAppDispatch } from '../../redux/hooks';
import { checkServer, sendCode } from '../../redux/session/thunks';
import { describeSignInError } from './describeSignInError';
import type { SignInRoutes } from './routes';

type CodeSource = 'mail' | 'given';

const schema = z.object({
  serverUrl: z
    .string()
    .transform(parseServerAddress)
    .pipe(z.string({ error: () => i18next.t('signIn.serverInvalid') })),
  email: z
    .string()
    .transform(text => email.safeParse(text).data)
    .pipe(z.string({ error: () => i18next.t('signIn.emailInvalid') })),
});

export function useSignInForm(onReady: (params: SignInRoutes['Code']) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { serverUrl: useServerUrl() ?? '', email: '' });
  const [busyWith, setBusyWith] = useState<CodeSource>();
  const unlessBusy = useUnlessBusy();

  function showProblem(error: unknown, serverUrl: string) {
    const { kind } = expectApiError(error);
    if (kind === 'refused') {
      form.setError('root', { message: describeSignInError(error) });
    } else if (kind === 'unreachable' && isUnencrypted(serverUrl)) {
      // A phone reports its own refusal of plain HTTP as it does any other network error.
      form.setError('serverUrl', { message: t('signIn.serverNeedsHttps') });
    } else {
      const key = kind === 'unreachable' ? 'signIn.serverUnreachable' : 'signIn.serverForeign';
      form.setError('serverUrl', { message: t(key) });
    }
  }

  const proceed = (source: CodeSource) =>
    unlessBusy(
      form.handleSubmit(async identity => {
        setBusyWith(source);
        try {
          // First, so that a mistyped address never learns the email.
          await dispatch(checkServer(identity.serverUrl));
          if (source === 'mail') {
            await dispatch(sendCode(identity));
          }
          onReady({ identity, sentAt: source === 'mail' ? Date.now() : undefined });
        } catch (error) {
          showProblem(error, identity.serverUrl);
        } finally {
          setBusyWith(undefined);
        }
      }),
    );

  return { form, busyWith, proceed };
}
