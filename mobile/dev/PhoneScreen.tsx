import type { ReactElement } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { create } from 'zustand';
import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { useSwitches } from './switches';
import { useClockTime } from './useClockTime';

const useLaunch = create<{ services: Services | null }>()(() => ({ services: null }));

export function launchApp(services: Services): void {
  flushSync(() => useLaunch.setState({ services }));
}

/** Unmounts the app synchronously, so that it makes no further write. */
export function terminateApp(): void {
  flushSync(() => useLaunch.setState({ services: null }));
}

function SystemBars(): ReactElement {
  const uses24HourClock = useSwitches(switches => switches.uses24HourClock);
  const time = useClockTime(uses24HourClock ? 'H:mm' : 'h:mm');
  return createPortal(
    <div className="system-bars" data-time={time} aria-hidden>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}

export function PhoneScreen(): ReactElement {
  const { services } = useLaunch();
  return (
    <>
      {services && <App services={services} />}
      <SystemBars />
    </>
  );
}
