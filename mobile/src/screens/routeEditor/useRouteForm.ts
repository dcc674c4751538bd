import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Route } from '../../domain/model';
import { areRouteDetailsValid, hasDetailChanges } from '../../domain/routeDetails';
import {
  applyRouteDetails,
  getRouteDetails,
  listUnsavedStops,
  type RouteDetails,
} from '../../domain/routeDraft';
import { useAppStores } from '../../hooks/useAppStores';
import { useBaseNetwork } from '../../hooks/useBaseNetwork';
import { useNetwork } from '../../hooks/useNetwork';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../../navigation/types';
import { useRouteDraft, type RouteDraftEditor } from './useRouteDraft';

export interface RouteFormState {
  details: RouteDetails;
  editor: RouteDraftEditor;
  hasChanges: boolean;
  isValid: boolean;
  updateDetails(changes: Partial<RouteDetails>): void;
  /** Commits the route, and opens Route Detail. */
  saveRoute(): void;
  /** Replaces the editor with the timetable import, which continues with `details`. */
  openTimetableImport(): void;
}

/** The Route Editor's unsaved state. Leaving the screen with changes asks first. */
export function useRouteForm(initialRoute: Route, isNew: boolean): RouteFormState {
  const navigation = useNavigation<StackScreenProps<'RouteEditor'>['navigation']>();
  const network = useNetwork();
  const baseNetwork = useBaseNetwork();
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  const editor = useRouteDraft(initialRoute);
  const [details, setDetails] = useState(() => getRouteDetails(initialRoute));
  const hasChanges = editor.hasChanges || hasDetailChanges(initialRoute, details);
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(hasChanges);

  function openRouteDetail(): void {
    const params = { routeId: initialRoute.id };
    if (isNew) {
      navigation.replace('RouteDetail', params);
    } else {
      navigation.popTo('RouteDetail', params);
    }
  }

  function saveRoute(): void {
    const route = applyRouteDetails(editor.draft.route, details);
    void runSaveAction(
      // Without changes, a write would only overwrite a newer edit from another device.
      () =>
        hasChanges &&
        actions.saveRoute(route, listUnsavedStops(network, editor.draft), baseNetwork),
      () => leaveWithoutPrompt(openRouteDetail),
    );
  }

  return {
    details,
    editor,
    hasChanges,
    isValid: areRouteDetailsValid(details),
    updateDetails: changes => setDetails(current => ({ ...current, ...changes })),
    saveRoute,
    openTimetableImport: () =>
      leaveWithoutPrompt(() => navigation.replace('TimetableImport', { details })),
  };
}
