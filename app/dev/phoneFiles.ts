// Stands in for react-native-file-access, under Jest and in the preview.
import { z } from 'zod';

export const files = new Map<string, Blob>();

const pathOf = (url: string) => decodeURI(url.replace('file://', ''));

const pathsUnder = (path: string) =>
  [...files.keys()].filter(each => `${each}/`.startsWith(`${pathOf(path)}/`));

export const fileAt = (url: string) => files.get(pathOf(url))!;

export const Dirs = { CacheDir: '/cache', DocumentDir: '/documents' };

export const FileSystem = {
  exists: async (path: string) => pathsUnder(path).length > 0,
  mkdir: async (path: string) => path,
  unlink: async (path: string) => pathsUnder(path).forEach(each => files.delete(each)),
  ls: async (path: string) => pathsUnder(path).map(each => each.slice(path.length + 1)),
  cp: async (source: string, target: string) => void files.set(target, fileAt(source)),
  readFile: async (path: string, encoding = 'utf8') =>
    encoding === 'base64'
      ? z.util.uint8ArrayToBase64(new Uint8Array(await fileAt(path).arrayBuffer()))
      : fileAt(path).text(),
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
