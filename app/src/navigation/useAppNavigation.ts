import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { StackRoutes, TabRoutes } from './routes';

/** Pushes any feature's screen over the present one, and goes back. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

/** Switches to a tab from anywhere, closing the screens pushed over the tabs. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return useCallback(
    <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) =>
      navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true })),
    [navigation],
  );
}
