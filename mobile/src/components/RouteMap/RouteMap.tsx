import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { fitRegion, type Region } from '../../domain/geometry';
import { useMapStyle } from '../../hooks/useMapStyle';
import type { MapHandle, MapMarker, MapViewProps } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { getMapTheme } from '../../theme/mapStyles';
import { sizes, spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { MapHint } from '../MapHint/MapHint';
import { NetworkDrawing } from '../NetworkDrawing/NetworkDrawing';
import { StopPin } from '../StopPin/StopPin';
import { listCoordinates, NO_PADDING, type MapPin, type RoutePath } from './mapFeatures';
import { toMapLines } from './mapLines';

const NO_PATHS: readonly RoutePath[] = [];
const NO_PINS: readonly MapPin[] = [];
const NO_MARKERS: readonly MapMarker[] = [];
/** Keeps the drawing's pins clear of the notice, at its largest text size. */
const NOTICE_HEIGHT = 48;

export interface RouteMapProps extends Pick<
  MapViewProps,
  'ref' | 'padding' | 'onPress' | 'onMarkerPress' | 'onRegionChange'
> {
  /** Memoise `paths`, `pins` and `extraMarkers`: a new array redraws them. */
  paths?: readonly RoutePath[];
  pins?: readonly MapPin[];
  /** Markers with content of their own, such as clusters. */
  extraMarkers?: readonly MapMarker[];
  /** The area to show. Defaults to one that fits the paths and the pins. */
  region?: Region;
  /** `always` moves the camera when the area or the padding changes; `once` leaves it to the user. */
  fitMode?: 'always' | 'once';
  isInteractive?: boolean;
  /** Gives each pin a 44-point target. Only for pins that clustering keeps apart. */
  hasLargePinTargets?: boolean;
  /** Without a height here, the map fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Routes and stops on the map, or on a drawing when the build has no map. */
export function RouteMap({
  ref,
  paths = NO_PATHS,
  pins = NO_PINS,
  extraMarkers = NO_MARKERS,
  region,
  fitMode = 'always',
  isInteractive = true,
  hasLargePinTargets = false,
  padding = NO_PADDING,
  style,
  onMarkerPress,
  ...handlers
}: RouteMapProps): ReactElement {
  const { MapView } = useServices();
  const mapStyle = useMapStyle();
  const theme = getMapTheme(mapStyle, useTheme().isDark);
  const mapRef = useRef<MapHandle>(null);
  useImperativeHandle(ref, () => ({ showRegion: next => mapRef.current?.showRegion(next) }), []);
  // A stable handler lets the map skip the markers that have not changed.
  const handleMarkerPress = useLatestCallback((markerId: string) => onMarkerPress?.(markerId));

  const lines = useMemo(() => toMapLines(paths, theme), [paths, theme]);
  const markers = useMemo(
    () =>
      [...pins.map(pin => toMarker(pin, theme.isDark, hasLargePinTargets)), ...extraMarkers].map(
        // A marker's shade depends on the map's land colour.
        marker => ({ ...marker, appearanceKey: `${marker.appearanceKey},${mapStyle}` }),
      ),
    [pins, extraMarkers, theme.isDark, hasLargePinTargets, mapStyle],
  );
  const targetRegion = useMemo(
    () => region ?? fitRegion(listCoordinates(paths, pins)),
    [region, paths, pins],
  );

  const drawingPadding = useMemo(
    () => ({ ...padding, top: padding.top + NOTICE_HEIGHT }),
    [padding],
  );

  // Compared by value, so that an equal region does not undo the user's panning.
  const cameraKey = JSON.stringify([targetRegion, padding]);
  const shownCameraKey = useRef(cameraKey);
  useEffect(() => {
    if (fitMode === 'always' && cameraKey !== shownCameraKey.current) {
      shownCameraKey.current = cameraKey;
      mapRef.current?.showRegion(targetRegion);
    }
  }, [fitMode, cameraKey, targetRegion]);

  return (
    <View style={[styles.container, { backgroundColor: theme.mapPalette.land }, style]}>
      <ThemeContext value={theme}>
        {MapView ? (
          <MapView
            {...handlers}
            ref={mapRef}
            initialRegion={targetRegion}
            lines={lines}
            markers={markers}
            palette={theme.mapPalette}
            padding={padding}
            isInteractive={isInteractive}
            onMarkerPress={handleMarkerPress}
          />
        ) : (
          <>
            <NetworkDrawing
              paths={paths}
              pins={pins}
              region={targetRegion}
              padding={drawingPadding}
            />
            <MapHint
              label="Street map unavailable"
              style={[
                styles.notice,
                { top: padding.top + spacing.sm, right: padding.right + spacing.sm },
              ]}
            />
          </>
        )}
      </ThemeContext>
    </View>
  );
}

function toMarker(
  { id, coordinate, label, ...appearance }: MapPin,
  isDark: boolean,
  hasLargeTarget: boolean,
): MapMarker {
  return {
    id,
    coordinate,
    accessibilityLabel: appearance.number === undefined ? label : `${appearance.number}. ${label}`,
    content: (
      <View style={hasLargeTarget && styles.pinTarget}>
        <StopPin {...appearance} />
      </View>
    ),
    appearanceKey: [appearance.variant, appearance.color, appearance.number, isDark].join(),
  };
}

const styles = StyleSheet.create({
  container: { height: '100%', overflow: 'hidden' },
  notice: { position: 'absolute' },
  // The native map takes a marker's touch area from the size of its content.
  pinTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
