import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { roundCoordinate } from '../../domain/coordinateText';
import { createId } from '../../domain/ids';
import { MAX_STOPS_PER_ROUTE } from '../../domain/limits';
import type { Coordinate, Route, Stop } from '../../domain/model';
import { getStopName } from '../../domain/network';
import { countRemindersLostByRemoval } from '../../domain/reminders/followTrips';
import { addReminderLoss } from '../../domain/reminders/reminderText';
import {
  appendVisit,
  createRouteDraft,
  describeVisitRemoval,
  estimateNewVisits,
  findEstimableIndexes,
  moveVisit,
  removeVisit,
  suggestStopName,
  updateDraftStop,
  type RouteDraft,
} from '../../domain/routeDraft';
import { findRouteLimitError, STOP_LIMIT_MESSAGE } from '../../domain/routeLimits';
import { useDialog } from '../../hooks/useDialog';
import { useNetwork } from '../../hooks/useNetwork';
import { useReminders } from '../../hooks/useReminders';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import type { StopFields } from '../stopEditor/useStopForm';

export interface RouteDraftEditor {
  draft: RouteDraft;
  hasChanges: boolean;
  /** The new visits whose times `estimateTimes` would fill. */
  estimableIndexes: readonly number[];
  /** Returns whether the route can take another stop, and tells the user when it cannot. */
  checkStopLimit(): boolean;
  addStopAt(coordinate: Coordinate): void;
  addNewStop(fields: StopFields): void;
  addExistingStop(stop: Stop): void;
  updateStop(stopId: string, fields: StopFields): void;
  moveStop(fromIndex: number, toIndex: number): void;
  /** Removes the visit after the user confirms, then calls `onRemoved`. */
  requestRemoval(stopIndex: number, onRemoved?: () => void): Promise<void>;
  estimateTimes(): void;
}

/** Holds the draft of `route`. The result is memoised, so typing does not render the stops. */
export function useRouteDraft(route: Route): RouteDraftEditor {
  const network = useNetwork();
  const reminders = useReminders();
  const { clock } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const [initialDraft] = useState(() => createRouteDraft(network, route));
  const [draft, setDraft] = useState(initialDraft);

  return useMemo(() => {
    const createStop = (id: string, fields: StopFields): Stop => ({
      ...fields,
      id,
      // An edit keeps the version that it started from, by which `saveRoute` detects a conflict.
      updatedAt: draft.stops.get(id)?.updatedAt ?? clock.getNow().toISOString(),
    });

    function checkStopLimit(): boolean {
      const hasCapacity = draft.visits.length < MAX_STOPS_PER_ROUTE;
      if (!hasCapacity) {
        void dialog.inform({ title: 'This route is full', message: STOP_LIMIT_MESSAGE });
      }
      return hasCapacity;
    }

    function appendStop(stop: Stop): void {
      setDraft(appendVisit(draft, stop));
      toast.show({ message: `Added ${stop.name}` });
    }

    return {
      draft,
      hasChanges: draft !== initialDraft,
      estimableIndexes: findEstimableIndexes(draft),
      checkStopLimit,
      addNewStop: fields => appendStop(createStop(createId(), fields)),
      addExistingStop: appendStop,
      updateStop: (stopId, fields) => setDraft(updateDraftStop(draft, createStop(stopId, fields))),

      addStopAt(coordinate) {
        if (checkStopLimit()) {
          const stop = createStop(createId(), { ...roundCoordinate(coordinate), name: '' });
          // Two quick taps can arrive before the next render.
          setDraft(current => appendVisit(current, { ...stop, name: suggestStopName(current) }));
        }
      },

      moveStop(fromIndex, toIndex) {
        setDraft(current => moveVisit(current, fromIndex, toIndex));
        AccessibilityInfo.announceForAccessibility(`Moved to stop ${toIndex + 1}`);
      },

      async requestRemoval(stopIndex, onRemoved) {
        const isConfirmed = await dialog.confirm({
          title: `Remove ${getStopName(draft.stops, draft.route.stopIds[stopIndex])}?`,
          message: addReminderLoss(
            describeVisitRemoval(network, draft, stopIndex),
            countRemindersLostByRemoval(reminders, draft.route, stopIndex, network),
          ),
          confirmLabel: 'Remove stop',
          isDestructive: true,
        });
        if (isConfirmed) {
          setDraft(removeVisit(draft, stopIndex));
          onRemoved?.();
        }
      },

      estimateTimes() {
        const estimatedDraft = estimateNewVisits(draft);
        const limitError = findRouteLimitError(estimatedDraft.route);
        if (limitError) {
          void dialog.inform({ title: 'Too many times', message: limitError });
          return;
        }
        setDraft(estimatedDraft);
        toast.show({ message: 'Times estimated from the distances between stops' });
      },
    };
  }, [draft, initialDraft, network, reminders, clock, dialog, toast]);
}
