// Stands in for react-native-file-access, under Jest and in the preview.

export const files = new Map<string, Blob>();

const pathsUnder = (path: string) =>
  [...files.keys()].filter(each => each === path || each.startsWith(`${path}/`));

export const fileAt = (url: string) => files.get(decodeURI(url.replace('file://', '')))!;

export const Dirs = { CacheDir: '/cache' };

export const FileSystem = {
  exists: async (path: string) => pathsUnder(path).length > 0,
  mkdir: async (path: string) => path,
  unlink: async (path: string) => pathsUnder(path).forEach(each => files.delete(each)),
  readFile: (path: string) => files.get(path)!.text(),
  fetchManaged(url: string, { path, headers }: { path: string; headers: Record<string, string> }) {
    const transfer = new AbortController();
    const result = fetch(url, { headers, signal: transfer.signal }).then(async response => {
      files.set(path, await response.blob());
      const getHeader = (name: string) => response.headers.get(name) ?? undefined;
      return { ok: response.ok, status: response.status, getHeader };
    });
    return { result, cancel: async () => transfer.abort() };
  },
};
