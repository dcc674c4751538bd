import { createPreviewServices, type PreviewStorage } from './createPreviewServices';
import { importExportText } from './importExportText';
import { launchApp, terminateApp } from './PhoneScreen';
import { advanceClock, clock, setClock, setClockPaused } from './standIns/clock';
import { useSettingsOpenCount } from './standIns/device';
import { openFileWithApp } from './standIns/files';
import { setSwitches, type Switches } from './switches';

/** The operations on the simulated phone that the dev panel and the Playwright fixture share. */
export interface PreviewControls {
  /** Mounts a new instance of the app, which reads the storage again. */
  relaunchApp(): void;
  /** Relaunches the app as the link `timepoint://<path>` does. */
  openLink(path: string): void;
  /** Imports an export file with the app's own code, then relaunches the app. */
  importText(text: string): Promise<void>;
  eraseData(): void;
  /** Returns the record storage's values by key. */
  getRecords(): Record<string, string | undefined>;
  flushStorage(): Promise<void>;
  openFile(name: string, text: string): void;
  setSwitches(changes: Partial<Switches>): void;
  setClock(localTime: string): void;
  setClockPaused(isPaused: boolean): void;
  advanceClock(minutes: number): void;
  getSettingsOpenCount(): number;
}

declare global {
  interface Window {
    /** Defined once the preview has opened its storage. */
    previewControls: PreviewControls;
  }
}

export function createControls(storage: PreviewStorage): PreviewControls {
  function launchAtPath(path: string): void {
    terminateApp();
    // In a browser, React Navigation takes the first screen from the address.
    window.history.replaceState(null, '', path);
    launchApp(createPreviewServices(storage));
  }

  function relaunchApp(): void {
    launchAtPath('/preview/app');
  }

  return {
    relaunchApp,
    openLink: path => launchAtPath(`/${path}`),
    async importText(text) {
      terminateApp();
      try {
        await importExportText(storage.records, text, clock.getNow());
      } finally {
        relaunchApp();
      }
    },
    eraseData() {
      terminateApp();
      storage.records.clear();
      storage.settings.clear();
      relaunchApp();
    },
    getRecords: () =>
      Object.fromEntries(
        storage.records.getAllKeys().map(key => [key, storage.records.getString(key)]),
      ),
    async flushStorage() {
      await Promise.all([storage.records.flush(), storage.settings.flush()]);
    },
    openFile: (name, text) => openFileWithApp(new File([text], name)),
    setSwitches,
    setClock,
    setClockPaused,
    advanceClock,
    getSettingsOpenCount: useSettingsOpenCount.getState,
  };
}
