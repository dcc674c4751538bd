import type { Page } from '@playwright/test';
import type { RunningActivity } from '../../dev/standIns/liveActivities';

export class LiveActivityDriver {
  constructor(private readonly page: Page) {}

  getRunning(): Promise<RunningActivity[]> {
    return this.page.evaluate(() => window.previewControls.getLiveActivities());
  }

  /** Removes the activity without notifying the app, as a swipe on the Lock Screen does. */
  async dismiss(activityId: string): Promise<void> {
    await this.page.evaluate(id => window.previewControls.dismissLiveActivity(id), activityId);
  }
}
