import './i18n';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider } from './components/ui';
import { AppLinks } from './navigation/AppLinks';
import { StoreProvider } from './redux/StoreProvider';
import { colors } from './theme';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function Providers({ store, children }: ComponentProps<typeof StoreProvider>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Outside the store, which mounts everything within it afresh at sign-in. */}
        <AppLinks>
          <StoreProvider store={store}>
            <NavigationContainer theme={theme}>
              <KitProvider>{children}</KitProvider>
            </NavigationContainer>
          </StoreProvider>
        </AppLinks>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
