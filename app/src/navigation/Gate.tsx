import { useGate } from '../hooks/useSession';
import { SetupStack } from '../screens/setup/SetupStack';
import { SignInStack } from '../screens/sign-in/SignInStack';
import { MainStack } from './MainStack';

const stages = { 'signed-out': SignInStack, setup: SetupStack, main: MainStack };

/** Each stage has its own navigator, so Back never crosses from one into another. */
export function Gate() {
  const Stage = stages[useGate()];
  return <Stage />;
}
