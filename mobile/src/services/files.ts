export type FileKind = 'json' | 'csv';

/** A file that the user picked or opened with the app. Check `byteCount` before reading it. */
export interface IncomingFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Invalid bytes either reject or become U+FFFD. */
  readText(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to `null` when the user cancels. */
  pickFile(kind: FileKind): Promise<IncomingFile | null>;
  /** Opens the system share sheet. Cancelling it is not an error. */
  shareFiles(files: readonly OutgoingFile[]): Promise<void>;
  /**
   * Reports each file that another app opens with this one, once, including the file that
   * launched the app. `file` rejects when the file cannot be accessed.
   */
  subscribeToOpenedFiles(listener: (file: Promise<IncomingFile>) => void): () => void;
}
