import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { toIsoDate } from '../../domain/dates';
import type { Route } from '../../domain/model';
import { describeServiceRanges } from '../../domain/serviceRanges';
import { sizes, spacing } from '../../theme/tokens';

export interface ServiceDatesLinkProps {
  route: Route;
  now: Date;
}

/** The dates of a route that does not run all year. */
export function ServiceDatesLink({ route, now }: ServiceDatesLinkProps): ReactElement | null {
  const navigation = useNavigation();
  const text = describeServiceRanges(route, toIsoDate(now));
  return text ? (
    <Pressable
      aria-label={`Service dates, ${text}`}
      feedback="fade"
      onPress={() => navigation.navigate('ServiceDates', { routeId: route.id })}
      style={styles.link}
    >
      <Icon icon={CalendarRange} color="accentText" size={sizes.smallIcon} />
      <Text variant="captionStrong" color="accentText" style={styles.text}>
        {text}
      </Text>
      <Icon icon={ChevronRight} color="accentText" size={sizes.smallIcon} />
    </Pressable>
  ) : null;
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  text: { flexShrink: 1 },
});
