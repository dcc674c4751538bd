import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { NetworkDrawing } from '../../components/NetworkDrawing/NetworkDrawing';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Text } from '../../components/Text/Text';
import { getRouteStops, type Network } from '../../domain/network';
import { groupRoutesByColor, type ColorByRouteId } from '../../domain/recolor';
import type { RouteTheme } from '../../domain/routeThemes';
import { useMapStyle } from '../../hooks/useMapStyle';
import { getMapTheme } from '../../theme/mapStyles';
import { spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { buildIllustrationPaths } from './illustration';

const HEIGHT_FRACTION = 0.26;
const MAX_BADGE_COUNT = 5;

export interface ThemePreviewProps {
  network: Network;
  routeTheme: RouteTheme;
  colorByRouteId: ColorByRouteId;
}

/** The user's routes in their new colours, or an illustration while no route has a line. */
export function ThemePreview({
  network,
  routeTheme,
  colorByRouteId,
}: ThemePreviewProps): ReactElement {
  const mapTheme = getMapTheme(useMapStyle(), useTheme().isDark);
  const height = Math.round(useWindowDimensions().height * HEIGHT_FRACTION);

  const paths = useMemo(() => {
    const routePaths = Array.from(network.routes.values(), route => ({
      id: route.id,
      color: colorByRouteId.get(route.id) ?? route.color,
      coordinates: getRouteStops(network.stops, route),
    })).filter(path => path.coordinates.length >= 2);
    return routePaths.length > 0
      ? routePaths
      : buildIllustrationPaths(routeTheme.colors.map(({ hex }) => hex));
  }, [network, routeTheme, colorByRouteId]);

  // One route for each colour, so that the badges show the range of the theme.
  const badgeRoutes = [...groupRoutesByColor(network.routes).values()]
    .slice(0, MAX_BADGE_COUNT)
    .flatMap(routes => routes.slice(0, 1));
  const otherRouteCount = network.routes.size - badgeRoutes.length;

  return (
    <Card variant="flush" accessible role="img" aria-label={`Preview of ${routeTheme.name}`}>
      <ThemeContext value={mapTheme}>
        <NetworkDrawing paths={paths} style={{ height }} />
      </ThemeContext>
      {badgeRoutes.length > 0 && (
        <View style={styles.badges}>
          {badgeRoutes.map(({ id, name, color }) => (
            <RouteBadge key={id} route={{ name, color: colorByRouteId.get(id) ?? color }} />
          ))}
          {otherRouteCount > 0 && (
            <Text variant="meta" color="textMuted" numberOfLines={1}>
              +{otherRouteCount}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
