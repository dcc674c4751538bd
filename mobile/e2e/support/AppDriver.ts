import fs from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { deriveId } from '../../dev/buildExportFile';
import type {} from '../../dev/controls';
import { buildSampleNetwork } from '../../dev/sampleNetwork';
import type { Switches } from '../../dev/switches';
import { LiveActivityDriver } from './LiveActivityDriver';
import { MapDriver } from './MapDriver';
import { NotificationsDriver } from './NotificationsDriver';
import { StoreDriver } from './StoreDriver';
import { getPagePoint, performGesture, type GestureOptions, type Point } from './touch';
import { waitUntilIdle } from './waitUntilIdle';
import { WidgetDriver } from './WidgetDriver';

/** A file on disk, a file with the given text, or an object to serialise as JSON. */
export type FileSource =
  { path: string } | { name: string; text: string } | { formatVersion: number };

export interface TextFile {
  name: string;
  text: string;
}

export interface OpenOptions {
  /** The export file to import before the launch. Absent means a fresh install. */
  data?: 'sample' | FileSource;
  /** Local time, as `YYYY-MM-DDTHH:mm`. The clock stays paused there. */
  now?: string;
  colorScheme?: 'light' | 'dark';
  switches?: Partial<Switches>;
}

const DEFAULT_NOW = '2027-01-12T08:06';
const LOAD_TIMEOUT_MS = 60_000;
const DRAG_OPTIONS: GestureOptions = { holdMs: 600, settleMs: 300 };

async function readFileSource(source: FileSource): Promise<TextFile> {
  if ('path' in source) {
    return { name: path.basename(source.path), text: await fs.readFile(source.path, 'utf8') };
  }
  return 'text' in source ? source : { name: 'routes.json', text: JSON.stringify(source) };
}

/** Drives the preview as a user does, and sets the state of the simulated phone. */
export class AppDriver {
  readonly map: MapDriver;
  readonly notifications: NotificationsDriver;
  readonly widget: WidgetDriver;
  readonly liveActivity: LiveActivityDriver;
  readonly store: StoreDriver;

  constructor(readonly page: Page) {
    this.map = new MapDriver(page);
    this.notifications = new NotificationsDriver(page);
    this.widget = new WidgetDriver(page);
    this.liveActivity = new LiveActivityDriver(page);
    this.store = new StoreDriver(page);
  }

  async open({ data, now = DEFAULT_NOW, colorScheme, switches }: OpenOptions = {}): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await this.page.goto('/preview/app?launch=manual');
    await this.waitUntilLoaded();
    await this.page.evaluate(() => window.previewControls.setClockPaused(true));
    await this.setClock(now);
    const { failsStorageWrites = false, ...launchSwitches } = switches ?? {};
    await this.setSwitches({
      placeSearchSource: 'fake',
      syncServerSource: 'memory',
      ...launchSwitches,
    });
    if (data) {
      const file = await readFileSource(data === 'sample' ? buildSampleNetwork() : data);
      await this.page.evaluate(text => window.previewControls.importText(text), file.text);
    } else {
      await this.page.evaluate(() => window.previewControls.relaunchApp());
    }
    await this.setSwitches({ failsStorageWrites });
  }

  /** Reloads the page once IndexedDB holds every write. The app launches on Home. */
  async reload(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.flushStorage());
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  /** Erases the app's data and launches it. Only the switches and the store account remain. */
  async reinstall(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.eraseData());
  }

  /** Unmounts the app until the next launch, such as `reload`. */
  async terminate(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.terminateApp());
  }

  async sendToBackground(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.sendToBackground());
  }

  /** Returns to the app, leaving it first if it is in the foreground. */
  async bringToForeground(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.bringToForeground());
  }

  /** Relaunches the app as the link `timepoint://<linkPath>` does. */
  async openLink(linkPath: string): Promise<void> {
    await this.page.evaluate(target => window.previewControls.openLink(target), linkPath);
    // A tap during the drawer's first animation can miss its target.
    await waitUntilIdle(this.page);
  }

  /** Relaunches the app on Route Detail of the built or sample route `routeName`. */
  async openRoute(routeName: string): Promise<void> {
    await this.openLink(`route/${deriveId('route', routeName)}`);
  }

  /** Returns the record storage's values by key, to compare before and after an action. */
  getRecords(): Promise<Record<string, string | undefined>> {
    return this.page.evaluate(() => window.previewControls.getRecords());
  }

  /** Like `page.getByText` with an exact match, but skips the screens that are covered. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async setSwitches(switches: Partial<Switches>): Promise<void> {
    await this.page.evaluate(changes => window.previewControls.setSwitches(changes), switches);
  }

  async setClock(localTime: string): Promise<void> {
    await this.page.evaluate(time => window.previewControls.setClock(time), localTime);
  }

  async advanceClock(minutes: number): Promise<void> {
    await this.page.evaluate(amount => window.previewControls.advanceClock(amount), minutes);
  }

  getSettingsOpenCount(): Promise<number> {
    return this.page.evaluate(() => window.previewControls.getSettingsOpenCount());
  }

  /** Long-presses `source`, then drags it onto the centre of `target` or by a pixel offset. */
  async drag(source: Locator, target: Locator | Point, options?: GestureOptions): Promise<void> {
    await source.scrollIntoViewIfNeeded();
    const from = await getPagePoint(source);
    const to =
      'x' in target ? { x: from.x + target.x, y: from.y + target.y } : await getPagePoint(target);
    await performGesture(this.page, [{ from, to }], { ...DRAG_OPTIONS, ...options });
  }

  /**
   * Swipes from the centre of `source` by `offset` pixels, without a long press. It ends at rest,
   * because Chromium discards a tap that interrupts a fling.
   */
  async swipe(source: Locator, offset: Point): Promise<void> {
    await this.drag(source, offset, { holdMs: 0 });
  }

  /** Taps `trigger`, and answers the file picker that it opens with `source`. */
  async pickFile(trigger: Locator, source: FileSource): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.tap()]);
    if ('path' in source) {
      await chooser.setFiles(source.path);
    } else {
      const { name, text } = await readFileSource(source);
      await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
    }
  }

  /** Opens `source` with the app, as "Open with" in another app does. */
  async openFile(source: FileSource): Promise<void> {
    const file = await readFileSource(source);
    await this.page.evaluate(({ name, text }) => window.previewControls.openFile(name, text), file);
  }

  /** Taps `trigger`, and returns the first file that the app then shares. */
  async captureSharedFile(trigger: Locator): Promise<TextFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger.tap()]);
    const text = await fs.readFile(await download.path(), 'utf8');
    return { name: download.suggestedFilename(), text };
  }

  /** Selects `isoDate` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(isoDate: string): Promise<void> {
    const monthIndex = Number(isoDate.slice(5, 7)) - 1;
    await this.selectPickerOption('Year', Number(isoDate.slice(0, 4)));
    await this.selectPickerOption('Month', monthIndex);
    await this.getPicker().locator(`[data-date="${isoDate}"]`).tap();
  }

  /** Selects `time` (`HH:mm`, 24-hour) in the open time picker. */
  async pickTime(time: string): Promise<void> {
    await this.selectPickerOption('Hour', Number(time.slice(0, 2)));
    await this.selectPickerOption('Minute', Number(time.slice(3)));
  }

  /** A sheet that is still closing is visible but `aria-hidden`, so the role query skips it. */
  private getPicker(): Locator {
    return this.page.getByRole('dialog').getByTestId('date-time-picker');
  }

  private async selectPickerOption(label: string, value: number): Promise<void> {
    const select = this.getPicker().getByLabel(label, { exact: true });
    await select.selectOption({ value: String(value) });
  }

  private async waitUntilLoaded(): Promise<void> {
    const errorSelector = '#loading-status[role="alert"]';
    await this.page.waitForFunction(
      selector => 'previewControls' in window || document.querySelector(selector) !== null,
      errorSelector,
      { timeout: LOAD_TIMEOUT_MS },
    );
    const [errorMessage] = await this.page.locator(errorSelector).allTextContents();
    if (errorMessage) {
      throw new Error(errorMessage);
    }
  }
}
