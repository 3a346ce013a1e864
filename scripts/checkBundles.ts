/** Exports the production entry point for both phones, and checks each bundle's sources and size. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const EXPORT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without these values, the minifier removes the entry point's code that depends on them.
  EXPO_PUBLIC_API_URL: 'https://ippuku.test',
  EXPO_PUBLIC_BUGSNAG_API_KEY: 'a-key-that-only-this-check-uses',
};
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test)\/|^\/?src\/.*\.test\.tsx?$/;
// React Native ships no Hermes compiler for Linux on Arm, so the size there is that of the source.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function checkBundle(platform: string, bundleFile: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundleFile}.map`);
  assert(
    sources.some((source) => /^\/?src\//.test(source)),
    `The ${platform} source map lists nothing from src/, so its paths cannot be checked`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundleFile));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  assert(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit', env: { ...process.env, ...EXPORT_ENVIRONMENT } },
);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
assert.deepEqual(Object.keys(fileMetadata).sort(), [...PLATFORMS].sort());
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, bundle);
}
