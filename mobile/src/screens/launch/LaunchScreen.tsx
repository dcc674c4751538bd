import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { lightTheme } from '../../theme/tokens';

/** Continues the native launch screen's colour while the stores open. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <ActivityIndicator aria-label="Opening Timepoint" color={lightTheme.colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.accent,
  },
});
