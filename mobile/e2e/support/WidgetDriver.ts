import type { Page } from '@playwright/test';
import type { WidgetContent } from '../../dev/standIns/widgetContent';

/** Reads the simulated widget. Use the getters with `expect.poll`. */
export class WidgetDriver {
  constructor(private readonly page: Page) {}

  /** Returns what a widget set to `stopId` (default: the first favourite) shows now. */
  getContent(stopId?: string): Promise<WidgetContent> {
    return this.page.evaluate(id => window.previewControls.getWidgetContent(id), stopId);
  }

  async getClockTimes(stopId?: string): Promise<string[]> {
    return (await this.getContent(stopId)).departures.map(departure => departure.clockTime);
  }
}
