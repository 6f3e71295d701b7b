import { readFileSync } from 'node:fs';
import { v4 } from 'uuid';
import { Dirs, files } from '../phoneFiles';

async function pickSample() {
  const path = `${Dirs.CacheDir}/${v4()}.jpg`;
  files.set(path, new Blob([readFileSync(`${__dirname}/../../../dev/rig/gauge.jpg`)]));
  return { assets: [{ uri: `file://${path}` }] };
}

export const launchCamera = jest.fn(pickSample);
export const launchImageLibrary = jest.fn(pickSample);
