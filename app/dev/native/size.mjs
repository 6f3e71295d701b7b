// Prints the size of one platform's release bundle, for the benchmark.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { compileBundle, hermesCompiler, writeBundle } from './bundle.mjs';

const folder = mkdtempSync(path.join(tmpdir(), 'wrenchline-size-'));
try {
  const source = path.join(folder, 'index.bundle');
  await writeBundle(process.argv[2], source);
  const bytes = readFileSync(hermesCompiler ? await compileBundle(source) : source);
  console.log(
    JSON.stringify({
      [hermesCompiler ? 'MB of bytecode' : 'MB of source']: bytes.length / 2 ** 20,
      'MB gzipped': gzipSync(bytes).length / 2 ** 20,
    }),
  );
} finally {
  rmSync(folder, { recursive: true });
}
