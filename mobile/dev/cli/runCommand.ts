import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { InputError } from '../../src/domain/InputError';
import type { IncomingFile } from '../../src/services/files';

/** Resolves `path` from the directory in which the user ran npm. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function openFile(path: string): Promise<IncomingFile> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats || stats.isDirectory()) {
    throw new InputError(`FILE ${path} is not a readable file.`);
  }
  return { name: basename(path), byteCount: stats.size, readText: () => readFile(path, 'utf8') };
}

/** Runs a tool on the file that the command line names. Refused input exits with status 1. */
export async function runFileCommand(
  usage: string,
  command: (file: IncomingFile) => Promise<void>,
): Promise<void> {
  try {
    const [path] = process.argv.slice(2);
    if (!path) {
      throw new InputError(`Usage: ${usage}`);
    }
    await command(await openFile(resolveUserPath(path)));
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error);
    process.exitCode = 1;
  }
}
