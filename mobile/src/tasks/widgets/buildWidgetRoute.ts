import { formatDirection, getBadgeText } from '../../domain/format';
import type { Network } from '../../domain/network';
import type { ScheduledTime } from '../../domain/timeIndex';
import type { WidgetRoute } from '../../domain/widgetSnapshot';
import { getTextColorOn } from '../../theme/contrast';

export function buildWidgetRoute(
  stops: Network['stops'],
  { route, trip, stopIndex }: ScheduledTime,
): WidgetRoute {
  return {
    badge: getBadgeText(route.name),
    color: route.color,
    textColor: getTextColorOn(route.color),
    name: route.name,
    direction: formatDirection(stops, route, trip, stopIndex),
  };
}
