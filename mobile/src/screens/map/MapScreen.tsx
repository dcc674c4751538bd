import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { MapDrawer } from '../../components/MapDrawer/MapDrawer';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { selectMapContent } from '../../domain/mapContent';
import type { Coordinate, Stop } from '../../domain/model';
import { getRouteStops } from '../../domain/network';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useLocateUser } from '../../hooks/useLocateUser';
import { useNetwork } from '../../hooks/useNetwork';
import type { TabScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { MapStyleSheet } from '../premium/MapStyleSheet';
import { DrawerBehavior } from './DrawerBehavior';
import { DrawerContent } from './DrawerContent';
import { PEEK_HEIGHT } from './DrawerHeader';
import type { MapActions } from './mapActions';
import { MapControls } from './MapControls';
import { describeStop } from './MapRows';
import { NetworkMap } from './NetworkMap';
import { SearchResults } from './SearchResults';
import { useMapCamera } from './useMapCamera';
import { useVisibleFeatures } from './useVisibleFeatures';

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactElement {
  const network = useFocusedValue(useNetwork());
  const hasMap = useServices().MapView !== null;
  const { isLocating, locateUser } = useLocateUser();
  const [query, setQuery] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  /** A route id, a stop id, or empty. */
  const [selectedId, setSelectedId] = useState('');
  const [userCoordinate, setUserCoordinate] = useState<Coordinate>();
  const [listedStops, setListedStops] = useState<readonly Stop[]>();
  const [isMapStyleOpen, setIsMapStyleOpen] = useState(false);

  const content = useMemo(
    () => selectMapContent(network, isFavoritesOnly),
    [network, isFavoritesOnly],
  );
  const highlightedRoute = content.routes.find(route => route.id === selectedId);
  const selectedStop = network.stops.get(selectedId);
  const selection = highlightedRoute ?? selectedStop;
  const hasRoutes = network.routes.size > 0;
  const isSearching = hasRoutes && query.trim() !== '';

  const camera = useMapCamera(network.stops);
  const viewport = hasMap ? camera.viewport : undefined;
  const features = useVisibleFeatures(network, content, highlightedRoute, viewport);

  function selectRecord(id: string, points: readonly Coordinate[]): void {
    Keyboard.dismiss();
    setQuery('');
    setSelectedId(id);
    camera.showPoints(points);
  }

  const actions: MapActions = {
    selectRoute(route) {
      // A search can find a route that the filter hides.
      setIsFavoritesOnly(isFavoritesOnly && network.favorites.has(route.id));
      selectRecord(route.id, getRouteStops(network.stops, route));
    },
    selectStop(stop) {
      setIsFavoritesOnly(isFavoritesOnly && content.stops.includes(stop));
      selectRecord(stop.id, [stop]);
    },
    clearSelection() {
      Keyboard.dismiss();
      setSelectedId('');
    },
    openRoute(routeId) {
      Keyboard.dismiss();
      navigation.navigate('RouteDetail', { routeId });
    },
    openStop(stopId) {
      Keyboard.dismiss();
      navigation.navigate('StopDetail', { stopId });
    },
  };
  useAndroidBack(isSearching || selection !== undefined, () =>
    isSearching ? setQuery('') : actions.clearSelection(),
  );

  function toggleFavorites(): void {
    setIsFavoritesOnly(!isFavoritesOnly);
    setSelectedId('');
    if (!isFavoritesOnly) {
      camera.showPoints(selectMapContent(network, true).stops);
    }
  }

  async function centerOnUser(): Promise<void> {
    const coordinate = await locateUser();
    setUserCoordinate(coordinate);
    if (coordinate) {
      camera.showNeighborhood(coordinate);
    } else {
      camera.showAllStops();
    }
  }

  return (
    <View style={styles.fill}>
      <MapDrawer
        peekHeight={PEEK_HEIGHT}
        renderMap={padding => (
          <NetworkMap
            network={network}
            features={features}
            camera={camera}
            padding={padding}
            highlightedRoute={highlightedRoute}
            selectedStop={selectedStop}
            userCoordinate={userCoordinate}
            onPress={actions.clearSelection}
            onOpenStop={actions.openStop}
            onListStops={setListedStops}
          />
        )}
        topControls={
          <MapControls
            query={query}
            isFavoritesOnly={isFavoritesOnly}
            hasRoutes={hasRoutes}
            hasMap={hasMap}
            onChangeQuery={setQuery}
            onToggleFavorites={toggleFavorites}
          />
        }
        cornerControls={
          <>
            <IconButton
              icon={Layers}
              aria-label="Map style"
              onPress={() => setIsMapStyleOpen(true)}
            />
            {hasMap && (
              <IconButton
                icon={LocateFixed}
                aria-label="Centre on me"
                isDisabled={isLocating}
                onPress={() => {
                  void centerOnUser();
                }}
              />
            )}
          </>
        }
      >
        {!isSearching && (
          <DrawerContent
            network={network}
            content={content}
            features={features}
            isFavoritesOnly={isFavoritesOnly}
            highlightedRoute={highlightedRoute}
            selectedStop={selectedStop}
            actions={actions}
            onClearFilter={toggleFavorites}
            onFitContent={() => camera.showPoints(content.stops)}
          />
        )}
        <DrawerBehavior selectedId={selection?.id} />
      </MapDrawer>
      {isSearching && <SearchResults network={network} query={query} actions={actions} />}
      {isMapStyleOpen && <MapStyleSheet onClose={() => setIsMapStyleOpen(false)} />}
      {listedStops && (
        <OptionSheet
          title="Which stop?"
          options={listedStops.map(stop => ({
            value: stop.id,
            label: stop.name,
            description: describeStop(network, stop),
            icon: MapPin,
          }))}
          onSelect={actions.openStop}
          onClose={() => setListedStops(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
