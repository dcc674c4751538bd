import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Each method writes one file atomically, then reloads the widgets. */
export interface Spec extends TurboModule {
  /** `json` is a `WidgetStopSnapshot`. */
  publishStop(stopId: string, json: string): Promise<void>;
  /** `json` is a `WidgetStopList`. Deletes the files of the stops that it omits. */
  publishStopList(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Widgets');
