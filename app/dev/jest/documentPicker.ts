import { pick } from '@react-native-documents/picker';

/** Makes this the file that the user picks next. */
export function offerDocument(text: string, details = {}) {
  const uri = `data:text/csv;base64,${Buffer.from(text).toString('base64')}`;
  jest
    .mocked(pick)
    .mockResolvedValueOnce([{ name: 'file.csv', size: text.length, uri, ...details }]);
}
