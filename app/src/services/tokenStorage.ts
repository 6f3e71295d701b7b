import EncryptedStorage from 'react-native-encrypted-storage';

/** Tokens name their owner, so that they can never be sent to another server or as someone else. */
export interface StoredTokens {
  serverUrl: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Rejects when the keychain cannot be read just now, as on a locked phone. */
  read(): Promise<StoredTokens | null>;
  write(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'wrenchline.tokens';

export const encryptedTokenStorage: TokenStorage = {
  async read() {
    const text = await EncryptedStorage.getItem(KEY);
    return text ? (JSON.parse(text) as StoredTokens) : null;
  },
  write: tokens => EncryptedStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: () => EncryptedStorage.removeItem(KEY),
};
