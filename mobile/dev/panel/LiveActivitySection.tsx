import type { ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { useLiveActivities, type RunningActivity } from '../standIns/liveActivities';
import { useClockTime } from '../useClockTime';
import { Badge } from './Badge';
import { Section, SwitchCheckbox } from './fields';

/** Formats as the system's timer text does: "5:07", "1:05:07". */
function formatCountdown(remainingMs: number): string {
  const duration = new Date(remainingMs).toISOString().slice(11, 19);
  return duration.replace(/^(00:)?0?/, '');
}

interface ActivityViewsProps {
  activity: RunningActivity;
  controls: PreviewControls;
}

function ActivityViews({ activity: { id, content }, controls }: ActivityViewsProps): ReactElement {
  const nowMs = Number(useClockTime('t')) * 1000;
  const remainingMs = content.departsAt - nowMs;
  const countdown = remainingMs > 0 ? formatCountdown(remainingMs) : 'Departed';
  const openStop = (): void => controls.openLink(`stop/${content.stopId}`);
  return (
    <>
      <div className="wallpaper">
        <a className="island badge-row" aria-label="Dynamic Island" onClick={openStop}>
          <Badge route={content.route} />
          <time>{countdown}</time>
        </a>
        <a className="lock-card badge-row" aria-label="Lock Screen card" onClick={openStop}>
          <Badge route={content.route} />
          <div className="truncated">
            <b>{content.stopName}</b>
            <br />
            {content.clockTime} {content.route.direction || content.route.name}
          </div>
          <time>{countdown}</time>
        </a>
      </div>
      <div className="buttons">
        <button onClick={() => controls.dismissLiveActivity(id)}>Swipe away</button>
      </div>
    </>
  );
}

export function LiveActivitySection({ controls }: { controls: PreviewControls }): ReactElement {
  const { activities } = useLiveActivities();
  return (
    <Section title="live activity">
      <SwitchCheckbox name="allowsLiveActivities" label="Allowed" />
      <SwitchCheckbox name="failsLiveActivities" label="Fail requests" />
      {activities.map(activity => (
        <ActivityViews key={activity.id} activity={activity} controls={controls} />
      ))}
    </Section>
  );
}
