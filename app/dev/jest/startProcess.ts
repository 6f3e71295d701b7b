import AsyncStorage from '@react-native-async-storage/async-storage';
import { mapValues } from 'es-toolkit';
import { send } from '../../src/api/http';
import { startStore } from '../../src/redux/startStore';
import { encryptedTokenStorage } from '../../src/services/tokenStorage';

const never = () => new Promise(() => {});

/** The app's data layer. Once killed it stores nothing, sends nothing and hears no reply. */
export function startProcess({
  storage = AsyncStorage,
  tokenStorage = encryptedTokenStorage,
  ...parts
} = {}) {
  let isDead = false;
  const untilKilled =
    call =>
    (...args) =>
      isDead ? never() : call(...args).finally(() => isDead && never());

  const { store, stop } = startStore({
    ...parts,
    storage: mapValues(storage, untilKilled),
    tokenStorage: mapValues(tokenStorage, untilKilled),
    network: untilKilled(send),
  });

  function kill() {
    isDead = true;
    stop();
  }
  return { store, kill };
}
