import { toIsoDate } from '../dates';
import type { Route } from '../model';

/** At 4 bytes each, these leave room for the date within a file system's 255 bytes. */
const MAX_TITLE_CODE_POINTS = 50;
const DEFAULT_TITLE = 'Timepoint route';

/** Reserved and control characters, text direction overrides, and unpaired surrogates. */
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[\\/:*?"<>|\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

function createTitle(routes: readonly Route[]): string {
  const [route] = routes;
  if (!route || routes.length > 1) {
    return `Timepoint ${routes.length} routes`;
  }
  const safeName = route.name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  return Array.from(safeName).slice(0, MAX_TITLE_CODE_POINTS).join('').trim() || DEFAULT_TITLE;
}

/** "North Campus 2027-01-12.json", "Timepoint 80 routes 2027-01-12 (1 of 3).json" */
export function createExportFileName(
  routes: readonly Route[],
  now: Date,
  fileIndex: number,
  fileCount: number,
): string {
  const partSuffix = fileCount > 1 ? ` (${fileIndex + 1} of ${fileCount})` : '';
  return `${createTitle(routes)} ${toIsoDate(now)}${partSuffix}.json`;
}
