import { useState, type ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { clock } from '../standIns/clock';
import {
  selectWidgetContent,
  type WidgetContent,
  type WidgetDeparture,
} from '../standIns/widgetContent';
import { useWidgetFiles } from '../standIns/widgetPublisher';
import { useClockTime } from '../useClockTime';
import { Badge } from './Badge';
import { Section, SwitchCheckbox } from './fields';

function getCaption({ isArrival, dayLabel }: WidgetDeparture): string {
  return [isArrival && 'Arrives', dayLabel].filter(Boolean).join(' ');
}

function NextDeparture({ content }: { content: WidgetContent }): ReactElement {
  const [departure] = content.departures;
  return (
    <div className="widget-next">
      <b>{content.title}</b>
      {departure ? (
        <>
          <small>{getCaption(departure)}</small>
          <time>{departure.clockTime}</time>
          <div className="badge-row">
            <Badge route={departure.route} />
            <span className="truncated">{departure.route.direction || departure.route.name}</span>
          </div>
        </>
      ) : (
        <span>{content.message}</span>
      )}
    </div>
  );
}

function LaterDepartures({ departures }: { departures: WidgetDeparture[] }): ReactElement {
  return (
    <div className="widget-later">
      {departures.map((departure, index) => (
        <div key={index} className="badge-row">
          <Badge route={departure.route} />
          <span className="truncated">
            {getCaption(departure) || departure.route.direction || departure.route.name}
          </span>
          <time>{departure.clockTime}</time>
        </div>
      ))}
    </div>
  );
}

export function WidgetsSection({ controls }: { controls: PreviewControls }): ReactElement {
  // Renders again on each minute.
  useClockTime('yyyy-MM-dd HH:mm');
  const files = useWidgetFiles();
  const [selectedStopId, setSelectedStopId] = useState<string>();
  const content = selectWidgetContent(files, clock.getNow(), selectedStopId);
  const laterDepartures = content.departures.slice(1);
  const openApp = (): void =>
    content.stopId ? controls.openLink(`stop/${content.stopId}`) : controls.bringToForeground();

  return (
    <Section title="widgets">
      {content.stopId && (
        <label>
          Stop
          <select value={content.stopId} onChange={event => setSelectedStopId(event.target.value)}>
            {files.stopList?.stops.map(stop => (
              <option key={stop.id} value={stop.id}>
                {stop.name}
              </option>
            ))}
          </select>
        </label>
      )}
      <SwitchCheckbox name="failsWidgetWrites" label="Fail writes" />
      <div className="wallpaper">
        <a className="widget widget-small" aria-label="Small widget" onClick={openApp}>
          <NextDeparture content={content} />
        </a>
        <a className="widget" aria-label="Medium widget" onClick={openApp}>
          <NextDeparture content={content} />
          {laterDepartures.length > 0 && <LaterDepartures departures={laterDepartures} />}
        </a>
      </div>
    </Section>
  );
}
