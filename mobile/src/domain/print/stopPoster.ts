import { formatDirection, formatDuration, formatMinutes, isNextDay } from '../format';
import { DAY_TYPES, type DayType, type Stop } from '../model';
import type { Network } from '../network';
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
import { POSTER_STYLES } from './posterStyles';
import { listStopServices, type PosterTime, type StopService } from './stopServices';

/** With more times than this on one day type, they are listed as minutes past each hour. */
const MAX_LISTED_TIME_COUNT = 20;
/** A longer line diagram is set in columns under the times, rather than beside them. */
const MAX_SIDE_LINE_STOPS = 24;
const MAX_LARGE_TYPE_SERVICES = 2;
const NOTE_LETTERS = 'abcdefghjkmnpqrstuvwxyz';

/** Returns "a", "b", …, then "aa", "bb", … */
function getNoteMark(noteIndex: number): string {
  const letter = NOTE_LETTERS.charAt(noteIndex % NOTE_LETTERS.length);
  return letter.repeat(1 + Math.floor(noteIndex / NOTE_LETTERS.length));
}

function renderTime(text: string | Html, { notes }: PosterTime, allNotes: string[]): Html {
  const marks = notes.map(note => getNoteMark(allNotes.indexOf(note))).join();
  return html`<span>${text}${marks && html`<sup> ${marks}</sup>`}</span>`;
}

function renderListRow(columns: PosterTime[][], allNotes: string[], use24h: boolean): Html {
  const renderClockTime = (time: PosterTime): Html => {
    const mark = isNextDay(time.minutes) && NEXT_DAY_MARK;
    return renderTime(html`${formatMinutes(time.minutes, use24h)}${mark}`, time, allNotes);
  };
  return html`<tr>
    ${columns.map(times => html`<td>${times.map(renderClockTime)}</td>`)}
  </tr>`;
}

function renderHourRows(columns: PosterTime[][], allNotes: string[], use24h: boolean): Html[] {
  const getHour = (time: PosterTime): number => Math.floor(time.minutes / 60);
  const renderMinutes = (time: PosterTime): Html =>
    renderTime(formatMinutes(time.minutes, true).slice(3), time, allNotes);
  const hours = [...new Set(columns.flat().map(getHour))].sort((first, second) => first - second);
  return hours.map(hour => {
    const hourText = formatMinutes(hour * 60, use24h).replace(':00', '');
    const cells = columns.map(times => times.filter(time => getHour(time) === hour));
    return html`<tr>
      <th scope="row">${hourText}${isNextDay(hour * 60) && NEXT_DAY_MARK}</th>
      ${cells.map(times => html`<td>${times.map(renderMinutes)}</td>`)}
    </tr>`;
  });
}

function renderTimes({ times }: StopService, use24h: boolean): Html {
  const hasTimes = (dayType: DayType): boolean => times.some(time => time.dayType === dayType);
  const dayTypes = DAY_TYPES.filter(hasTimes);
  const columns = dayTypes.map(dayType => times.filter(time => time.dayType === dayType));
  const allNotes = [...new Set(times.flatMap(time => time.notes))];
  const isList = columns.every(column => column.length <= MAX_LISTED_TIME_COUNT);
  return html`<table class="hours ${isList && 'few'}">
      <thead>
        <tr class="labels">
          ${!isList && html`<th scope="col" style="width: 21mm">Hour</th>`}
          ${dayTypes.map(dayType => html`<th scope="col">${DAY_TYPE_HEADINGS[dayType]}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${(isList ? renderListRow : renderHourRows)(columns, allNotes, use24h)}
      </tbody>
    </table>
    <p class="note">
      ${allNotes.map((note, index) => html`<b>${getNoteMark(index)}</b> <bdi>${note}</bdi>. `)}
      ${times.some(time => isNextDay(time.minutes)) && NEXT_DAY_NOTE}
      ${renderMissingService(DAY_TYPES.filter(dayType => !hasTimes(dayType)))}
    </p>`;
}

function renderService(
  network: Network,
  service: StopService,
  stopName: string,
  use24h: boolean,
): Html {
  const { route, stopIndex, isArrival, lineStops } = service;
  const lineItems = lineStops.map(
    ({ name, minuteCount }, index) =>
      html`<li class="${getStopClass(index, lineStops.length)}">
        <bdi>${name}</bdi>
        ${minuteCount !== undefined && html`<span>${formatDuration(minuteCount)}</span>`}
      </li>`,
  );
  const direction = isArrival
    ? 'Arrivals only'
    : formatDirection(network.stops, route, undefined, stopIndex);
  const bodyClass = lineStops.length <= MAX_SIDE_LINE_STOPS ? 'beside' : 'below';
  return html`<section class="service" style="--route: ${route.color}">
    <div class="service-heading">
      <div class="heading">
        ${renderBadge(route)}
        <div>
          <h2><bdi>${route.name}</bdi></h2>
          <p class="direction"><bdi>${direction}</bdi></p>
        </div>
        <p class="here">at <bdi>${stopName}</bdi></p>
      </div>
      ${renderServiceDates(route)}
    </div>
    <div class="${bodyClass}">
      <div class="times">${renderTimes(service, use24h)}</div>
      <ol class="line">
        ${lineItems}
      </ol>
    </div>
  </section>`;
}

/** Returns a self-contained HTML document with the times of every route at `stop`. */
export function buildStopPoster(
  network: Network,
  stop: Stop,
  { use24h, today }: PrintOptions,
): string {
  const services = listStopServices(network, stop.id);
  const hasFewTimes =
    services.length <= MAX_LARGE_TYPE_SERVICES &&
    services.flatMap(service => service.times).length <= MAX_LISTED_TIME_COUNT;
  const content = html`<main class="poster ${hasFewTimes && 'large'}">
    <header>
      <div class="direction">${services[0]?.isArrival ? 'Buses to' : 'Buses from'}</div>
      <h1><bdi>${stop.name}</bdi></h1>
      ${stop.note && html`<p><bdi>${stop.note}</bdi></p>`}
    </header>
    ${services.map(service => renderService(network, service, stop.name, use24h))}
  </main>`;
  return renderPage(network, today, {
    title: `${stop.name} stop poster`,
    styles: POSTER_STYLES,
    content,
  });
}
