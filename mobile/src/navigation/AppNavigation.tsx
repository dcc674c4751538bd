import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { OverlayProvider } from '../components/Overlay/OverlayProvider';
import { SyncNotices } from '../screens/sync/SyncNotices';
import type { Theme } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';
import type { StackParamList } from './types';
import { useNotificationPresses } from './useNotificationPresses';
import { useOpenedFiles } from './useOpenedFiles';

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useOpenedFiles(navigation, isReady);
  useNotificationPresses(navigation, isReady);
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <OverlayProvider>
        <StackNavigator />
        <SyncNotices />
      </OverlayProvider>
    </NavigationContainer>
  );
}
