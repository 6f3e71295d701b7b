import { fromApp, reactNative, run } from './project.mjs';

export const hermesCompiler = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

/** As a release build does it, which leaves minifying to Hermes. */
export const writeBundle = (platform, file) =>
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );

/** Returns the path of the bytecode. */
export async function compileBundle(file) {
  const hermesc = fromApp('node_modules/hermes-compiler/hermesc', hermesCompiler);
  await run(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${file}.hbc`,
    file,
  ]);
  return `${file}.hbc`;
}
