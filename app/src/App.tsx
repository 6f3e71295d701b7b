import { StatusBar } from 'react-native';
import { Gate } from './navigation/Gate';
import { ScreenBoundary } from './navigation/ScreenBoundary';
import { Providers } from './Providers';

export function App() {
  return (
    <Providers>
      <StatusBar barStyle="dark-content" />
      <ScreenBoundary>
        <Gate />
      </ScreenBoundary>
    </Providers>
  );
}
