import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SetupScreen } from './SetupScreen';

const Stack = createNativeStackNavigator();

export function SetupStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Setup" component={SetupScreen} />
    </Stack.Navigator>
  );
}
