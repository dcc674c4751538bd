import type { ReactElement } from 'react';
import { advanceClock, resetClock, setClock, setClockPaused } from '../standIns/clock';
import { useSwitches } from '../switches';
import { useClockTime } from '../useClockTime';
import { Section } from './fields';

export function ClockSection(): ReactElement {
  const localTime = useClockTime("yyyy-MM-dd'T'HH:mm");
  const isPaused = useSwitches(switches => switches.clockPausedAtMs !== null);
  return (
    <Section title="clock">
      <label>
        Now
        <input
          type="datetime-local"
          max="9999-12-31T23:59"
          value={localTime}
          onChange={({ target }) => target.value && setClock(target.value)}
        />
      </label>
      <label>
        Paused
        <input
          type="checkbox"
          checked={isPaused}
          onChange={({ target }) => setClockPaused(target.checked)}
        />
      </label>
      <div className="buttons">
        <button onClick={() => advanceClock(1)}>+1 min</button>
        <button onClick={() => advanceClock(60)}>+1 h</button>
        <button onClick={() => advanceClock(24 * 60)}>+24 h</button>
        <button onClick={resetClock}>Real time</button>
      </div>
    </Section>
  );
}
