// A browser has no keychain, so the preview keeps its tokens unencrypted.
const entry = (key: string) => `keychain:${key}`;

export default {
  getItem: async (key: string) => localStorage.getItem(entry(key)),
  setItem: async (key: string, value: string) => localStorage.setItem(entry(key), value),
  removeItem: async (key: string) => localStorage.removeItem(entry(key)),
};
