// Writes the app's version and the licences of its fonts and libraries for the Settings screens.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listNativeNotices } from './about/nativeLibraries';
import type { Notice } from './about/Notice';
import { listPackageNotices, readManifest } from './about/npmPackages';
import { MOBILE_DIRECTORY } from './metroBundle';
import { writeJsonFile } from './writeJsonFile';

const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'src/screens/settings/about.gen.json');

const FONTS = [
  { name: 'Bricolage Grotesque', fileName: 'BricolageGrotesque-OFL.txt' },
  { name: 'JetBrains Mono', fileName: 'JetBrainsMono-OFL.txt' },
];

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

  await writeJsonFile(OUTPUT_PATH, {
    version: readManifest(MOBILE_DIRECTORY).version,
    fonts: fonts.map(toEntry),
    libraries: listPackageNotices().map(toEntry),
    nativeLibraries: {
      android: listNativeNotices('android').map(toEntry),
      ios: listNativeNotices('ios').map(toEntry),
    },
    paragraphs,
  });
}

void writeAboutFile();
