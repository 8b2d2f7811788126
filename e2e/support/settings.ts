import { existsSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');

// The defaults differ from those of `npm run dev`, so both can run at once.
export const FIRST_API_PORT = Number(env.E2E_API_PORT ?? 8010);
export const APP_PORT = Number(env.E2E_APP_PORT ?? 8091);

/** The address of a running Metro server, to use instead of a fresh web export. */
export const METRO_URL = env.E2E_METRO_URL;
export const APP_URL = METRO_URL ?? `http://127.0.0.1:${APP_PORT}`;

/** Only its server and login are used: the tests create and drop databases of their own. */
export const POSTGRES_URL = env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432/postgres';

export function findChromium(): string {
  const candidates = (env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
