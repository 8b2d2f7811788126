import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';

import { OUTPUT_DIRECTORY, POSTGRES_URL, ROOT_DIRECTORY } from './settings';

const POLL_INTERVAL_MS = 200;

export interface ApiServer {
  url: string;
  database: Client;
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(POSTGRES_URL), { pathname: databaseName }).href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)} WITH (FORCE)`);
  await client.end();
}

function checkHealth(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the development server, which creates and migrates a new database. */
export async function startApiServer(port: number, isSeeded: boolean): Promise<ApiServer> {
  const url = `http://127.0.0.1:${port}`;
  if (await checkHealth(url))
    throw new Error(`Port ${port} is in use. Stop its server, or set E2E_API_PORT.`);

  const databaseName = `damson_e2e_${port}`;
  await dropDatabase(databaseName);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const logPath = path.join(OUTPUT_DIRECTORY, `${databaseName}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const serverProcess = spawn(
    'poetry',
    ['-C', 'apps/server', 'run', 'python', '-m', 'dev_server', ...(isSeeded ? [] : ['--no-seed'])],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        API_HOST: '127.0.0.1',
        API_PORT: String(port),
        DATABASE_URL: getDatabaseUrl(databaseName),
      },
      stdio: ['ignore', logDescriptor, logDescriptor],
    },
  );
  closeSync(logDescriptor);
  process.once('exit', () => serverProcess.kill());
  const exited = once(serverProcess, 'exit');

  while (!(await checkHealth(url))) {
    if (serverProcess.exitCode !== null)
      throw new Error(`The API server exited:\n${readFileSync(logPath, 'utf8')}`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  const database = new Client(getDatabaseUrl(databaseName));
  await database.connect();
  return {
    url,
    database,
    async stop() {
      await database.end();
      serverProcess.kill();
      await exited;
      await dropDatabase(databaseName);
    },
  };
}
