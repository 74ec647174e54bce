// Checks the parts of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  buildReleaseBundle,
  getPackageDirectory,
  MAX_BYTECODE_BYTES,
  measureBytecodeSize,
  ROOT,
  runReactNativeScript,
  serverUrl,
} from './native-build.mjs';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

function listNativeDependencies() {
  const { dependencies } = readJson(path.join(ROOT, 'package.json'));
  return Object.keys(dependencies).filter(name =>
    fs.existsSync(path.join(getPackageDirectory(name), 'android')),
  );
}

// react-native.config.js unlinks Firebase on iOS until its plist exists.
function isLinkExpected(name, platform) {
  return (
    platform === 'android' ||
    !name.startsWith('@react-native-firebase/') ||
    fs.existsSync(path.join(ROOT, 'ios/GoogleService-Info.plist'))
  );
}

function checkAutolinking(platform, packageNames) {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const unlinkedNames = packageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert(config.project[platform], `The CLI finds no ${platform} project`);
  assert(
    unlinkedNames.length === 0,
    `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
  );
  console.log(`${platform}: ${packageNames.length} dependencies autolink`);
}

function checkCodegen(platform, packageNames, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    ...['--path', ROOT],
    ...['--targetPlatform', platform],
    ...['--outputPath', codegenDirectory],
  ]);

  const generatedFiles = fs.readdirSync(codegenDirectory, { recursive: true });
  const specNames = packageNames
    .map(name => readJson(path.join(getPackageDirectory(name), 'package.json')))
    .map(manifest => manifest.codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  const missingNames = specNames.filter(
    name => !generatedFiles.some(file => file.includes(name)),
  );
  assert(
    missingNames.length === 0,
    `No ${platform} codegen output for: ${missingNames.join(', ')}`,
  );
  console.log(`${platform}: codegen generates ${specNames.length} specs`);
}

function checkBundleContents(platform, bundleFile) {
  const { sources } = readJson(`${bundleFile}.map`);
  const developmentSources = sources
    .map(source => path.relative(ROOT, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains: ${developmentSources.join(', ')}`,
  );
  assert(
    fs.readFileSync(bundleFile, 'utf8').includes(serverUrl),
    `The ${platform} bundle lacks KARWAN_SERVER_URL (${serverUrl})`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev or test`);
}

function checkBytecode(platform, bundleFile) {
  const size = measureBytecodeSize(bundleFile);
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB of bytecode`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
}

for (const platform of PLATFORMS) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'karwan-'));
  const packageNames = listNativeDependencies().filter(name =>
    isLinkExpected(name, platform),
  );
  try {
    checkAutolinking(platform, packageNames);
    checkCodegen(platform, packageNames, outputDirectory);
    const bundleFile = buildReleaseBundle(platform, outputDirectory);
    checkBundleContents(platform, bundleFile);
    checkBytecode(platform, bundleFile);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}
