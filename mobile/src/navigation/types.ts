import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DayType, IsoDate } from '../domain/model';
import type { RouteDetails } from '../domain/routeDraft';

export type TabParamList = {
  Home: undefined;
  Routes: undefined;
  Map: undefined;
  Settings: undefined;
};

/** Parameters hold ids, never records. The record may be deleted while its screen is open. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `tripId` is the trip to select, as it runs on `serviceDate`; `stopIndex` is the rider's stop. */
  RouteDetail: { routeId: string; tripId?: string; serviceDate?: IsoDate; stopIndex?: number };
  /** Without `routeId`, the editor creates a route. */
  RouteEditor: { routeId?: string } | undefined;
  /** Creates the return route of the route `routeId`. */
  ReturnRoute: { routeId: string };
  /** Without a `date` in the future, Timetable and Stop Detail follow the clock. */
  Timetable: { routeId: string; date?: IsoDate };
  ServiceDates: { routeId: string };
  StopDetail: { stopId: string; date?: IsoDate };
  StopEditor: { stopId: string };
  ScheduleEditor: { routeId: string; dayType: DayType };
  Holidays: undefined;
  /** Without an id, the user picks a file. `deletedRouteId` is an entry of Recently deleted. */
  Import: { openedFileId?: string; deletedRouteId?: string } | undefined;
  /** `routeIds` are the routes that start selected. */
  Export: { routeIds?: readonly string[] } | undefined;
  /** Creates a route from a CSV or TSV timetable. `details` were typed in the Route Editor. */
  TimetableImport: { details: RouteDetails } | undefined;
  RecentlyDeleted: undefined;
  Reminders: undefined;
  SignIn: undefined;
  Paywall: undefined;
  RouteThemes: undefined;
  Terms: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
