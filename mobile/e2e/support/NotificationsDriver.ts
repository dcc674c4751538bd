import type { Page } from '@playwright/test';
import type { StoredNotification } from '../../dev/standIns/notifier';

/** Reads and taps the simulated phone's notifications. Use the getters with `expect.poll`. */
export class NotificationsDriver {
  constructor(private readonly page: Page) {}

  /** Sorted by fire time. */
  getPending(): Promise<StoredNotification[]> {
    return this.page.evaluate(() => window.previewControls.getNotifications().pending);
  }

  getDelivered(): Promise<StoredNotification[]> {
    return this.page.evaluate(() => window.previewControls.getNotifications().delivered);
  }

  /** Taps the latest delivered notification; with `isColdStart`, after terminating the app. */
  async tapLatest({ isColdStart = false } = {}): Promise<void> {
    const notification = (await this.getDelivered()).at(-1);
    if (!notification) {
      throw new Error('No notification has been delivered.');
    }
    const method = isColdStart ? 'launchFromNotification' : 'pressNotification';
    await this.page.evaluate(([name, id]) => window.previewControls[name](id), [
      method,
      notification.id,
    ] as const);
  }
}
