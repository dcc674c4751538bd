import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { MenuButton, type MenuAction } from '../../components/MenuButton/MenuButton';
import type { DayType, Route } from '../../domain/model';
import { getSchedule } from '../../domain/trips';
import { useTimetableSharing } from '../../hooks/useTimetableSharing';

export interface TimetableMenuProps {
  route: Route;
  /** The day type of the date on screen. */
  dayType: DayType;
}

export function TimetableMenu({ route, dayType }: TimetableMenuProps): ReactElement {
  const navigation = useNavigation();
  const { printRoute, exportScheduleCsv } = useTimetableSharing();
  const routeId = route.id;
  const hasSchedule = getSchedule(route, dayType) !== undefined;

  const menuActions: MenuAction[] = [
    {
      label: `${hasSchedule ? 'Edit' : 'Add'} ${dayType} schedule`,
      icon: CalendarCog,
      value: () => navigation.navigate('ScheduleEditor', { routeId, dayType }),
    },
    {
      label: 'Service dates',
      icon: CalendarRange,
      value: () => navigation.navigate('ServiceDates', { routeId }),
    },
    {
      label: 'Print timetable',
      description: 'Every day type',
      icon: Printer,
      isDisabled: route.schedules.length === 0,
      value: () => printRoute(routeId),
    },
    {
      label: 'Export as CSV',
      description: `${hasSchedule ? 'All' : 'No'} ${dayType} trips`,
      icon: FileSpreadsheet,
      isDisabled: !hasSchedule,
      value: () => exportScheduleCsv(routeId, dayType),
    },
  ];

  return <MenuButton aria-label="Timetable actions" title={route.name} actions={menuActions} />;
}
