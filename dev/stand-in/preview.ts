import { execa } from 'execa';
import { join, resolve } from 'node:path';
import sirv from 'sirv';
import type { Pages } from './stand-in';

const app = resolve(import.meta.dirname, '../../app');

export async function buildPreview(): Promise<void> {
  await execa({ cwd: app, stdio: 'inherit' })`npm run --silent preview:build`;
}

/** Serves the built preview at `/preview/`. */
export function previewPages(): Pages {
  return sirv(join(app, 'node_modules/.cache/site'), { dev: true });
}
