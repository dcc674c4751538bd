import { useMemo, useState } from 'react';
import { formatCount } from '../../domain/format';
import type { GeneratorForm } from '../../domain/generatorForm';
import type { DayType, Route, Trip } from '../../domain/model';
import { getStopName } from '../../domain/network';
import {
  createScheduleDrafts,
  findDraftLimitError,
  getDraftTrips,
  hasDraftChanges,
  planScheduleSave,
  runGenerator,
  type EditorMode,
  type GeneratorResult,
  type SavePlan,
  type ScheduleDraft,
  type ScheduleEdit,
} from '../../domain/scheduleDraft';
import { useDialog } from '../../hooks/useDialog';
import { useNetwork } from '../../hooks/useNetwork';
import { usePastedTimetable, type PastedTimetable } from './usePastedTimetable';

/** The draft of a route's schedules. Unless a member takes a day type, it uses the visible one. */
export interface ScheduleEditorState {
  routeId: string;
  stopNames: readonly string[];
  dayType: DayType;
  mode: EditorMode;
  form: GeneratorForm;
  /** The listed trips, without those that the generator would make. */
  trips: readonly Trip[];
  /** Set in the `repeat` mode. */
  generatorResult?: GeneratorResult;
  /** Shared by all day types. */
  paste: PastedTimetable;
  savePlan: SavePlan;
  hasChanges: boolean;
  getTrips(dayType: DayType): readonly Trip[];
  setDayType(dayType: DayType): void;
  setMode(mode: EditorMode): Promise<void>;
  updateForm(changes: Partial<GeneratorForm>): void;
  /** Lists and shows `edit.trips`. Over a size limit, it tells the user and returns false. */
  applyEdit(edit: ScheduleEdit, dayType?: DayType): boolean;
}

export interface EditorProps {
  editor: ScheduleEditorState;
}

export function useScheduleEditor(route: Route, initialDayType: DayType): ScheduleEditorState {
  const { stops } = useNetwork();
  const dialog = useDialog();
  const [dayType, setDayType] = useState(initialDayType);
  const [drafts, setDrafts] = useState(() => createScheduleDrafts(route, stops));
  const { mode, form, isFormEdited } = drafts[dayType];
  const trips = getDraftTrips(route, drafts, dayType);

  const stopNames = useMemo(
    () => route.stopIds.map(id => getStopName(stops, id)),
    [route.stopIds, stops],
  );
  const paste = usePastedTimetable(stopNames, dayType, form.stopOffsets);
  const generatorResult = useMemo(
    () => (mode === 'repeat' ? runGenerator(form, trips) : undefined),
    [mode, form, trips],
  );
  const savePlan = useMemo(
    () => planScheduleSave(route, drafts, dayType),
    [route, drafts, dayType],
  );

  function updateDraft(getChanges: (draft: ScheduleDraft) => Partial<ScheduleDraft>): void {
    setDrafts(current => ({
      ...current,
      [dayType]: { ...current[dayType], ...getChanges(current[dayType]) },
    }));
  }

  function applyEdit(edit: ScheduleEdit, targetDayType = dayType): boolean {
    const target = drafts[targetDayType];
    const nextDrafts = {
      ...drafts,
      [targetDayType]: {
        ...target,
        mode: 'list',
        isFormEdited: false,
        edit: { ...target.edit, ...edit },
      } satisfies ScheduleDraft,
    };
    const limitError = findDraftLimitError(route, nextDrafts);
    if (limitError) {
      void dialog.inform({ title: 'Too many trips', message: limitError });
      return false;
    }
    setDrafts(nextDrafts);
    setDayType(targetDayType);
    return true;
  }

  /** The "Paste" mode follows the user to another day type, unless that hides an edited form. */
  function selectDayType(nextDayType: DayType): void {
    const target = drafts[nextDayType];
    if (mode === 'paste' && !target.isFormEdited) {
      setDrafts({ ...drafts, [nextDayType]: { ...target, mode } });
    }
    setDayType(nextDayType);
  }

  async function setMode(nextMode: EditorMode): Promise<void> {
    if (nextMode === mode) {
      return;
    }
    if (isFormEdited && generatorResult && !generatorResult.error) {
      const { generatedTrips, edit } = generatorResult;
      const isReplacing = form.mergeMode === 'replace' && trips.length > 0;
      const shouldKeepTrips = await dialog.choose({
        title: `List the ${formatCount(generatedTrips.length, 'trip')} in the preview?`,
        message: isReplacing
          ? `This replaces the ${formatCount(trips.length, 'trip')} in the list. Nothing is saved yet.`
          : 'You can then change any time before you save.',
        choices: [
          { value: true, label: 'List them' },
          { value: false, label: 'Leave them out', variant: 'outline' },
        ],
      });
      if (shouldKeepTrips === null) {
        return;
      }
      if (shouldKeepTrips) {
        const isApplied = applyEdit(edit);
        if (!isApplied) {
          return;
        }
      }
    }
    updateDraft(() => ({ mode: nextMode, isFormEdited: false }));
  }

  return {
    routeId: route.id,
    stopNames,
    dayType,
    mode,
    form,
    trips,
    generatorResult,
    paste,
    savePlan,
    hasChanges: hasDraftChanges(drafts) || paste.input.text !== '',
    getTrips: type => getDraftTrips(route, drafts, type),
    setDayType: selectDayType,
    setMode,
    updateForm: changes =>
      updateDraft(draft => ({
        form: { ...draft.form, ...changes },
        isFormEdited: draft.mode === 'repeat',
      })),
    applyEdit,
  };
}
