import type { WidgetPublisher } from '../services/widgetPublisher';
import NativeWidgets from './specs/NativeWidgets';

export function createWidgetPublisher(): WidgetPublisher {
  return {
    publishStop: snapshot => NativeWidgets.publishStop(snapshot.stopId, JSON.stringify(snapshot)),
    publishStopList: stopList => NativeWidgets.publishStopList(JSON.stringify(stopList)),
  };
}
