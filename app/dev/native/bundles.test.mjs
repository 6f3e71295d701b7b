import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fromApp, reactNative, read, run } from './project.mjs';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

const compiler = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const shipped = ['src/', 'node_modules/', '../domain/src/', 'index.js', 'app.json', 'package.json'];

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'wrenchline-bundle-'));
    const bundle = path.join(folder, 'index.bundle');
    let files;

    before(async () => {
      await reactNative(
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundle}`,
        `--sourcemap-output=${bundle}.map`,
      );
      files = JSON.parse(read(`${bundle}.map`))
        .sources.filter(source => path.isAbsolute(source))
        .map(source => path.relative(fromApp(), source).replaceAll(path.sep, '/'));
    });

    after(() => rmSync(folder, { recursive: true }));

    test('holds the app, the domain and their packages, and nothing from a dev folder or a test', () => {
      assert.ok(files.includes('src/App.tsx'));
      const strays = files.filter(
        file => !shipped.some(root => file.startsWith(root)) || /\.test\.tsx?$/.test(file),
      );
      assert.deepEqual(strays, []);
    });

    test('holds no demo login and nothing of the browser preview', () => {
      assert.ok(!/alderquay\.example/.test(read(bundle)));
      assert.deepEqual(
        files.filter(file => /\/(react-native-web|react-dom)\//.test(file)),
        [],
      );
    });

    const skip = !compiler && 'npm has no Hermes compiler for this processor';
    test('compiles to Hermes bytecode', { skip }, async () => {
      const hermesc = fromApp('node_modules/hermes-compiler/hermesc', compiler);
      await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
      assert.equal(readFileSync(`${bundle}.hbc`).readBigUInt64LE(), HERMES_MAGIC);
    });
  });
}
