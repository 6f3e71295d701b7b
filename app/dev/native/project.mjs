import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const fromApp = (...parts) => path.resolve(import.meta.dirname, '../..', ...parts);

export const read = file => readFileSync(fromApp(file), 'utf8');

export const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

export const run = (program, args) =>
  promisify(execFile)(program, args, { cwd: fromApp(), maxBuffer: Infinity });

export const reactNative = (...args) =>
  run(process.execPath, [fromApp('node_modules/react-native/cli.js'), ...args]);
