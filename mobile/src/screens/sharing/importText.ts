import type { ClashResolution } from '../../domain/exportFile/importPlan';
import type { ImportPreview } from '../../domain/exportFile/importPreview';
import { UNSUPPORTED_FILE_TITLE, UnsupportedFileError } from '../../domain/exportFile/read';
import { formatCount, formatInteger, formatNameList } from '../../domain/format';
import { InputError } from '../../domain/InputError';

const BYTES_PER_KILOBYTE = 1024;

export interface Refusal {
  title: string;
  message: string;
}

/** "84 KB", "4.6 MB" */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${formatInteger(kilobytes)} KB`
    : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}

export function describeRefusal(error: unknown): Refusal {
  if (error instanceof UnsupportedFileError) {
    return { title: UNSUPPORTED_FILE_TITLE, message: error.explanation };
  }
  if (error instanceof InputError) {
    return { title: 'This file can’t be imported', message: error.message };
  }
  return {
    title: 'The file couldn’t be opened',
    message: 'Save it to this device first, then choose it here.',
  };
}

/** "Adds 1 route and 2 stops to your favourites", or `undefined` if the import adds none. */
export function describeNewFavorites({
  newFavoriteIds,
  stops,
  hasClash,
}: ImportPreview): string | undefined {
  if (newFavoriteIds.length === 0) {
    return undefined;
  }
  const stopCount = newFavoriteIds.filter(id => stops.has(id)).length;
  const routeCount = newFavoriteIds.length - stopCount;
  const counts = [
    routeCount > 0 ? formatCount(routeCount, 'route') : '',
    stopCount > 0 ? formatCount(stopCount, 'stop') : '',
  ].filter(Boolean);
  return `${hasClash ? 'Replacing adds' : 'Adds'} ${formatNameList(counts)} to your favourites`;
}

/** The sentence above "Keep both" and "Replace". */
export function describeClash({ routes, hasChanges, lostFavoriteStops }: ImportPreview): string {
  const losesReminder = routes.some(({ changes }) =>
    changes.some(({ kind }) => kind === 'reminderRemoved'),
  );
  if (lostFavoriteStops.length > 0 || losesReminder) {
    return 'Replacing keeps your other favourites and reminders.';
  }
  if (hasChanges) {
    return 'Replacing keeps your favourites and reminders.';
  }
  return routes.some(route => route.isNew)
    ? 'Replacing adds only the new routes.'
    : 'Nothing differs from the routes you have.';
}

/** The toast after an import. `holidayCount` is the number of holidays that it added. */
export function describeImportResult(
  { routes, hasClash }: ImportPreview,
  clashResolution: ClashResolution,
  holidayCount: number,
): string {
  const isCopy = hasClash && clashResolution === 'keepBoth';
  const addedCount = routes.filter(route => isCopy || route.isNew).length;
  const replacedCount = routes.filter(
    route => !isCopy && !route.isNew && route.changes.length > 0,
  ).length;
  const results = [
    replacedCount > 0 && `${formatCount(replacedCount, 'route')} replaced`,
    addedCount > 0 && `${formatCount(addedCount, 'route')} imported`,
    holidayCount > 0 && `${formatCount(holidayCount, 'holiday')} added`,
  ];
  return results.filter(Boolean).join(', ') || 'Your routes are already up to date';
}
