import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../metroBundle';
import type { Notice } from './Notice';

/** Dependencies that libraries declare for their build steps. No code of theirs is in the app. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|@types\/|@jridgewell\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|babel-plugin-|(commander|convert-source-map|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$)/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

interface Manifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Searches Node's module paths, because a package's `exports` can hide its `package.json`. */
function findPackageDirectory(name: string, parentDirectory: string): string {
  const { resolve } = createRequire(path.join(parentDirectory, 'package.json'));
  // A bare name such as `buffer` is a Node built-in, which has no module paths.
  const directory = resolve
    .paths(`${name}/package.json`)
    ?.map(modulePath => path.join(modulePath, name))
    .find(existsSync);
  if (!directory) {
    throw new Error(`Package "${name}", a dependency of ${parentDirectory}, is not installed.`);
  }
  return directory;
}

/** Returns the directories of the app's direct and transitive dependencies, breadth first. */
function listPackageDirectories(): string[] {
  const directories = new Set([MOBILE_DIRECTORY]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !BUILD_TOOL_PATTERN.test(name))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  return [...directories].slice(1);
}

function readPackageNotice(directory: string): Notice {
  const { name, license: licence = 'Other', author } = readManifest(directory);
  const texts = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  const summary = `By ${authorName ?? `the authors of ${name}`}, under the ${licence} licence.`;
  return { name, licence, text: texts.length > 0 ? texts.join('\n\n') : summary };
}

/** Returns one notice for each npm package that the app depends on, sorted by name. */
export function listPackageNotices(): Notice[] {
  return listPackageDirectories()
    .map(readPackageNotice)
    .filter(({ name }, index, notices) => notices.findIndex(item => item.name === name) === index)
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
