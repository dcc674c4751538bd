import { useMemo, useState } from 'react';
import { createId } from '../../domain/ids';
import type { DayType, Route, Stop } from '../../domain/model';
import { createRoute } from '../../domain/networkEdits';
import { areRouteDetailsValid, hasDetailChanges } from '../../domain/routeDetails';
import { applyRouteDetails, getRouteDetails, type RouteDetails } from '../../domain/routeDraft';
import {
  fillRoute,
  indexUniqueStops,
  listNamedStops,
  listNewRouteProblems,
  type NamedStop,
} from '../../domain/timetableCsv/newRoute';
import type { TimetableProblem } from '../../domain/timetableCsv/timetable';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimetableInput, type TimetableInputState } from '../../hooks/useTimetableInput';
import { useServices } from '../../services/ServicesContext';
import type { StopFields } from '../stopEditor/useStopForm';

export interface ImportedStop extends NamedStop {
  /** Absent until the user positions the stop, or it matches an existing one. */
  stop?: Stop;
  isExisting: boolean;
}

export interface ImportedRoute {
  /** The route without its stops and trips. */
  route: Route;
  input: TimetableInputState;
  details: RouteDetails;
  dayType: DayType;
  problems: readonly TimetableProblem[];
  stops: readonly ImportedStop[];
  hasChanges: boolean;
  /** Whether the timetable is parsed and has no problems. */
  isTimetableValid: boolean;
  areDetailsValid: boolean;
  updateDetails(changes: Partial<RouteDetails>): void;
  setDayType(dayType: DayType): void;
  /** Also names the route after the file, unless the user has typed a name. */
  pickFile(): Promise<void>;
  setNewStop(key: string, fields: StopFields): void;
  setExistingStop(key: string, stop: Stop): void;
  /** Returns the records to save, or `undefined` while a stop has no position. */
  buildRecords(): { route: Route; newStops: Stop[] } | undefined;
}

function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

/** The unsaved state of a route that is being created from a timetable. */
export function useImportedRoute(initialDetails?: RouteDetails): ImportedRoute {
  const network = useNetwork();
  const { clock } = useServices();
  const input = useTimetableInput();
  const { timetable } = input;
  const [route] = useState(() => createRoute(network, clock.getNow()));
  const [details, setDetails] = useState(() => initialDetails ?? getRouteDetails(route));
  const [dayType, setDayType] = useState<DayType>('weekday');
  const [chosenStops, setChosenStops] = useState<ReadonlyMap<string, Stop>>(new Map());

  const problems = useMemo(
    () => (timetable ? listNewRouteProblems(route, timetable, dayType) : []),
    [route, timetable, dayType],
  );
  const existingStops = useMemo(() => indexUniqueStops(network.stops), [network.stops]);
  const stops = useMemo(
    () =>
      listNamedStops(timetable?.stopNames ?? []).map(namedStop => {
        const stop = chosenStops.get(namedStop.key) ?? existingStops.get(namedStop.key);
        return { ...namedStop, stop, isExisting: network.stops.has(stop?.id ?? '') };
      }),
    [timetable, chosenStops, existingStops, network.stops],
  );

  function setStop(key: string, stop: Stop): void {
    setChosenStops(current => new Map(current).set(key, stop));
  }

  async function pickFile(): Promise<void> {
    const previousName = removeExtension(input.fileName ?? '');
    const fileName = await input.pickFile();
    if (fileName !== undefined) {
      setDetails(current =>
        current.name === '' || current.name === previousName
          ? { ...current, name: removeExtension(fileName) }
          : current,
      );
    }
  }

  function buildRecords(): ReturnType<ImportedRoute['buildRecords']> {
    if (!timetable || stops.some(({ stop }) => !stop)) {
      return undefined;
    }
    const idsByKey = new Map(stops.map(({ key, stop }) => [key, stop?.id]));
    const namedRoute = applyRouteDetails(route, details);
    return {
      route: fillRoute(namedRoute, timetable, dayType, key => idsByKey.get(key) ?? ''),
      newStops: stops.flatMap(({ stop, isExisting }) => (stop && !isExisting ? stop : [])),
    };
  }

  return {
    route,
    input,
    details,
    dayType,
    problems,
    stops,
    hasChanges: input.text !== '' || hasDetailChanges(route, details),
    isTimetableValid: timetable !== undefined && !input.isParsing && problems.length === 0,
    areDetailsValid: areRouteDetailsValid(details),
    updateDetails: changes => setDetails(current => ({ ...current, ...changes })),
    setDayType,
    pickFile,
    setNewStop: (key, fields) =>
      setStop(key, { ...fields, id: createId(), updatedAt: clock.getNow().toISOString() }),
    setExistingStop: setStop,
    buildRecords,
  };
}
