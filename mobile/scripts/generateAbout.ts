// Writes the app's version and the licences of its fonts and libraries for the Settings screens.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'src/screens/settings/about.gen.json');

const FONTS = [
  { name: 'Bricolage Grotesque', fileName: 'BricolageGrotesque-OFL.txt' },
  { name: 'JetBrains Mono', fileName: 'JetBrainsMono-OFL.txt' },
];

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

interface Notice {
  name: string;
  licence: string;
  text: string;
}

function readManifest(directory: string): Manifest {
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

/** Removes hard line breaks and rules, so that the text wraps to the screen. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/\s+/g, ' ')
        .replace(/^ ?#+ /, '')
        .trim(),
    )
    .filter(Boolean);
}

async function writeAboutFile(): Promise<void> {
  // Most licences differ only in the copyright line, so each distinct paragraph is stored once.
  const paragraphs: string[] = [];
  const getParagraphIndex = (paragraph: string): number =>
    paragraphs.includes(paragraph) ? paragraphs.indexOf(paragraph) : paragraphs.push(paragraph) - 1;
  const toEntry = ({ name, licence, text }: Notice): object => ({
    name,
    licence,
    paragraphIndexes: splitParagraphs(text).map(getParagraphIndex),
  });

  const fonts = FONTS.map(({ name, fileName }) => ({
    name,
    licence: 'OFL-1.1',
    text: readFileSync(path.join(MOBILE_DIRECTORY, 'assets/fonts', fileName), 'utf8'),
  }));
  const libraries = listPackageDirectories()
    .map(readPackageNotice)
    .filter(({ name }, index, notices) => notices.findIndex(item => item.name === name) === index)
    .sort((first, second) => (first.name < second.name ? -1 : 1));

  const json = JSON.stringify({
    version: readManifest(MOBILE_DIRECTORY).version,
    fonts: fonts.map(toEntry),
    libraries: libraries.map(toEntry),
    paragraphs,
  });
  const options = await resolveConfig(OUTPUT_PATH);
  writeFileSync(OUTPUT_PATH, await format(json, { ...options, filepath: OUTPUT_PATH }));
}

void writeAboutFile();
