import { useEffect, useState } from 'react';
import { InputError } from '../domain/InputError';
import { parseTimetable } from '../domain/timetableCsv/parse';
import type { CellEdits } from '../domain/timetableCsv/sheet';
import type { Orientation, Timetable } from '../domain/timetableCsv/timetable';
import { useServices } from '../services/ServicesContext';
import { readTimetableFile } from '../store/readTimetableFile';
import { runInSlices } from '../store/runInSlices';

/** Parsing waits for a pause in typing. */
const PARSE_DELAY_MS = 250;
const UNREADABLE_FILE_MESSAGE = 'This file couldn’t be opened. Save a copy to this device first.';

interface TimetableSource {
  text: string;
  fileName?: string;
  orientation?: Orientation;
  cellEdits?: CellEdits;
}

export interface TimetableInputState extends TimetableSource {
  /** Absent for blank text. While `isParsing`, it belongs to the previous text. */
  timetable?: Timetable;
  isParsing: boolean;
  /** Why the last picked file was refused. The text is then unchanged. */
  fileError?: string;
  /** Also discards the orientation and the cell edits, which belong to the previous text. */
  setText(text: string): void;
  setOrientation(orientation: Orientation): void;
  editCell(cellName: string, text: string): void;
  /** Resolves to the file's name, or to `undefined` if none was loaded. */
  pickFile(): Promise<string | undefined>;
}

/** Holds pasted or picked text, and parses it in time slices. `routeStopNames` must be stable. */
export function useTimetableInput(routeStopNames?: readonly string[]): TimetableInputState {
  const { files } = useServices();
  const [source, setSource] = useState<TimetableSource>({ text: '' });
  const [result, setResult] = useState<{ source: TimetableSource; timetable: Timetable }>();
  const [fileError, setFileError] = useState<string>();
  const isBlank = !/\S/.test(source.text);

  useEffect(() => {
    if (isBlank) {
      setResult(undefined);
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const { text, orientation, cellEdits } = source;
      const steps = parseTimetable(text, { routeStopNames, orientation, cellEdits });
      const timetable = await runInSlices(steps);
      if (isCurrent) {
        setResult({ source, timetable });
      }
    }, PARSE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [source, isBlank, routeStopNames]);

  function replaceSource(nextSource: TimetableSource): void {
    setFileError(undefined);
    setSource(nextSource);
  }

  async function pickFile(): Promise<string | undefined> {
    try {
      const file = await files.pickFile('csv');
      if (file) {
        replaceSource({ text: await readTimetableFile(file), fileName: file.name });
      }
      return file?.name;
    } catch (error) {
      setFileError(error instanceof InputError ? error.message : UNREADABLE_FILE_MESSAGE);
      return undefined;
    }
  }

  return {
    ...source,
    timetable: isBlank ? undefined : result?.timetable,
    isParsing: !isBlank && result?.source !== source,
    fileError,
    setText: text => replaceSource({ text }),
    setOrientation: orientation => setSource(current => ({ ...current, orientation })),
    editCell: (cellName, text) =>
      setSource(current => ({
        ...current,
        cellEdits: new Map(current.cellEdits).set(cellName, text),
      })),
    pickFile,
  };
}
