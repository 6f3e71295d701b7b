import { StatusBar } from 'react-native';
import { Gate } from './navigation/Gate';
import { ScreenBoundary } from './navigation/ScreenBoundary';
import { Providers } from './Providers';
import { startStoreOnce } from './redux/startStore';

export function App() {
  return (
    <Providers store={startStoreOnce().store}>
      <StatusBar barStyle="dark-content" />
      <ScreenBoundary>
        <Gate />
      </ScreenBoundary>
    </Providers>
  );
}
