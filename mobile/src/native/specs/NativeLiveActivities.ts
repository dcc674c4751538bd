import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `json` is a `LiveActivityContent`. */
export interface Spec extends TurboModule {
  areActivitiesEnabled(): Promise<boolean>;
  startActivity(json: string): Promise<string>;
  updateActivity(activityId: string, json: string): Promise<void>;
  endActivity(activityId: string): Promise<void>;
  listActiveIds(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LiveActivities');
