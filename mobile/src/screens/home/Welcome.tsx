import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { FirstRouteButtons } from '../../components/FirstRouteButtons/FirstRouteButtons';
import { MapHint } from '../../components/MapHint/MapHint';
import { NetworkDrawing } from '../../components/NetworkDrawing/NetworkDrawing';
import type { MapPin, RoutePath } from '../../components/RouteMap/mapFeatures';
import { Text } from '../../components/Text/Text';
import { Title } from '../../components/Title/Title';
import { lightTheme, radii, spacing } from '../../theme/tokens';

const ILLUSTRATION_COORDINATES = [
  { lat: 0, lng: 0 },
  { lat: 0.006, lng: 0.006 },
  { lat: 0.0042, lng: 0.014 },
  { lat: 0.0135, lng: 0.02 },
];
const ILLUSTRATION_COLOR = lightTheme.colors.accent;
const ILLUSTRATION_PATHS: RoutePath[] = [
  { id: 'illustration', color: ILLUSTRATION_COLOR, coordinates: ILLUSTRATION_COORDINATES },
];
const ILLUSTRATION_PINS: MapPin[] = ILLUSTRATION_COORDINATES.map((coordinate, index) => ({
  id: String(index),
  coordinate,
  label: '',
  variant: 'numbered',
  color: ILLUSTRATION_COLOR,
  number: index + 1,
}));

/** Home's content while there are no routes. The illustration takes the spare height. */
export function Welcome(): ReactElement {
  return (
    <>
      <Card aria-hidden variant="flush" style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <NetworkDrawing paths={ILLUSTRATION_PATHS} pins={ILLUSTRATION_PINS} />
        </View>
        <MapHint label="in 6 min" style={styles.hint} />
      </Card>
      <View style={styles.texts}>
        <Title>Your bus isn’t on any map. Put it on one</Title>
        <Text color="textSecondary">
          Add your stops and times once. Get countdowns and reminders, even offline.
        </Text>
      </View>
      <FirstRouteButtons />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 96, borderRadius: radii.sheet },
  hint: { position: 'absolute', top: spacing.md, left: spacing.md },
  texts: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.xs },
});
