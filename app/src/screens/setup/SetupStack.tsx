import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Setup } from './Setup';

const Stack = createNativeStackNavigator();

export function SetupStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Setup" component={Setup} />
    </Stack.Navigator>
  );
}
