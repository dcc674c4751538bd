import { StyleSheet, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** Returns the size of a map inside an editor's card. */
export function useEditorMapStyle(): ViewStyle {
  return useWindowLayout().isTablet ? styles.tabletMap : styles.map;
}

const styles = StyleSheet.create({
  map: { height: 210 },
  tabletMap: { height: 340 },
});
