import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { selectMapContent, type MapContent } from '../../domain/mapContent';
import type { Coordinate } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import type { MapActions } from './mapActions';
import type { MapCamera } from './useMapCamera';

export interface MapSelection {
  query: string;
  isFavoritesOnly: boolean;
  /** A route id, a stop id, or empty. */
  selectedId: string;
  content: MapContent;
  /** The same object during a pan or a search, so that memoised rows do not render again. */
  actions: MapActions;
  setQuery(query: string): void;
  toggleFavorites(): void;
}

/** Holds the map's search, filter and selection, and moves the camera when they change. */
export function useMapSelection(network: Network, { showPoints }: MapCamera): MapSelection {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const [selectedId, setSelectedId] = useState('');
  const content = useMemo(
    () => selectMapContent(network, isFavoritesOnly),
    [network, isFavoritesOnly],
  );

  const actions = useMemo((): MapActions => {
    function selectRecord(id: string, points: readonly Coordinate[]): void {
      Keyboard.dismiss();
      setQuery('');
      setSelectedId(id);
      showPoints(points);
    }
    return {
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
  }, [content, isFavoritesOnly, navigation, network, showPoints]);

  function toggleFavorites(): void {
    setIsFavoritesOnly(!isFavoritesOnly);
    setSelectedId('');
    if (!isFavoritesOnly) {
      showPoints(selectMapContent(network, true).stops);
    }
  }

  return { query, isFavoritesOnly, selectedId, content, actions, setQuery, toggleFavorites };
}
