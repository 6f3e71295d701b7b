import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { features } from './features';
import { MainTabs } from './MainTabs';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator();

const screens = features.flatMap(
  feature => Object.entries(feature.screens ?? {}) as [string, ComponentType][],
);

// From iOS 26 a drag anywhere goes back by default, even one along a chart or across a photo.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** One stack over all the tabs, so that Back retraces a path through several features. */
export function MainStack() {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={ScreenBoundary}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
