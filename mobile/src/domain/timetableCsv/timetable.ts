import type { DaysOfWeek } from '../daysOfWeek';
import type { StopMinutes } from '../model';

/** Whether each stop is a row or a column of the sheet. */
export type Orientation = 'stopsInRows' | 'stopsInColumns';

export interface NamedCell {
  /** The spreadsheet reference, such as "C4". */
  name: string;
  text: string;
}

export interface TimetableProblem {
  /** Written for the user. It does not repeat `cell.name`. */
  message: string;
  cell?: NamedCell;
  /** Indexes into the `Timetable`, when the problem belongs to one stop or trip. */
  stopIndex?: number;
  tripIndex?: number;
}

export interface TimetableTrip {
  /** One value per stop of the sheet. A cell with a problem is `null`. */
  stopMinutes: StopMinutes;
  /** As the sheet lists them, for any day type. */
  daysOfWeek?: DaysOfWeek;
  /** The cell that `daysOfWeek` was read from. */
  daysCell?: NamedCell;
  /** Returns the cell of this trip at one stop. */
  getCell(stopIndex: number): NamedCell;
}

/** A parsed sheet. Its times are complete only while `problems` is empty. */
export interface Timetable {
  /** Absent when the text has no table, or its orientation is ambiguous. */
  orientation?: Orientation;
  stopCount: number;
  /** One name per visit, or none for a sheet that has only times. */
  stopNames: readonly string[];
  /** In the order of the sheet. */
  trips: readonly TimetableTrip[];
  /** The one-based numbers of the rows that were read as titles or notes. */
  ignoredRowNumbers: readonly number[];
  problems: readonly TimetableProblem[];
}

/** Thrown inside the parser for a problem that leaves no table to preview. */
export class TimetableError extends Error {
  override name = 'TimetableError';
  readonly cell?: NamedCell;

  constructor(message: string, cell?: NamedCell) {
    super(message);
    this.cell = cell;
  }
}

/** "C4: “abc” isn’t a time." */
export function formatProblem({ cell, message }: TimetableProblem): string {
  return cell ? `${cell.name}: ${message}` : message;
}

const MAX_QUOTED_LENGTH = 24;

/** Quotes the start of `text` for a message. */
export function quoteText(text: string): string {
  const characters = Array.from(text.slice(0, 2 * MAX_QUOTED_LENGTH + 2));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
