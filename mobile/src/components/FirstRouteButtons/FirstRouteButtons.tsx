import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button/Button';

/** The two ways to get a route, for the empty states of an app that has none. */
export function FirstRouteButtons(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.buttons}>
      <Button label="Create route" icon={Plus} onPress={() => navigation.navigate('RouteEditor')} />
      <Button
        label="Import"
        icon={Download}
        variant="outline"
        onPress={() => navigation.navigate('Import')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
