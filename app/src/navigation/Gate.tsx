import { useGate } from '../hooks/useSession';
import { MainStack } from './MainStack';

/** Each stage has its own navigator, so Back never crosses from one into another. */
export function Gate() {
  const gate = useGate();
  return <>{gate === 'main' && <MainStack />}</>;
}
