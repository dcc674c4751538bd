import { format } from 'date-fns/format';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { IconComponent } from '../../components/Icon/Icon';
import { toLocalDate } from '../../domain/dates';
import type { RouteChange } from '../../domain/exportFile/routeChanges';
import { formatCount, formatDistance, formatMinutes, formatNameList } from '../../domain/format';
import type { DateRange } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';

/** Distances are shown to the nearest 10 m, so a shorter move gets none. */
const MIN_SHOWN_METERS = 5;

export interface ChangeLine {
  icon: IconComponent;
  text: string;
}

function formatStopList(singular: string, plural: string, items: readonly string[]): string {
  return `${items.length === 1 ? singular : plural}: ${formatNameList(items)}`;
}

function formatRange({ startDate, endDate }: DateRange): string {
  const dates = [...new Set([startDate, endDate])];
  return dates.map(date => format(toLocalDate(date), 'd MMM yyyy')).join(' to ');
}

function formatMove({ name, meters }: { name: string; meters: number }): string {
  return meters < MIN_SHOWN_METERS ? name : `${name} (${formatDistance(meters)})`;
}

/** Puts `change` into the user's words. `stops` names the stops that it refers to. */
export function describeChange(
  change: RouteChange,
  stops: Network['stops'],
  use24h: boolean,
): ChangeLine {
  const nameReminder = (minutes: number): string =>
    `Your ${formatMinutes(minutes, use24h)} reminder`;
  const names = 'stopIds' in change ? change.stopIds.map(id => getStopName(stops, id)) : [];
  switch (change.kind) {
    case 'name':
      return { icon: Pencil, text: `Renamed from “${change.previousName}”` };
    case 'color':
      return { icon: Palette, text: 'New colour' };
    case 'direction':
    case 'description':
      return { icon: Pencil, text: `The ${change.kind} changes` };
    case 'stopsAdded':
      return { icon: Plus, text: formatStopList('New stop', 'New stops', names) };
    case 'stopsRemoved':
      return { icon: Minus, text: formatStopList('Stop removed', 'Stops removed', names) };
    case 'stopOrder':
      return { icon: ArrowDownUp, text: 'The stops are in a new order' };
    case 'stopsRenamed': {
      const renames = change.renames.map(stop => `“${stop.previousName}” to “${stop.name}”`);
      return { icon: Pencil, text: formatStopList('Stop renamed', 'Stops renamed', renames) };
    }
    case 'stopsMoved': {
      const moves = change.moves.map(formatMove);
      return { icon: MapPin, text: formatStopList('Stop moved', 'Stops moved', moves) };
    }
    case 'stopNotes':
      return { icon: Pencil, text: formatStopList('Note changed', 'Notes changed', names) };
    case 'tripsChanged':
      return {
        icon: Clock,
        text: formatCount(
          change.tripCount,
          `${change.dayType} trip changes`,
          `${change.dayType} trips change`,
        ),
      };
    case 'tripsAdded':
      return { icon: Clock, text: formatCount(change.tripCount, `new ${change.dayType} trip`) };
    case 'tripsRemoved':
      return {
        icon: Clock,
        text: `${formatCount(change.tripCount, `${change.dayType} trip`)} removed`,
      };
    case 'serviceRanges':
      return {
        icon: CalendarRange,
        text: change.serviceRanges
          ? `Runs ${formatNameList(change.serviceRanges.map(formatRange), 2)}`
          : 'Runs all year',
      };
    case 'reminderMoved':
      return {
        icon: Bell,
        text: `${nameReminder(change.previousMinutes)} moves to ${formatMinutes(change.minutes, use24h)}`,
      };
    case 'reminderUnmatched':
      return { icon: BellOff, text: `${nameReminder(change.minutes)} loses its bus` };
    case 'reminderRemoved':
      return { icon: BellOff, text: `${nameReminder(change.minutes)} is deleted with its stop` };
    case 'generatorRule':
      return { icon: Repeat, text: 'The saved repeat settings change, but no times do' };
  }
}
