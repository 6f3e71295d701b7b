// What a phone provides and Node doesn't. Each library's own mock is used where it has one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { files } from '../phoneFiles';

const mockKeychain = new Map<string, string>();

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(async key => mockKeychain.get(key) ?? null),
  setItem: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  removeItem: jest.fn(async key => void mockKeychain.delete(key)),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...require('../preview/twins/documentPicker'),
  pick: jest.fn(),
}));
jest.mock('react-native-file-access', () => require('../phoneFiles'));
jest.mock('react-native-image-picker', () => require('./imagePicker'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheet'));
require('@shopify/flash-list/jestSetup');

Object.assign(globalThis, { WebSocket: require('ws') });

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // Replies from a real server arrive between a test's steps, where no act() can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockKeychain.clear();
  files.clear();
  await AsyncStorage.clear();
});
