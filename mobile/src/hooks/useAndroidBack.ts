import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** While `isEnabled` and the screen has focus, Android's back calls `onBack` and does not navigate. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useLatestCallback((): boolean => {
    const isFocused = navigation.isFocused();
    if (isFocused) {
      onBack();
    }
    return isFocused;
  });
  // The last listener added runs first, so subscribing again on focus would reorder nested layers.
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
