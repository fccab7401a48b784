import { useEffect, useState } from 'react';
import { createStore } from './store';

const clockOffsetMs = createStore(0);

export function synchronizeClock(serverTime: string): void {
  clockOffsetMs.setState(Date.parse(serverTime) - Date.now());
}

/** The server's time. Deadlines come from the server, and the phone's clock can be wrong. */
export function getCurrentTime(): Date {
  return new Date(Date.now() + clockOffsetMs.getState());
}

/** Re-renders with the server's time every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000): Date {
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const updateTime = () => setCurrentTime(getCurrentTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = clockOffsetMs.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return currentTime;
}
