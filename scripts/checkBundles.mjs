/** Exports the production entry for both phones, and fails if a bundle holds dev tooling. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\/|node_modules\/(react-native-web|leaflet)\//;

function readBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...platformOptions,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // Guards against a change of the path format, after which the pattern would match nothing.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev modules:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev tooling`);
}
