import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = new Set(['.cxx', '.gradle', 'build', 'DerivedData', 'Pods']);

export interface SourceFile {
  /** Relative to the root directory, with forward slashes. */
  path: string;
  text: string;
}

/** Returns the files under `subdirectory` of `rootDirectory`, without build output. */
export function listFilePaths(rootDirectory: string, subdirectory: string): string[] {
  const entries = readdirSync(path.join(rootDirectory, subdirectory), { withFileTypes: true });
  return entries.flatMap(entry => {
    const entryPath = path.posix.join(subdirectory, entry.name);
    if (!entry.isDirectory()) {
      return [entryPath];
    }
    return GENERATED_DIRECTORY_NAMES.has(entry.name) ? [] : listFilePaths(rootDirectory, entryPath);
  });
}

export function readSourceFiles(
  rootDirectory: string,
  subdirectory: string,
  pathPattern: RegExp,
): SourceFile[] {
  return listFilePaths(rootDirectory, subdirectory)
    .filter(filePath => pathPattern.test(filePath))
    .map(filePath => ({
      path: filePath,
      text: readFileSync(path.join(rootDirectory, filePath), 'utf8'),
    }));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function captureAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}
