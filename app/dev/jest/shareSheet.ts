import { waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { fileAt } from '../phoneFiles';

/** Waits for the share sheet to open, and gives the file that it was handed. */
export async function sharedFile() {
  const open = jest.mocked(Share.open);
  await waitFor(() => expect(open).toHaveBeenCalled());
  const { url = '', type } = open.mock.lastCall![0];
  open.mockClear();
  return { name: decodeURI(url.split('/').at(-1)!), type, text: await fileAt(url).text() };
}
