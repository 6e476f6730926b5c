import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './appState';

/** Returns the current time, updated every `intervalMs` and on return from the background. */
export function useCurrentTime(intervalMs: number): Date {
  const { getCurrentTime } = useServices();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(getCurrentTime());
    const interval = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [getCurrentTime, intervalMs]);
  return currentTime;
}
