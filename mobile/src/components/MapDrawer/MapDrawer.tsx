import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MapPadding } from '../../services/mapView';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ActionBar } from '../ActionBar/ActionBar';
import { DrawerSheet } from './DrawerSheet';
import { MapDrawerContext } from './MapDrawerContext';

/** The height of one row of `topControls` with its margins. The expanded drawer stops under it. */
const TOP_ROW_HEIGHT = spacing.md + sizes.control + spacing.sm;
const MAX_COLLAPSED_FRACTION = 0.65;

export interface MapDrawerProps {
  /** Returns a `RouteMap`. `padding` is what the controls and the collapsed drawer cover. */
  renderMap(padding: MapPadding): ReactNode;
  /** Floats over the top of the map: buttons, a search field. */
  topControls?: ReactNode;
  /** Icon buttons, stacked at the bottom right of the visible map. */
  cornerControls?: ReactNode;
  /** The collapsed drawer's height above the tab bar or the footer. */
  peekHeight: number;
  /** Buttons for the bottom bar. */
  footer?: ReactNode;
  /** A `MapDrawerList`. */
  children: ReactNode;
}

/** The frame of a map screen: a drawer over the map on phones, a panel beside it on tablets. */
export function MapDrawer({
  renderMap,
  topControls,
  cornerControls,
  peekHeight,
  footer,
  children,
}: MapDrawerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenBottomInset = useBottomInset();
  const { isTablet } = useWindowLayout();
  const [mapHeight, setMapHeight] = useState(0);

  const bottomInset = footer ? 0 : screenBottomInset;
  const top = insets.top + TOP_ROW_HEIGHT;
  const collapsedHeight = Math.round(
    Math.min(peekHeight + bottomInset, mapHeight * MAX_COLLAPSED_FRACTION),
  );
  const bottom = isTablet ? screenBottomInset : collapsedHeight;

  const padding = useMemo(() => ({ top, right: 0, bottom, left: 0 }), [top, bottom]);
  const context = useMemo(
    () => ({ isInBottomSheet: !isTablet, bottomInset }),
    [isTablet, bottomInset],
  );
  const actionBar = footer && <ActionBar>{footer}</ActionBar>;
  const panelStyle = { paddingTop: insets.top + spacing.lg, borderColor: colors.border };

  return (
    <MapDrawerContext value={context}>
      <View style={[styles.fill, isTablet && styles.row, { backgroundColor: colors.surface }]}>
        {isTablet && (
          <View style={[styles.panel, panelStyle]}>
            <View style={styles.fill}>{children}</View>
            {actionBar}
          </View>
        )}
        <View
          style={styles.mapArea}
          onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
        >
          {mapHeight > 0 && <View style={StyleSheet.absoluteFill}>{renderMap(padding)}</View>}
          <View style={[styles.cornerControls, { bottom: bottom + spacing.lg }]}>
            {cornerControls}
          </View>
          <View style={[styles.topControls, { top: insets.top + spacing.md }]}>{topControls}</View>
          {!isTablet && mapHeight > 0 && (
            <DrawerSheet
              collapsedHeight={collapsedHeight}
              expandedHeight={Math.max(collapsedHeight + 1, mapHeight - top)}
            >
              {children}
            </DrawerSheet>
          )}
        </View>
        {!isTablet && actionBar}
      </View>
    </MapDrawerContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { width: sizes.mapPanel, borderRightWidth: 1 },
  mapArea: { flex: 1, overflow: 'hidden' },
  topControls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  cornerControls: {
    position: 'absolute',
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
