import { useCallback, useEffect, useRef, useState } from 'react';
import type { ImportContent } from '../../domain/exportFile/read';
import type { IncomingFile } from '../../services/files';
import { readImportFile } from '../../store/readImportFile';

/** `file` is absent until the system has handed it over, and when it could not. */
export type ImportFileState =
  | { status: 'idle'; file?: undefined }
  | { status: 'reading'; file?: IncomingFile; progress: number }
  | { status: 'refused'; file?: IncomingFile; error: unknown }
  | { status: 'ready'; file: IncomingFile; content: ImportContent };

export interface ImportFile {
  state: ImportFileState;
  /** Reads and validates `pendingFile`. A cancelled pick (`null`) leaves the state as it is. */
  loadFile(pendingFile: Promise<IncomingFile | null>): Promise<void>;
}

/** Holds the file that is being imported. It starts with `initialFile`, if there is one. */
export function useImportFile(initialFile: Promise<IncomingFile> | undefined): ImportFile {
  const [state, setState] = useState<ImportFileState>(
    initialFile ? { status: 'reading', progress: 0 } : { status: 'idle' },
  );
  const latestFile = useRef<IncomingFile>(undefined);

  const loadFile = useCallback(async (pendingFile: Promise<IncomingFile | null>) => {
    let file: IncomingFile | null;
    try {
      file = await pendingFile;
    } catch (error) {
      setState({ status: 'refused', error });
      return;
    }
    if (!file) {
      return;
    }
    latestFile.current = file;
    const updateState = (nextState: ImportFileState): void => {
      if (latestFile.current === file) {
        setState(nextState);
      }
    };
    const reportProgress = (progress: number): void =>
      updateState({ status: 'reading', file, progress });
    reportProgress(0);
    try {
      updateState({ status: 'ready', file, content: await readImportFile(file, reportProgress) });
    } catch (error) {
      updateState({ status: 'refused', file, error });
    }
  }, []);

  useEffect(() => {
    if (initialFile) {
      void loadFile(initialFile);
    }
  }, [initialFile, loadFile]);

  return { state, loadFile };
}
