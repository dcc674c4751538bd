import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fitRegion, type Region } from '../../domain/geometry';
import type { MapPadding } from '../../services/mapView';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { listCoordinates, NO_PADDING, type MapPin, type RoutePath } from '../RouteMap/mapFeatures';
import { toMapLines } from '../RouteMap/mapLines';
import { StopPin } from '../StopPin/StopPin';
import { createProjection, type Point, type Size } from './projection';
import { StreetBackdrop } from './StreetBackdrop';

/** Above this count, pins would hide the lines, so only selected pins are drawn. */
const MAX_PIN_COUNT = 40;
const MAX_DEFAULT_PIN_COUNT = 12;
const CASING_WIDTH = 2.5;

export interface NetworkDrawingProps {
  paths: readonly RoutePath[];
  /** Defaults to a ring at each point of each path or, if those are many, at its two ends. */
  pins?: readonly MapPin[];
  /** The area to show. Defaults to one that fits the paths and the pins. */
  region?: Region;
  padding?: MapPadding;
  /** Without a height here, the drawing fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** A static, decorative picture of routes. It needs no map tiles. */
export const NetworkDrawing = memo(function NetworkDrawingView({
  style,
  ...networkProps
}: NetworkDrawingProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.container, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        <StreetBackdrop />
      </View>
      {size && <NetworkLayer {...networkProps} size={size} />}
    </View>
  );
});

function NetworkLayer({
  paths,
  pins = createPathPins(paths),
  region = fitRegion(listCoordinates(paths, pins)),
  padding = NO_PADDING,
  size,
}: Omit<NetworkDrawingProps, 'style'> & { size: Size }): ReactElement {
  const theme = useTheme();
  const project = createProjection(region, size, padding);
  const lines = toMapLines(paths, theme).map(line => ({
    ...line,
    pathData: toPathData(line.coordinates.map(project)),
  }));
  const visiblePins =
    pins.length > MAX_PIN_COUNT ? pins.filter(pin => pin.variant === 'selected') : pins;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={size.width}
        height={size.height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {/* All casings go first: otherwise they cut the lines that share a street into dashes. */}
        {lines.map(({ id, pathData, casingColor, width }) => (
          <Path key={id} d={pathData} stroke={casingColor} strokeWidth={width + CASING_WIDTH} />
        ))}
        {lines.map(({ id, pathData, color, width }) => (
          <Path key={id} d={pathData} stroke={color} strokeWidth={width} />
        ))}
      </Svg>
      {visiblePins.map(({ id, coordinate, variant, color, number }) => {
        const { x, y } = project(coordinate);
        return (
          <View key={id} style={[styles.pin, { left: x, top: y }]}>
            <StopPin variant={variant} color={color} number={number} />
          </View>
        );
      })}
    </View>
  );
}

function createPathPins(paths: readonly RoutePath[]): MapPin[] {
  const pinsByPath = paths.map(({ id, color, coordinates }) =>
    coordinates.map((coordinate, index) => ({
      id: `${id}:${index}`,
      coordinate,
      color,
      label: '',
    })),
  );
  const allPins = pinsByPath.flat();
  if (allPins.length <= MAX_DEFAULT_PIN_COUNT) {
    return allPins;
  }
  const endPins = pinsByPath.flatMap(pins =>
    pins.filter((_, index) => index === 0 || index === pins.length - 1),
  );
  return endPins.length <= MAX_DEFAULT_PIN_COUNT ? endPins : [];
}

function toPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

const styles = StyleSheet.create({
  container: { height: '100%', overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
