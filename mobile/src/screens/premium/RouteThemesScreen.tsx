import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { formatCount } from '../../domain/format';
import { assignThemeColors, groupRoutesByColor } from '../../domain/recolor';
import { findRouteTheme, METRO_ROUTE_THEME, ROUTE_THEMES } from '../../domain/routeThemes';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useToast } from '../../hooks/useToast';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { ThemeOption } from './ThemeOption';
import { ThemePreview } from './ThemePreview';
import { UnlockButton } from './UnlockButton';

export function RouteThemesScreen({ navigation }: StackScreenProps<'RouteThemes'>): ReactElement {
  const { actions } = useAppStores();
  const network = useNetwork();
  const isPremium = useIsPremium();
  const toast = useToast();
  const runSaveAction = useSaveAction();
  const { isLargeText } = useWindowLayout();
  const contentStyle = useListContentStyle({ hasFooter: true });

  const usedColors = useMemo(() => [...groupRoutesByColor(network.routes).keys()], [network]);
  const themeInUse = findRouteTheme(usedColors);
  const [theme, setTheme] = useState(themeInUse?.isPremium ? themeInUse : METRO_ROUTE_THEME);
  const colorByRouteId = useMemo(() => assignThemeColors(network, theme), [network, theme]);
  const routeCountText = formatCount(network.routes.size, 'route');

  function applyTheme(): void {
    void runSaveAction(
      () => actions.setRouteColors(colorByRouteId),
      undo =>
        toast.show({
          message: `${theme.name} applied to ${routeCountText}`,
          action: { label: 'Undo', onPress: () => runSaveAction(undo) },
        }),
    );
  }

  function renderFooter(): ReactElement {
    if (theme.isPremium && !isPremium) {
      return <UnlockButton onPress={() => navigation.navigate('Paywall')} />;
    }
    if (network.routes.size === 0) {
      return <Button label="Create route" onPress={() => navigation.navigate('RouteEditor')} />;
    }
    return (
      <Button
        label={theme === themeInUse ? `${theme.name} is in use` : `Apply to ${routeCountText}`}
        isDisabled={theme === themeInUse}
        onPress={applyTheme}
      />
    );
  }

  const preview = (
    <ThemePreview network={network} routeTheme={theme} colorByRouteId={colorByRouteId} />
  );
  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title="Colour themes" subtitle="for all your routes" leading="back" />}
      footer={renderFooter()}
    >
      {!isLargeText && <View style={styles.pinnedPreview}>{preview}</View>}
      <ScrollView contentContainerStyle={[styles.stack, contentStyle]}>
        {isLargeText && preview}
        {network.routes.size === 0 && (
          <Banner title="No routes yet" message="This is an example. Your own will show here." />
        )}
        {usedColors.length === 1 && network.routes.size > 1 && (
          <Banner
            title="Your routes share one colour"
            message="A theme keeps them matching. Edit a route to give it its own colour."
          />
        )}
        {usedColors.length > theme.colors.length && (
          <Banner
            title="Some routes will share a colour"
            message={`You use ${usedColors.length} colours, and this theme has ${theme.colors.length}.`}
          />
        )}
        <View role="radiogroup" aria-label="Theme" style={styles.stack}>
          {ROUTE_THEMES.map(option => (
            <ThemeOption
              key={option.name}
              theme={option}
              isSelected={option === theme}
              isLocked={option.isPremium && !isPremium}
              isInUse={option === themeInUse}
              onSelect={() => setTheme(option)}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedPreview: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  stack: { gap: spacing.sm },
});
