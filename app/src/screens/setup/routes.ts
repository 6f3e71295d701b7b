import type { Feature } from '../../navigation/routes';
import { AcceptInviteScreen } from './AcceptInviteScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    AcceptInvite: { id: string };
  }
}

export const setup: Feature = { screens: { AcceptInvite: AcceptInviteScreen } };
