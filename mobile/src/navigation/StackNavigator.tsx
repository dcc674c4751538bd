import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { HolidaysScreen } from '../screens/holidays/HolidaysScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { RouteThemesScreen } from '../screens/premium/RouteThemesScreen';
import { TermsScreen } from '../screens/premium/TermsScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ReturnRouteScreen } from '../screens/returnRoute/ReturnRouteScreen';
import { RouteDetailScreen } from '../screens/routeDetail/RouteDetailScreen';
import { RouteEditorScreen } from '../screens/routeEditor/RouteEditorScreen';
import { ScheduleEditorScreen } from '../screens/scheduleEditor/ScheduleEditorScreen';
import { ServiceDatesScreen } from '../screens/serviceDates/ServiceDatesScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ExportScreen } from '../screens/sharing/ExportScreen';
import { ImportScreen } from '../screens/sharing/ImportScreen';
import { RecentlyDeletedScreen } from '../screens/sharing/RecentlyDeletedScreen';
import { StopDetailScreen } from '../screens/stopDetail/StopDetailScreen';
import { StopEditorScreen } from '../screens/stopEditor/StopEditorScreen';
import { SignInScreen } from '../screens/sync/SignInScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { TimetableImportScreen } from '../screens/timetableImport/TimetableImportScreen';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

// A native modal presentation would cover the overlay host, so editors only animate like one.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="StopDetail" component={StopDetailScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="ServiceDates" component={ServiceDatesScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Holidays" component={HolidaysScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="RouteThemes" component={RouteThemesScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
        <Stack.Screen name="ReturnRoute" component={ReturnRouteScreen} />
        <Stack.Screen name="StopEditor" component={StopEditorScreen} />
        <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="TimetableImport" component={TimetableImportScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
