// Adds a documents folder that outlives a reload, as a phone's outlives a restart.
import { Dirs, files, FileSystem as inMemory } from '../../phoneFiles';

const documents = caches.open('documents').then(async cache => {
  for (const key of await cache.keys()) {
    files.set(new URL(key.url).pathname, await (await cache.match(key))!.blob());
  }
  return cache;
});

function onceRestored<Args extends unknown[], Result>(read: (...args: Args) => Promise<Result>) {
  return (...args: Args) => documents.then(() => read(...args));
}

export { Dirs };

export const FileSystem = {
  ...inMemory,
  exists: onceRestored(inMemory.exists),
  ls: onceRestored(inMemory.ls),
  readFile: onceRestored(inMemory.readFile),
  async cp(source: string, target: string) {
    await inMemory.cp(source, target);
    if (target.startsWith(Dirs.DocumentDir)) {
      await (await documents).put(target, new Response(files.get(target)));
    }
  },
  async unlink(path: string) {
    await (await documents).delete(path);
    await inMemory.unlink(path);
  },
};
