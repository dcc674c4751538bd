import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { MenuButton, type MenuAction } from '../../components/MenuButton/MenuButton';
import { toIsoDate } from '../../domain/dates';
import { MIN_SCHEDULED_STOP_COUNT } from '../../domain/limits';
import type { Route } from '../../domain/model';
import { duplicateRoute } from '../../domain/routeCopies';
import { ALL_YEAR_LABEL, describeServiceRanges } from '../../domain/serviceRanges';
import { useAppStores } from '../../hooks/useAppStores';
import { useDeleteRoute } from '../../hooks/useDeleteRoute';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useTimetableSharing } from '../../hooks/useTimetableSharing';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';

export interface RouteMenuProps {
  route: Route;
}

/** The "More actions" button and its menu. */
export function RouteMenu({ route }: RouteMenuProps): ReactElement {
  const navigation = useNavigation<StackScreenProps<'RouteDetail'>['navigation']>();
  const { clock } = useServices();
  const { actions, networkStore } = useAppStores();
  const toast = useToast();
  const runSaveAction = useSaveAction();
  const deleteRoute = useDeleteRoute();
  const { printRoute } = useTimetableSharing();
  const routeId = route.id;
  const hasTrips = route.schedules.length > 0;
  const hasEnoughStops = route.stopIds.length >= MIN_SCHEDULED_STOP_COUNT;

  function saveDuplicate(): void {
    const copy = duplicateRoute(networkStore.getState().network, route, clock.getNow());
    void runSaveAction(
      () => actions.saveRoute(copy),
      () => {
        toast.show({ message: 'Route duplicated' });
        navigation.push('RouteDetail', { routeId: copy.id });
      },
    );
  }

  const menuActions: MenuAction[] = [
    {
      label: 'Service dates',
      description: describeServiceRanges(route, toIsoDate(clock.getNow())) ?? ALL_YEAR_LABEL,
      icon: CalendarRange,
      value: () => navigation.navigate('ServiceDates', { routeId }),
    },
    {
      label: 'Print timetable',
      description: hasTrips ? undefined : 'Add a schedule first',
      icon: Printer,
      isDisabled: !hasTrips,
      value: () => printRoute(routeId),
    },
    {
      label: 'Create return route',
      description: hasEnoughStops ? undefined : 'Add stops first',
      icon: ArrowLeftRight,
      isDisabled: !hasEnoughStops,
      value: () => navigation.navigate('ReturnRoute', { routeId }),
    },
    { label: 'Duplicate route', icon: Copy, value: saveDuplicate },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      value: () => deleteRoute(route, navigation.goBack),
    },
  ];

  return <MenuButton aria-label="More actions" title={route.name} actions={menuActions} />;
}
