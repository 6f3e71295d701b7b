import { SIGN_IN_CODE_LIFETIME } from '@domain/api/accounts';
import { MINUTE } from '@domain/durations';
import { issueHostCode } from '../features/accounts/issue-host-code';
import { readSettings } from '../platform/settings';
import { readEmail, withServices } from './installation';

/** Standard output gets the code alone, for scripts. */
export async function signInCode(address: string): Promise<void> {
  const email = readEmail(address);
  const settings = readSettings(process.env);
  console.log(await withServices(settings, services => issueHostCode(services, email)));
  console.error(
    `In the app, enter ${email} and choose "I have a code". ` +
      `It works once, within ${SIGN_IN_CODE_LIFETIME / MINUTE} minutes.`,
  );
}
