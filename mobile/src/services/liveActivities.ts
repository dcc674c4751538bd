import type { WidgetRoute } from '../domain/widgetSnapshot';

export interface LiveActivityContent {
  stopId: string;
  stopName: string;
  route: WidgetRoute;
  /** Epoch milliseconds. From then on the activity reads "Departed". */
  departsAt: number;
  /** The departure in the user's time format. */
  clockTime: string;
  /** Epoch milliseconds at which the activity ends, where the platform can end it by itself. */
  endsAt: number;
}

/** A Live Activity on iOS; an ongoing countdown notification on Android. */
export interface LiveActivities {
  /** Asks for the permission where the platform has one, and returns whether activities can start. */
  requestPermission(): Promise<boolean>;
  /** Returns the new activity's id. */
  start(content: LiveActivityContent): Promise<string>;
  /** Does nothing for an activity that has already ended. */
  update(activityId: string, content: LiveActivityContent): Promise<void>;
  /** Does nothing for an activity that has already ended. */
  end(activityId: string): Promise<void>;
  /** Omits the activities that the user or the system has dismissed. */
  listActiveIds(): Promise<string[]>;
}
