import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { Text } from '../../components/Text/Text';
import { formatCoordinate, formatCount, formatDistance, joinDetails } from '../../domain/format';
import type { Place } from '../../domain/model';
import type { RankedPlace } from '../../domain/placeRanking';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';

/** The server returns at most this many places. */
const MAX_RESULT_COUNT = 20;

export interface PlaceResultsProps {
  places: readonly RankedPlace[];
  onSelect(place: Place): void;
}

function describePlace(place: RankedPlace): string {
  return joinDetails(
    place.locality || formatCoordinate(place),
    place.distanceMeters !== undefined && formatDistance(place.distanceMeters),
  );
}

export function PlaceResults({ places, onSelect }: PlaceResultsProps): ReactElement {
  useAnnouncement(`${formatCount(places.length, 'place')} found`);
  return (
    <ListGroup>
      {places.length === 0 && (
        <View style={styles.note}>
          <Text variant="bodyStrong">No places found</Text>
          <Text variant="caption" color="textSecondary">
            Check the spelling, or try a nearby street or town.
          </Text>
        </View>
      )}
      {places.length >= MAX_RESULT_COUNT && (
        <Text variant="captionStrong" color="accentText" style={styles.note}>
          Add a town to narrow the search
        </Text>
      )}
      {places.map((place, index) => (
        <ListRow
          key={index}
          title={place.name}
          subtitle={describePlace(place)}
          leading={<Icon icon={MapPin} color="accentText" />}
          onPress={() => onSelect(place)}
        />
      ))}
      {places.length > 0 && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          © OpenStreetMap contributors, GeoNames
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
