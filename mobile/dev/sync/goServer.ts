import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { readSetting } from '../server/readSetting';
import type { Backend } from './Backend';
import { openChangeEvents } from './nodeChangeEvents';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

/** Allows for a build with an empty Go cache. */
export const SERVER_START_TIMEOUT_MS = 300_000;

const runExecutable = promisify(execFile);

export interface GoServer extends Backend {
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readSetting('DATABASE_URL'));
  url.pathname = databaseName;
  return url.href;
}

async function runSql(databaseName: string, sql: string): Promise<void> {
  await runExecutable('psql', ['--no-psqlrc', '--command', sql, getDatabaseUrl(databaseName)]);
}

/** `WITH (FORCE)` would need a superuser whenever an autovacuum worker is in the database. */
async function dropDatabase(databaseName: string): Promise<void> {
  await runSql(
    'postgres',
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND usename = current_user AND backend_type = 'client backend'`,
  );
  await runSql('postgres', `DROP DATABASE IF EXISTS ${databaseName}`);
}

async function findFreePort(): Promise<number> {
  const listener = net.createServer().listen(0);
  await once(listener, 'listening');
  const { port } = listener.address() as net.AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Rejects with the server's own output if it exits first, as it does without PostgreSQL. */
function waitUntilListening(serverProcess: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    const readLog = (chunk: Buffer): void => {
      output += chunk;
      if (output.includes('msg=listening')) {
        serverProcess.stderr?.off('data', readLog);
        resolve();
      }
    };
    serverProcess.stderr?.on('data', readLog);
    serverProcess.on('error', reject);
    serverProcess.on('close', () => reject(new Error(`The Go dev server exited:\n${output}`)));
  });
}

/** The daily job and the restore procedure run outside the API, so these repeat their SQL. */
function createMaintenance(
  databaseName: string,
): Pick<Backend, 'purgeTombstones' | 'backUpAccount'> {
  let backupCount = 0;
  return {
    purgeTombstones: accountId =>
      runSql(
        databaseName,
        `WITH purged AS (
           DELETE FROM records WHERE account_id = '${accountId}' AND (deleted OR kind = 'conflict')
           RETURNING version
         )
         UPDATE accounts SET purged_version = greatest(purged_version, (SELECT max(version) FROM purged))
         WHERE id = '${accountId}'`,
      ),

    async backUpAccount(accountId) {
      backupCount += 1;
      const backup = `backup_${backupCount}`;
      await runSql(
        databaseName,
        `CREATE TABLE ${backup}_accounts AS SELECT * FROM accounts WHERE id = '${accountId}';
         CREATE TABLE ${backup}_records AS SELECT * FROM records WHERE account_id = '${accountId}'`,
      );
      // Deleting the account cascades to its records and sessions.
      return () =>
        runSql(
          databaseName,
          `DELETE FROM accounts WHERE id = '${accountId}';
           INSERT INTO accounts SELECT * FROM ${backup}_accounts;
           INSERT INTO records SELECT * FROM ${backup}_records;
           UPDATE accounts SET sync_epoch = gen_random_uuid() WHERE id = '${accountId}'`,
        );
    },
  };
}

/** Builds the Go dev server, and starts it on a free port with a database of its own. */
export async function startGoServer(): Promise<GoServer> {
  const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'timepoint-server-'));
  const binaryPath = path.join(buildDirectory, 'dev');
  const databaseName = `timepoint_test_${process.pid}_${Date.now()}`;
  let serverProcess: ChildProcess | undefined;

  async function stop(): Promise<void> {
    if (serverProcess?.kill('SIGKILL')) {
      await once(serverProcess, 'close');
    }
    await dropDatabase(databaseName);
  }

  try {
    await runExecutable('go', ['build', '-o', binaryPath, './dev'], { cwd: SERVER_DIRECTORY });
    const port = await findFreePort();
    serverProcess = spawn(binaryPath, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: String(port), DATABASE_URL: getDatabaseUrl(databaseName) },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await waitUntilListening(serverProcess);
    const baseUrl = `http://localhost:${port}`;
    return {
      ...createMaintenance(databaseName),
      baseUrl,
      fetch: request => fetch(request),
      openChangeEvents: (token, handlers) => openChangeEvents(baseUrl, token, handlers),
      stop,
    };
  } catch (error) {
    // Without PostgreSQL the drop fails too, and the first error is the one that explains it.
    await stop().catch(() => {});
    throw error;
  } finally {
    fs.rmSync(buildDirectory, { recursive: true });
  }
}
