import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type MapPressEvent,
  type Region as NativeRegion,
} from 'react-native-maps';
import type { MapViewProps } from '../../services/mapView';
import { CasedLine } from './CasedLine';
import { fromLatLng, fromNativeRegion, toNativeRegion } from './coordinates';
import { buildMapStyle } from './mapStyle';
import { RasterizedMarker } from './RasterizedMarker';

const CAMERA_ANIMATION_MS = 300;

/**
 * Above every line's `zIndex`. React Native sorts the map's children by `zIndex`, so overlapping
 * ranges would remove and reinsert native lines and markers whenever a marker's index changes.
 */
const FIRST_MARKER_Z_INDEX = 100_000;

export function GoogleMapView({
  ref,
  initialRegion,
  lines,
  markers,
  palette,
  padding,
  isInteractive,
  onPress,
  onMarkerPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const requestedRegionRef = useRef(initialRegion);
  const hasReportedRegionRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const mapStyle = useMemo(() => buildMapStyle(palette), [palette]);

  // Android drops a camera move before the map is ready, and throws on one while its size is zero.
  const canMoveCamera = isReady && hasSize;

  // Also corrects the initial region, which Android fits before it applies the padding.
  useEffect(() => {
    if (canMoveCamera) {
      mapRef.current?.animateToRegion(toNativeRegion(requestedRegionRef.current), 0);
    }
  }, [canMoveCamera]);

  useImperativeHandle(
    ref,
    () => ({
      showRegion(region) {
        requestedRegionRef.current = region;
        if (canMoveCamera) {
          mapRef.current?.animateToRegion(toNativeRegion(region), CAMERA_ANIMATION_MS);
        }
      },
    }),
    [canMoveCamera],
  );

  function handleReady(): void {
    setIsReady(true);
    if (!hasReportedRegionRef.current) {
      onRegionChange?.(requestedRegionRef.current);
    }
  }

  function handleRegionChange(region: NativeRegion): void {
    hasReportedRegionRef.current = true;
    onRegionChange?.(fromNativeRegion(region));
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // Presses on markers and lines also arrive here, with another action.
    if (nativeEvent.action === undefined || nativeEvent.action === 'press') {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        initialRegion={toNativeRegion(initialRegion)}
        mapPadding={padding}
        customMapStyle={mapStyle}
        // The palette alone sets the colours, whatever the phone's appearance.
        userInterfaceStyle="light"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={handleReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
        onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
      >
        {lines.map((line, index) => (
          <CasedLine key={line.id} {...line} index={index} />
        ))}
        {markers.map((marker, index) => (
          <RasterizedMarker
            key={`${marker.id}:${marker.appearanceKey}`}
            marker={marker}
            zIndex={FIRST_MARKER_Z_INDEX + index}
            onPress={onMarkerPress}
          />
        ))}
      </MapView>
    </View>
  );
}
