import { pick } from '@react-native-documents/picker';

/** Makes this the file that the user picks next. */
export function offerDocument(content: string | Buffer, details = {}) {
  const uri = `data:text/csv;base64,${Buffer.from(content).toString('base64')}`;
  jest
    .mocked(pick)
    .mockResolvedValueOnce([{ name: 'file.csv', size: content.length, uri, ...details }]);
}
