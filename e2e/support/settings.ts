import { existsSync } from 'node:fs';
import path from 'node:path';

const apiPort = Number(process.env.E2E_PORT ?? 8090);

/** The server of DATABASE_URL, but never its database, which the run would drop. */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = `/${process.env.E2E_DATABASE_NAME ?? 'sallang_e2e'}`;
  return url.href;
}

export const settings = {
  apiPort,
  apiUrl: `http://127.0.0.1:${apiPort}`,
  webPort: apiPort + 1,
  databaseUrl: getDatabaseUrl(),
  keepsDatabase: Boolean(process.env.E2E_KEEP_DATABASE),
  // The dev server loads its invented sample when DATA_DIR does not exist.
  dataDirectory: process.env.E2E_DATA_DIR ?? 'nonexistent',
};

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
      )
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
}
