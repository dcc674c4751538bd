import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type OpenedFile = {
  /** A `file://` URL of the app's own copy on iOS; a `content://` URI on Android. */
  uri: string;
  name: string | null;
  /** In bytes. Only on Android, and only if the content provider reports it. */
  size?: number;
};

/**
 * A queue of the files that other apps opened with this one. `Linking` cannot replace it: it
 * repeats the launch URL, drops URLs that arrive before a listener exists, and on Android reports
 * neither shared files nor file names.
 */
export interface Spec extends TurboModule {
  /** Empties the queue and resolves to its files, oldest first. */
  takeFiles(): Promise<OpenedFile[]>;
  readonly onFileQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OpenedFiles');
