import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs a script of `dev/cli` on a temporary file that holds `fileText`, in Helsinki's time zone. */
export function runCli(scriptName: string, fileText: string, input = ''): SpawnSyncReturns<string> {
  const directory = mkdtempSync(join(tmpdir(), 'timepoint-cli-'));
  const filePath = join(directory, 'input');
  const scriptPath = join(__dirname, '../dev/cli', scriptName);
  try {
    writeFileSync(filePath, fileText);
    return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, filePath], {
      input,
      encoding: 'utf8',
      env: { ...process.env, TZ: 'Europe/Helsinki' },
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
