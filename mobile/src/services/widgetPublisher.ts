import type { WidgetStopList, WidgetStopSnapshot } from '../domain/widgetSnapshot';

/** Writes the files that the Home Screen widgets read. Each call is atomic, and reloads them. */
export interface WidgetPublisher {
  publishStop(snapshot: WidgetStopSnapshot): Promise<void>;
  /** Also deletes the file of each stop that is not in `stopList`. */
  publishStopList(stopList: WidgetStopList): Promise<void>;
}
