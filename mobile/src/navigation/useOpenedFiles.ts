import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { createId } from '../domain/ids';
import { useAppStores } from '../hooks/useAppStores';
import { useServices } from '../services/ServicesContext';
import type { StackParamList } from './types';

/**
 * Opens Import for each file that another app opens with this one. It goes on top of the stack, so
 * an editor keeps its draft. The service queues files until `isNavigationReady`.
 */
export function useOpenedFiles(
  navigation: NavigationContainerRef<StackParamList>,
  isNavigationReady: boolean,
): void {
  const { files } = useServices();
  const { openedFiles } = useAppStores();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    return files.subscribeToOpenedFiles(file => {
      // Import reports a rejection, but only once it has mounted.
      file.catch(() => {});
      const openedFileId = createId();
      openedFiles.set(openedFileId, file);

      const currentRoute = navigation.getCurrentRoute();
      const isPickingFile = currentRoute?.name === 'Import' && !currentRoute.params;
      const createAction = isPickingFile ? StackActions.replace : StackActions.push;
      Keyboard.dismiss();
      navigation.dispatch(createAction('Import', { openedFileId }));
    });
  }, [files, isNavigationReady, navigation, openedFiles]);
}
