import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStores } from '../../hooks/useAppStores';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../../navigation/types';
import { EditorLayer } from '../routeEditor/EditorLayer';
import { StopsStep } from './StopsStep';
import { TimetableStep } from './TimetableStep';
import { useImportedRoute } from './useImportedRoute';

export function TimetableImportScreen({
  navigation,
  route,
}: StackScreenProps<'TimetableImport'>): ReactElement {
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  const draft = useImportedRoute(route.params?.details);
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(draft.hasChanges);
  const [isOnStopsStep, setIsOnStopsStep] = useState(false);
  const closeStopsStep = (): void => setIsOnStopsStep(false);

  function saveRoute(): void {
    const records = draft.buildRecords();
    if (records) {
      const params = { routeId: records.route.id };
      void runSaveAction(
        () => actions.saveRoute(records.route, records.newStops),
        () => leaveWithoutPrompt(() => navigation.replace('RouteDetail', params)),
      );
    }
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={isOnStopsStep} collapsable={false} style={styles.fill}>
        <TimetableStep draft={draft} onContinue={() => setIsOnStopsStep(true)} />
      </View>
      {isOnStopsStep && (
        <EditorLayer announcement="Step 2 of 2, stops" onRequestClose={closeStopsStep}>
          <StopsStep draft={draft} onBack={closeStopsStep} onSave={saveRoute} />
        </EditorLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
