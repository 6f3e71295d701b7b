import { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { i18next } from '../../i18n';

export function describeSignInError(error: unknown): string {
  switch (error instanceof ApiError && error.code) {
    case 'mail_not_configured':
      return i18next.t('signIn.noMail');
    case 'wrong_code':
      return i18next.t('signIn.code.wrong');
    default:
      return describeError(error);
  }
}
