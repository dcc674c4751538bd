import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The user's position. It has the text colour, since a route may have any other. */
export function UserPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.text, borderColor: colors.surface }]}>
      <Icon icon={Navigation} color="surface" size={12} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 5, borderWidth: 3, borderRadius: radii.pill },
});
