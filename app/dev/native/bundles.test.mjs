import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { compileBundle, hermesCompiler, writeBundle } from './bundle.mjs';
import { fromApp, read } from './project.mjs';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

const shipped = ['src/', 'node_modules/', '../domain/src/', 'index.js', 'app.json', 'package.json'];

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'wrenchline-bundle-'));
    const bundle = path.join(folder, 'index.bundle');
    let files;

    before(async () => {
      await writeBundle(platform, bundle);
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

    test('holds one build of each library that ships two', () => {
      for (const build of [/\/redux-toolkit\.[^/]+$/, /\/react-hook-form\/dist\//]) {
        assert.equal(files.filter(file => build.test(file)).length, 1, String(build));
      }
    });

    const skip = !hermesCompiler && 'npm has no Hermes compiler for this processor';
    test('compiles to Hermes bytecode', { skip }, async () => {
      assert.equal(readFileSync(await compileBundle(bundle)).readBigUInt64LE(), HERMES_MAGIC);
    });
  });
}
