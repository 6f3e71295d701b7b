import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from './CodeScreen';
import type { SignInRoutes } from './routes';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
