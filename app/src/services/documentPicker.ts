import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

interface PickedDocument {
  name: string;
  /** Some cloud drives don't say. */
  size: number | null;
  /** The bytes stay in native memory, so a large file does not pass through JavaScript. */
  read: () => Promise<Blob>;
}

/** Offers files of every type, since phones label CSV in many ways. Null if none is chosen. */
export async function pickDocument(): Promise<PickedDocument | null> {
  try {
    const [{ name, size, uri }] = await pick();
    return { name: name ?? '', size, read: async () => (await fetch(uri)).blob() };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
