import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../components/ActionBar/ActionBar';
import { Button } from '../../components/Button/Button';
import { formatCount } from '../../domain/format';
import { fitRegion, type Region } from '../../domain/geometry';
import type { Coordinate } from '../../domain/model';
import type { MapHandle } from '../../services/mapView';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { EditorMapControls } from '../stopEditor/EditorMapControls';
import { PlaceSearchPanel } from '../stopEditor/PlaceSearchPanel';
import { DraftMap, type DraftMapProps } from './DraftMap';
import { EditorLayer } from './EditorLayer';

export interface FullScreenMapProps extends Pick<
  DraftMapProps,
  'draft' | 'color' | 'onPress' | 'onMarkerPress'
> {
  initialRegion: Region;
  searchOrigins: readonly Coordinate[];
  focusesSearch: boolean;
  /** `region` is the area that the map showed last. */
  onClose(region: Region): void;
}

export function FullScreenMap({
  initialRegion,
  searchOrigins,
  focusesSearch,
  onClose,
  ...mapProps
}: FullScreenMapProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const regionRef = useRef(initialRegion);
  const closeMap = (): void => onClose(regionRef.current);
  const showCoordinate = (coordinate: Coordinate): void =>
    mapRef.current?.showRegion(fitRegion([coordinate]));

  return (
    <EditorLayer announcement="Full-screen map" onRequestClose={closeMap}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <View style={styles.fill}>
          <DraftMap
            {...mapProps}
            ref={mapRef}
            region={initialRegion}
            onRegionChange={region => {
              regionRef.current = region;
            }}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.overlay,
              { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
            ]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.search}
              contentContainerStyle={styles.searchContent}
            >
              <PlaceSearchPanel
                origins={searchOrigins}
                autoFocus={focusesSearch}
                onSelect={showCoordinate}
              />
            </ScrollView>
            <View style={styles.controls}>
              <EditorMapControls
                hint="Tap the map to add a stop"
                locateLabel="Centre on me"
                onLocate={showCoordinate}
              />
            </View>
          </View>
        </View>
        <ActionBar>
          <Button
            label={`Done · ${formatCount(mapProps.draft.visits.length, 'stop')}`}
            onPress={closeMap}
          />
        </ActionBar>
      </KeyboardAvoidingView>
    </EditorLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  search: { flexGrow: 0, width: '100%', maxWidth: sizes.column },
  searchContent: { padding: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  controls: {
    flex: 1,
    marginTop: -spacing.xl,
    margin: 6,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
