import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { SearchField } from '../../components/SearchField/SearchField';
import type { Coordinate, Place } from '../../domain/model';
import { rankPlaces } from '../../domain/placeRanking';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { PlaceResults } from './PlaceResults';
import { MAX_QUERY_LENGTH, usePlaceSearch } from './usePlaceSearch';

export interface PlaceSearchPanelProps {
  /** Results near these coordinates come first. They never leave the device. */
  origins: readonly Coordinate[];
  autoFocus: boolean;
  onSelect(place: Place): void;
}

/** A search field above its results. Selecting a result clears both. */
export function PlaceSearchPanel({
  origins,
  autoFocus,
  onSelect,
}: PlaceSearchPanelProps): ReactElement {
  const { MapView } = useServices();
  const [text, setText] = useState('');
  const { result, isLoading, retrySearch } = usePlaceSearch(text);
  const places = useMemo(
    () => result?.status === 'found' && rankPlaces(result.places, result.query, origins),
    [result, origins],
  );

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setText('');
    onSelect(place);
  }

  return (
    <View style={styles.panel}>
      <SearchField
        placeholder="Search for a place"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        isLoading={isLoading}
      />
      {result?.status === 'failed' && (
        <Banner
          variant="warning"
          icon={WifiOff}
          title="Search needs a connection"
          message={`You can still ${MapView ? 'tap the map or ' : ''}type coordinates.`}
          action={{ label: 'Try again', onPress: retrySearch }}
        />
      )}
      {places && <PlaceResults places={places} onSelect={selectPlace} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
