import { i18next } from '../i18n';
import { ApiError } from './ApiError';

/** A sentence for the user: ours for a failure that the app detects, else the server's own. */
export function describeError(error: unknown): string {
  return error instanceof ApiError
    ? i18next.t(`failures.${error.code}`, { defaultValue: '' }) || error.message
    : i18next.t('failures.unknown');
}
