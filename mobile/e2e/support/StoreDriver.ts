import type { Page } from '@playwright/test';

/** Changes the fake store's account, as happens outside the app. */
export class StoreDriver {
  constructor(private readonly page: Page) {}

  approvePendingPurchase(): Promise<void> {
    return this.page.evaluate(() => window.previewControls.approvePendingPurchase());
  }

  expireSubscription(): Promise<void> {
    return this.page.evaluate(() => window.previewControls.expireSubscription());
  }
}
