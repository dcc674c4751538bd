import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet/OptionSheet';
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
  const [isOpen, setIsOpen] = useState(false);
  const routeId = route.id;
  const hasSchedule = getSchedule(route, dayType) !== undefined;

  const options: SheetOption<() => void>[] = [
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

  return (
    <>
      <IconButton icon={Ellipsis} aria-label="Timetable actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={route.name}
          options={options}
          onSelect={runAction => runAction()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
