import type { WidgetStopList, WidgetStopSnapshot } from '../src/domain/widgetSnapshot';
import type { WidgetPublisher } from '../src/services/widgetPublisher';
import { recordCalls, type CallRecorder } from './recordCalls';

export interface FakeWidgetPublisher extends WidgetPublisher, CallRecorder<WidgetPublisher> {
  /** The published files, by stop id. */
  snapshots: Map<string, WidgetStopSnapshot>;
  getStopList(): WidgetStopList | undefined;
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const snapshots = new Map<string, WidgetStopSnapshot>();
  let publishedStopList: WidgetStopList | undefined;
  return {
    ...recordCalls<WidgetPublisher>({
      async publishStop(snapshot) {
        snapshots.set(snapshot.stopId, snapshot);
      },
      async publishStopList(stopList) {
        publishedStopList = stopList;
        for (const stopId of snapshots.keys()) {
          if (!stopList.stops.some(stop => stop.id === stopId)) {
            snapshots.delete(stopId);
          }
        }
      },
    }),
    snapshots,
    getStopList: () => publishedStopList,
  };
}
