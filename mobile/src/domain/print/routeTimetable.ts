import { formatDaysOfWeek } from '../daysOfWeek';
import { formatDirection, formatMinutes, isNextDay } from '../format';
import { DAY_TYPES, type DayType, type Route, type Trip } from '../model';
import { getStopName, type Network } from '../network';
import { getTrips, listAllTrips } from '../trips';
import { html, type Html } from './html';
import {
  DAY_TYPE_HEADINGS,
  getStopClass,
  NEXT_DAY_MARK,
  NEXT_DAY_NOTE,
  renderBadge,
  renderMissingService,
  renderPage,
  renderServiceDates,
  type PrintOptions,
} from './page';

/** How many trips fit beside the stop column on A4. */
const MAX_BLOCK_TRIPS_24H = 10;
const MAX_BLOCK_TRIPS_12H = 8;
/** A block up to this size uses larger type. */
const MAX_LARGE_TYPE_TRIPS = 5;
const MAX_LARGE_TYPE_STOPS = 20;
/** A block with more stops may continue on the next page, under its repeated header. */
const MAX_UNBROKEN_STOPS = 30;

interface Block {
  dayType: DayType;
  trips: readonly Trip[];
  firstTripIndex: number;
  /** Equal for all blocks of a schedule, so that their columns line up. */
  columnCount: number;
  scheduleTripCount: number;
}

function listBlocks(route: Route, dayType: DayType, use24h: boolean): Block[] {
  const trips = getTrips(route, dayType);
  const blockCount = Math.ceil(trips.length / (use24h ? MAX_BLOCK_TRIPS_24H : MAX_BLOCK_TRIPS_12H));
  const columnCount = Math.ceil(trips.length / blockCount);
  return Array.from({ length: blockCount }, (_, index) => ({
    dayType,
    trips: trips.slice(index * columnCount, (index + 1) * columnCount),
    firstTripIndex: index * columnCount,
    columnCount,
    scheduleTripCount: trips.length,
  }));
}

function renderTime(minutes: number | null, use24h: boolean): Html {
  if (minutes === null) {
    return html`<td>–</td>`;
  }
  const [clockText, meridiem] = formatMinutes(minutes, use24h).split(' ');
  const suffix = meridiem && html`<small> ${meridiem}</small>`;
  return html`<td>${clockText}${suffix}${isNextDay(minutes) && NEXT_DAY_MARK}</td>`;
}

function renderBlock(route: Route, stopNames: string[], block: Block, use24h: boolean): Html {
  const { dayType, trips, firstTripIndex, columnCount, scheduleTripCount } = block;
  const rangeText =
    trips.length < scheduleTripCount &&
    ` · trips ${firstTripIndex + 1}–${firstTripIndex + trips.length} of ${scheduleTripCount}`;
  const usesLargeType =
    scheduleTripCount <= MAX_LARGE_TYPE_TRIPS && stopNames.length <= MAX_LARGE_TYPE_STOPS;
  const classes = [usesLargeType && 'few', stopNames.length <= MAX_UNBROKEN_STOPS && 'short'];
  const emptyColumns = Array.from({ length: columnCount - trips.length });
  const labels = trips.map((trip, index) => {
    const daysText = formatDaysOfWeek(trip.daysOfWeek, dayType);
    const daysLabel = daysText && html`<small>${daysText}</small>`;
    return html`<th scope="col">${firstTripIndex + index + 1}${daysLabel}</th>`;
  });
  const rows = stopNames.map(
    (name, stopIndex) =>
      html`<tr>
        <th scope="row" class="${getStopClass(stopIndex, stopNames.length)}"><bdi>${name}</bdi></th>
        ${trips.map(trip => renderTime(trip.stopMinutes[stopIndex] ?? null, use24h))}
        ${emptyColumns.map(() => html`<td class="unused"></td>`)}
      </tr>`,
  );
  return html`<table class="trips ${classes.filter(Boolean).join(' ')}">
    <col style="width: ${columnCount <= MAX_LARGE_TYPE_TRIPS ? 66 : 52}mm" />
    <thead>
      <tr class="caption">
        <th colspan="${columnCount + 1}">
          <div>
            <h2>${DAY_TYPE_HEADINGS[dayType]}</h2>
            <span><bdi>${route.name}</bdi>${rangeText}</span>
          </div>
        </th>
      </tr>
      <tr class="labels">
        <th scope="col">Stop</th>
        ${labels} ${emptyColumns.map(() => html`<th class="unused"></th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Returns a self-contained HTML document with every schedule of `route`. */
export function buildRouteTimetable(
  network: Network,
  route: Route,
  { use24h, today }: PrintOptions,
): string {
  const stopNames = route.stopIds.map(id => getStopName(network.stops, id));
  const blocks = DAY_TYPES.flatMap(dayType => listBlocks(route, dayType, use24h));
  const times = listAllTrips(route).flatMap(trip => trip.stopMinutes);
  const content = html`<main style="--route: ${route.color}">
    <header>
      <div class="heading">
        ${renderBadge(route)}
        <div>
          <h1><bdi>${route.name}</bdi></h1>
          <p class="direction"><bdi>${formatDirection(network.stops, route)}</bdi></p>
        </div>
      </div>
      ${route.description && html`<p><bdi>${route.description}</bdi></p>`}
      ${renderServiceDates(route)}
      <div class="note">
        ${renderMissingService(DAY_TYPES.filter(dayType => getTrips(route, dayType).length === 0))}
        ${times.includes(null) && html`<b>–</b> Does not stop. `}
        ${times.some(minutes => isNextDay(minutes ?? 0)) && NEXT_DAY_NOTE}
      </div>
    </header>
    ${blocks.map(block => renderBlock(route, stopNames, block, use24h))}
  </main>`;
  return renderPage(network, today, { title: `${route.name} timetable`, content });
}
