import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { NetworkDrawing } from '../../components/NetworkDrawing/NetworkDrawing';
import { NEON_ROUTE_THEME } from '../../domain/routeThemes';
import { MAP_STYLES } from '../../theme/mapStyles';
import { radii } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';
import { buildIllustrationPaths } from './illustration';

const PATHS = buildIllustrationPaths(NEON_ROUTE_THEME.colors.map(({ hex }) => hex));

/** A Premium theme on a Premium map style. It takes the screen's spare height. */
export function PaywallHero(): ReactElement {
  return (
    <Card variant="flush" style={styles.hero}>
      <View style={StyleSheet.absoluteFill}>
        <ThemeContext value={MAP_STYLES.blueprint.dark}>
          <NetworkDrawing paths={PATHS} />
        </ThemeContext>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 112, maxHeight: 520, borderRadius: radii.sheet },
});
