import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from './theme/metrics';

/** Animates from 0 to 1 on mount. Under Reduce Motion, Reanimated jumps to 1. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);
  return progress;
}
