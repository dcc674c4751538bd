import Papa from 'papaparse';
import { MAX_STOPS_PER_ROUTE, MAX_TRIPS_PER_SCHEDULE } from '../limits';
import { STOP_LIMIT_MESSAGE, TRIP_LIMIT_MESSAGE } from '../routeLimits';
import type { Steps } from '../steps';
import { parseCellValue, type CellValue } from './cellValue';
import { TimetableError } from './timetable';

export interface Cell {
  /** Trimmed, with each run of white space as one space. */
  text: string;
  value: CellValue;
}

/** A rectangle of cells, without the empty rows and columns of the text. */
export interface Sheet {
  rows: readonly (readonly Cell[])[];
  /** The one-based position in the text of each row and column. */
  rowNumbers: readonly number[];
  columnNumbers: readonly number[];
}

/** New text for single cells, by cell name. */
export type CellEdits = ReadonlyMap<string, string>;

export const EMPTY_CELL: Cell = { text: '', value: { kind: 'empty' } };

const DELIMITERS = ['\t', ';', ','];
const DELIMITER_SAMPLE_LENGTH = 8_000;
/** Excel's line that declares the delimiter. It does not count as a row. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*\n/i;
const INVISIBLE_CHARACTERS = /[\ufeff\u200b\u00ad]/g;
/** Rows or columns for titles, labels and notes, beyond the limits on trips and stops. */
const EXTRA_LINE_COUNT = 100;

export function isTimeLike({ value }: Cell): boolean {
  return value.kind === 'time' || value.kind === 'invalidTime';
}

function getColumnName(columnNumber: number): string {
  const index = columnNumber - 1;
  const prefix = index >= 26 ? getColumnName(Math.floor(index / 26)) : '';
  return prefix + String.fromCharCode(65 + (index % 26));
}

/** Returns the spreadsheet reference, such as "C4", of a position in `sheet.rows`. */
export function getCellName(sheet: Sheet, rowIndex: number, columnIndex: number): string {
  return `${getColumnName(sheet.columnNumbers[columnIndex] ?? 1)}${sheet.rowNumbers[rowIndex] ?? 1}`;
}

function splitRows(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Papa Parse recognises a quoted cell only directly after the delimiter.
  const compactText = text.replace(/([\t;,]) +"(?!")/g, (match, character) =>
    character === delimiter ? `${delimiter}"` : match,
  );
  return Papa.parse<string[]>(compactText, { delimiter, newline: '\n' });
}

/** Returns a function that parses each distinct text once: a timetable repeats most of its times. */
function createCellParser(): (rawText: string) => Cell {
  const cellsByText = new Map<string, Cell>();
  return rawText => {
    let cell = cellsByText.get(rawText);
    if (!cell) {
      const text = rawText.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
      cell = { text, value: parseCellValue(text) };
      cellsByText.set(rawText, cell);
    }
    return cell;
  };
}

/** Picks the delimiter that yields the most times. Papa Parse's own guess fails on title rows. */
function selectDelimiter(text: string, parseCell: (rawText: string) => Cell): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter(delimiter => sample.includes(delimiter));
  const timeCounts = candidates.map(
    delimiter =>
      splitRows(sample, delimiter)
        .data.flat()
        .filter(rawText => parseCell(rawText).value.kind === 'time').length,
  );
  return candidates[timeCounts.indexOf(Math.max(...timeCounts))] ?? '\t';
}

function assertSheetSize(rowCount: number, columnCount: number): void {
  if (Math.max(rowCount, columnCount) > MAX_TRIPS_PER_SCHEDULE + EXTRA_LINE_COUNT) {
    throw new TimetableError(TRIP_LIMIT_MESSAGE);
  }
  if (Math.min(rowCount, columnCount) > MAX_STOPS_PER_ROUTE + EXTRA_LINE_COUNT) {
    throw new TimetableError(STOP_LIMIT_MESSAGE);
  }
}

function applyCellEdits(rawRows: string[][], cellEdits: CellEdits): void {
  for (const [cellName, text] of cellEdits) {
    const columnNumber = Array.from(cellName.replace(/\d/g, '')).reduce(
      (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    const rawRow = rawRows[Number(cellName.replace(/\D/g, '')) - 1];
    if (rawRow) {
      rawRow[columnNumber - 1] = text;
    }
  }
}

/** Splits CSV or TSV text into cells. Throws a `TimetableError`. */
export function* readSheet(fileText: string, cellEdits: CellEdits): Steps<Sheet> {
  const parseCell = createCellParser();
  const fullText = fileText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const text = fullText.replace(DELIMITER_DECLARATION, '');
  const delimiter = DELIMITER_DECLARATION.exec(fullText)?.[1] ?? selectDelimiter(text, parseCell);
  const { data: rawRows, errors } = splitRows(text, delimiter);
  if (errors[0]) {
    throw new TimetableError(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark (") that isn’t closed at the end of its cell. Remove it, or save the sheet as CSV again.`,
    );
  }
  applyCellEdits(rawRows, cellEdits);

  const raggedRows: Cell[][] = [];
  const rowNumbers: number[] = [];
  const usedColumnIndexes = new Set<number>();
  for (const [rowIndex, rawRow] of rawRows.entries()) {
    const row = rawRow.map(parseCell);
    if (row.some(cell => cell.text !== '')) {
      raggedRows.push(row);
      rowNumbers.push(rowIndex + 1);
      row.forEach((cell, index) => cell.text !== '' && usedColumnIndexes.add(index));
      assertSheetSize(raggedRows.length, usedColumnIndexes.size);
    }
    yield rowIndex / rawRows.length;
  }
  const columnIndexes = [...usedColumnIndexes].sort((first, second) => first - second);
  return {
    rows: raggedRows.map(row => columnIndexes.map(index => row[index] ?? EMPTY_CELL)),
    rowNumbers,
    columnNumbers: columnIndexes.map(index => index + 1),
  };
}
