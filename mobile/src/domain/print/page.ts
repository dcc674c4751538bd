import { formatDateRange, formatDateWithYear } from '../dateText';
import { formatNameList, getBadgeText } from '../format';
import type { DayType, IsoDate, Route } from '../model';
import type { Network } from '../network';
import { listServiceRanges } from '../serviceRanges';
import { html, type Html } from './html';
import { PRINT_STYLES } from './styles';

export interface PrintOptions {
  use24h: boolean;
  today: IsoDate;
}

interface PageParts {
  title: string;
  styles?: Html;
  content: Html;
}

export const DAY_TYPE_HEADINGS: Record<DayType, string> = {
  weekday: 'Monday to Friday',
  weekend: 'Saturday and Sunday',
  holiday: 'Holidays',
};

export const NEXT_DAY_MARK = html`<sup>+1</sup>`;
export const NEXT_DAY_NOTE = html`<b>+1</b> After midnight, on the next day. `;

/** Passed as `today`, this makes every date show its year: a printout may be read in a later one. */
const NO_CURRENT_YEAR: IsoDate = '0000-01-01';
const MAX_HOLIDAY_COUNT = 8;

export function renderBadge(route: Route): Html {
  return html`<div class="badge">${getBadgeText(route.name)}</div>`;
}

/** Returns the classes of a stop on a line diagram, whose ends have no line beyond them. */
export function getStopClass(index: number, stopCount: number): string {
  return `stop${index === 0 ? ' first' : ''}${index === stopCount - 1 ? ' last' : ''}`;
}

export function renderServiceDates(route: Route): Html | false {
  const texts = listServiceRanges(route).map(range => formatDateRange(range, NO_CURRENT_YEAR));
  return texts.length > 0 && html`<p class="note"><b>Runs only</b> ${texts.join('; ')}</p>`;
}

/** "No weekend or holiday service." */
export function renderMissingService(dayTypes: readonly DayType[]): Html | false {
  return dayTypes.length > 0 && html`<b>No ${dayTypes.join(' or ')} service.</b> `;
}

function renderFooter(network: Network, today: IsoDate): Html {
  const holidayTexts = [...network.holidays.keys()]
    .filter(date => date >= today)
    .sort()
    .map(date => formatDateWithYear(date, NO_CURRENT_YEAR));
  return html`<footer>
    ${
      holidayTexts.length > 0 &&
      html`<p><b>Holidays:</b> ${formatNameList(holidayTexts, MAX_HOLIDAY_COUNT)}.</p>`
    }
    <p>Printed ${formatDateWithYear(today, NO_CURRENT_YEAR)} with Timepoint.</p>
  </footer>`;
}

/** Wraps `content` in a document that makes no request and runs no script. */
export function renderPage(
  network: Network,
  today: IsoDate,
  { title, styles, content }: PageParts,
): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=800" />
        <meta name="format-detection" content="telephone=no" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${PRINT_STYLES} ${styles}
      </head>
      <body>
        ${content} ${renderFooter(network, today)}
      </body>
    </html>`.markup;
}
