import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { getNotificationStopId } from '../domain/reminders/notificationPlan';
import { useServices } from '../services/ServicesContext';
import type { StackParamList } from './types';

/**
 * Opens the stop of each tapped reminder, on top of the stack, so an editor keeps its draft. The
 * notifier queues presses until `isNavigationReady`.
 */
export function useNotificationPresses(
  navigation: NavigationContainerRef<StackParamList>,
  isNavigationReady: boolean,
): void {
  const { notifier } = useServices();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    return notifier.subscribeToPresses(notificationId => {
      const stopId = getNotificationStopId(notificationId);
      if (stopId !== undefined) {
        const isOnStopDetail = navigation.getCurrentRoute()?.name === 'StopDetail';
        const createAction = isOnStopDetail ? StackActions.replace : StackActions.push;
        Keyboard.dismiss();
        navigation.dispatch(createAction('StopDetail', { stopId }));
      }
    });
  }, [notifier, isNavigationReady, navigation]);
}
