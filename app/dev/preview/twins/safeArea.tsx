import type { PropsWithChildren } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider as BrowserProvider,
} from 'react-native-safe-area-context';

export * from 'react-native-safe-area-context';

const notchedPhone = { top: 47, right: 0, bottom: 34, left: 0 };

export function SafeAreaProvider({ children }: PropsWithChildren) {
  return (
    <BrowserProvider>
      <SafeAreaInsetsContext value={notchedPhone}>{children}</SafeAreaInsetsContext>
    </BrowserProvider>
  );
}
