import { audit } from '../screens/audit/routes';
import { notSent } from '../screens/not-sent/routes';
import { setup } from '../screens/setup/routes';
import type { Feature } from './routes';

/** In the order of the tab bar and the More sheet. */
export const features: Feature[] = [audit, setup, notSent];
