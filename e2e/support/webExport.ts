import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');
/** The bundle holds no port: the web server forwards this path to the API. */
export const API_PATH_PREFIX = '/api';

const HASH_PATH = path.join(EXPORT_DIRECTORY, 'source.sha256');
const UNBUNDLED_FILE_PATTERN = /^dev\/(dist|\.expo)\/|\.(test\.tsx?|d\.ts|tsbuildinfo)$/;

function hashSources(): string {
  const sourcePaths = ['src', 'dev', 'assets', 'server/sallang/legal/documents'].flatMap(
    (directory) =>
      readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' }).map(
        (name) => `${directory}/${name}`,
      ),
  );
  const hash = createHash('sha256');
  for (const sourcePath of [...sourcePaths.sort(), 'package-lock.json']) {
    const absolutePath = path.join(REPOSITORY_ROOT, sourcePath);
    if (UNBUNDLED_FILE_PATTERN.test(sourcePath) || !statSync(absolutePath).isFile()) continue;
    hash.update(sourcePath).update(readFileSync(absolutePath));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless no source changed since the last export. */
export function exportWebApp(): void {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  console.log('Exporting the dev entry for the browser');
  execFileSync(
    'npx',
    ['expo', 'export', '--no-minify', '--platform', 'web', '--output-dir', 'dist', 'dev'],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: API_PATH_PREFIX,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  writeFileSync(HASH_PATH, sourceHash);
}
