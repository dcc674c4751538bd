import type { Services } from '../src/services/types';
import { createPreviewServices, type PreviewStorage } from './createPreviewServices';
import { importExportText } from './importExportText';
import { launchApp, terminateApp } from './PhoneScreen';
import { storeControls } from './standIns/billing';
import { advanceClock, clock, setClock, setClockPaused } from './standIns/clock';
import { useSettingsOpenCount } from './standIns/device';
import { openFileWithApp } from './standIns/files';
import { bringToForeground, setForeground } from './standIns/lifecycle';
import {
  clearLiveActivities,
  dismissLiveActivity,
  getRunningActivities,
  type RunningActivity,
} from './standIns/liveActivities';
import {
  clearNotifications,
  pressNotification,
  sortByFireTime,
  useNotifications,
  type NotificationLists,
} from './standIns/notifier';
import { tokenStorage } from './standIns/tokenStorage';
import { selectWidgetContent, type WidgetContent } from './standIns/widgetContent';
import { clearWidgetFiles, useWidgetFiles } from './standIns/widgetPublisher';
import { setSwitches, type Switches } from './switches';

/** The operations on the simulated phone that the dev panel and the Playwright fixture share. */
export interface PreviewControls {
  /** Mounts a new instance of the app, which reads the storage again. */
  relaunchApp(): void;
  /** Relaunches the app with an ad slot that throws when it renders, until the next launch. */
  relaunchWithCrash(): void;
  /** Relaunches the app as the link `timepoint://<path>` does. */
  openLink(path: string): void;
  /** Imports an export file with the app's own code, then relaunches the app. */
  importText(text: string): Promise<void>;
  /** Simulates a reinstall. Only the switches and the store account remain. */
  eraseData(): Promise<void>;
  /** Unmounts the app until the next launch, so that only the system's parts keep working. */
  terminateApp(): void;
  sendToBackground(): void;
  bringToForeground(): void;
  /** Returns the record storage's values by key. */
  getRecords(): Record<string, string | undefined>;
  /** Writes `text` to the record storage without validation. The app reads it at its next launch. */
  writeRecord(key: string, text: string): void;
  flushStorage(): Promise<void>;
  openFile(name: string, text: string): void;
  setSwitches(changes: Partial<Switches>): void;
  setClock(localTime: string): void;
  setClockPaused(isPaused: boolean): void;
  advanceClock(minutes: number): void;
  getSettingsOpenCount(): number;
  getNotifications(): NotificationLists;
  pressNotification(id: string): void;
  /** Terminates the app, then launches it with a tap on the notification. */
  launchFromNotification(id: string): void;
  /** Without `stopId`, the widget shows the first favourite stop. */
  getWidgetContent(stopId?: string): WidgetContent;
  getLiveActivities(): RunningActivity[];
  dismissLiveActivity(activityId: string): void;
  approvePendingPurchase(): Promise<void>;
  expireSubscription(): Promise<void>;
}

declare global {
  interface Window {
    /** Defined once the preview has opened its storage. */
    previewControls: PreviewControls;
  }
}

function CrashingAdSlot(): never {
  throw new Error('Simulated crash: relaunchWithCrash replaced the ad slot.');
}

export function createControls(storage: PreviewStorage): PreviewControls {
  function launchAtPath(path: string, overrides?: Partial<Services>): void {
    terminateApp();
    setForeground(true);
    // In a browser, React Navigation takes the first screen from the address.
    window.history.replaceState(null, '', path);
    launchApp({ ...createPreviewServices(storage), ...overrides });
  }

  function relaunchApp(): void {
    launchAtPath('/preview/app');
  }

  return {
    relaunchApp,
    relaunchWithCrash: () => launchAtPath('/preview/app', { AdSlot: CrashingAdSlot }),
    openLink: path => launchAtPath(`/${path}`),
    async importText(text) {
      terminateApp();
      try {
        await importExportText(storage.records, text, clock.getNow());
      } finally {
        relaunchApp();
      }
    },
    async eraseData() {
      terminateApp();
      storage.records.clear();
      storage.settings.clear();
      clearNotifications();
      clearWidgetFiles();
      clearLiveActivities();
      await Promise.all([tokenStorage.removeToken(), storeControls.simulateReinstall()]);
      relaunchApp();
    },
    terminateApp,
    sendToBackground: () => setForeground(false),
    bringToForeground,
    getRecords: () =>
      Object.fromEntries(
        storage.records.getAllKeys().map(key => [key, storage.records.getString(key)]),
      ),
    writeRecord: storage.records.set,
    async flushStorage() {
      await Promise.all([storage.records.flush(), storage.settings.flush()]);
    },
    openFile: (name, text) => openFileWithApp(new File([text], name)),
    setSwitches,
    setClock,
    setClockPaused,
    advanceClock,
    getSettingsOpenCount: useSettingsOpenCount.getState,
    getNotifications() {
      const { pending, delivered } = useNotifications.getState();
      return { pending: sortByFireTime(pending), delivered };
    },
    pressNotification(id) {
      setForeground(true);
      pressNotification(id);
    },
    launchFromNotification(id) {
      terminateApp();
      pressNotification(id);
      relaunchApp();
    },
    getWidgetContent: stopId =>
      selectWidgetContent(useWidgetFiles.getState(), clock.getNow(), stopId),
    getLiveActivities: getRunningActivities,
    dismissLiveActivity,
    approvePendingPurchase: storeControls.approvePendingPurchase,
    expireSubscription: storeControls.expireSubscription,
  };
}
