import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { useIsPremium } from '../../hooks/useIsPremium';
import { darkTheme, radii, spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';

const TITLE = 'Timepoint Premium';

/** Opens the Paywall. It is dark in both themes. */
export function PremiumCard(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const subtitle = useIsPremium() ? 'active · thank you' : 'no ads · themes · maps';
  return (
    <Pressable
      aria-label={`${TITLE}, ${subtitle}`}
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.card, { backgroundColor: colors.inverseSurface }]}
    >
      <ThemeContext value={darkTheme}>
        <IconTile icon={Sparkles} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{TITLE}</Text>
          <Text variant="meta" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </ThemeContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 1 },
});
