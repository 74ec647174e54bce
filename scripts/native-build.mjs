import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = path.dirname(path.dirname(fileURLToPath(import.meta.url)));
export const MAX_BYTECODE_BYTES = 5_000_000;

const REACT_NATIVE = path.join(ROOT, 'node_modules/react-native');
const EXAMPLE_SERVER_URL = 'https://karwan.example.com';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const serverUrl = process.env.KARWAN_SERVER_URL || EXAMPLE_SERVER_URL;

function runProgram(file, args) {
  return execFileSync(file, args, {
    cwd: ROOT,
    encoding: 'utf8',
    env: { ...process.env, KARWAN_SERVER_URL: serverUrl },
    stdio: 'pipe',
  });
}

export function runReactNativeScript(script, args) {
  return runProgram(process.execPath, [
    path.join(REACT_NATIVE, script),
    ...args,
  ]);
}

export function getPackageDirectory(name) {
  return path.join(ROOT, 'node_modules', name);
}

export function buildReleaseBundle(platform, outputDirectory) {
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  // Gradle and Xcode also leave minification to hermesc.
  runReactNativeScript('cli.js', [
    'bundle',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundleFile],
    ...['--sourcemap-output', `${bundleFile}.map`],
  ]);
  return bundleFile;
}

export function measureBytecodeSize(bundleFile) {
  const bytecodeFile = `${bundleFile}.hbc`;
  const hermesc = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  // As in Gradle's build, the source map keeps debug data out of the bytecode.
  runProgram(hermesc, [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodeFile],
    bundleFile,
  ]);

  return fs.statSync(bytecodeFile).size;
}
