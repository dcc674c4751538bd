import { toIsoDate } from '../dates';

/** At 4 bytes each, these leave room for the date within a file system's 255 bytes. */
const MAX_TITLE_CODE_POINTS = 50;
const DEFAULT_TITLE = 'Timepoint';

/** Reserved and control characters, text direction overrides, and unpaired surrogates. */
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[\\/:*?"<>|\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

interface FileNameParts {
  /** Any text, such as the name of a route or a stop. */
  title: string;
  date: Date;
  /** Follows the date. It must be short and safe in a file name. */
  suffix?: string;
  extension: 'json' | 'csv' | 'html';
}

function sanitizeTitle(title: string): string {
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  return Array.from(safeTitle).slice(0, MAX_TITLE_CODE_POINTS).join('').trim() || DEFAULT_TITLE;
}

/** "North Campus 2027-01-12.json", "North Campus 2027-01-12 weekday.csv" */
export function createExportFileName({ title, date, suffix, extension }: FileNameParts): string {
  const baseName = [sanitizeTitle(title), toIsoDate(date), suffix].filter(Boolean).join(' ');
  return `${baseName}.${extension}`;
}
