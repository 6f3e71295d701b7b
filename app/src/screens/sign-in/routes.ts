import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Identity } from '../../api/types';

export type SignInRoutes = {
  SignIn: undefined;
  /** `sentAt` is absent when the user brings a code of their own. */
  Code: { identity: Identity; sentAt?: number };
};

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;
