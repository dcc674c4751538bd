import { sizes, spacing, typography } from '../../theme/tokens';

/** The advance of a JetBrains Mono glyph, as a fraction of the font size. */
const MONO_GLYPH_WIDTH = 0.6;
const MAX_STOP_COLUMN_FRACTION = 0.4;
const MAX_STOP_COLUMN_WIDTH = 180;
/** A caption longer than this wraps to a second line. */
const MAX_CAPTION_LINE_LENGTH = 10;

export interface GridLayout {
  stopColumnWidth: number;
  columnWidth: number;
  headerHeight: number;
  rowHeight: number;
}

interface GridContent {
  gridWidth: number;
  fontScale: number;
  tripCount: number;
  /** The character counts of the longest time and the longest caption. */
  timeLength: number;
  captionLength: number;
}

/** Every row and column has one size, so the position of a cell needs no measuring. */
export function computeGridLayout({
  gridWidth,
  fontScale,
  tripCount,
  timeLength,
  captionLength,
}: GridContent): GridLayout {
  const stopColumnWidth = Math.round(
    Math.min(gridWidth * MAX_STOP_COLUMN_FRACTION, MAX_STOP_COLUMN_WIDTH * fontScale),
  );
  const textWidth = Math.max(
    timeLength * typography.time.fontSize,
    Math.min(captionLength, MAX_CAPTION_LINE_LENGTH) * typography.meta.fontSize,
  );
  const minColumnWidth = Math.ceil(textWidth * MONO_GLYPH_WIDTH * fontScale) + spacing.lg;
  const headerLineCount = 1 + Math.min(2, Math.ceil(captionLength / MAX_CAPTION_LINE_LENGTH));
  const getHeight = (textHeight: number): number =>
    Math.max(sizes.touchTarget, Math.ceil(textHeight * fontScale) + spacing.sm);
  return {
    stopColumnWidth,
    columnWidth: Math.max(minColumnWidth, (gridWidth - stopColumnWidth) / Math.max(1, tripCount)),
    headerHeight: getHeight(headerLineCount * typography.meta.lineHeight),
    rowHeight: getHeight(2 * typography.label.lineHeight),
  };
}

/** Returns the first column of a viewport that has the trip at `tripIndex` near its centre. */
export function getFirstTripIndex(
  tripIndex: number,
  viewportWidth: number,
  columnWidth: number,
): number {
  const precedingColumnCount = Math.floor(Math.max(0, viewportWidth / columnWidth - 1) / 2);
  return Math.max(0, tripIndex - precedingColumnCount);
}

/**
 * Returns the indexes to mount when the item at `firstVisibleIndex` starts the viewport, with
 * `overscanCount` more beyond each edge.
 */
export function listMountedIndexes(
  firstVisibleIndex: number,
  visibleCount: number,
  itemCount: number,
  overscanCount: number,
): number[] {
  // The scroll position can be past the end for a moment after items are removed.
  const firstIndex = Math.min(firstVisibleIndex, itemCount - visibleCount);
  const startIndex = Math.max(0, firstIndex - overscanCount);
  const endIndex = Math.min(itemCount, firstIndex + visibleCount + 1 + overscanCount);
  return Array.from({ length: endIndex - startIndex }, (_, index) => startIndex + index);
}
