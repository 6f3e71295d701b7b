import type { Services } from '../platform/services';
import { version } from '../platform/version';
import { hasAnyOrganization } from '../store/queries/organizations';
import { describeLocation } from '../store/store';
import { reviewSettings } from './review-settings';

const FIRST_SIGN_IN = 'Sign in from the app and create your organisation. You will be its Admin.';

export async function greeting({ settings, store }: Services, address: string): Promise<string> {
  const isNew = !(await hasAnyOrganization(store.read));
  const steps = [...(isNew ? [FIRST_SIGN_IN] : []), ...reviewSettings(settings)];
  return [
    `Wrenchline ${version} is running.`,
    `  Address: ${address}`,
    `  Data:    ${describeLocation(settings.database)}`,
    ...(steps.length > 0 ? ['', 'What to do next:', ...steps.map(step => `  - ${step}`)] : []),
    '',
  ].join('\n');
}
