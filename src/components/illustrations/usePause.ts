import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PauseState {
  isPaused: boolean;
  togglePause: () => void;
}

/** Follows the system's Reduce Motion setting until the user plays or pauses. */
export function usePause(): PauseState {
  // useReducedMotion is synchronous, but keeps the value that the setting had at launch.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  const [isPausedByUser, setIsPausedByUser] = useState<boolean>();
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  const isPaused = isPausedByUser ?? isMotionReduced;
  return { isPaused, togglePause: () => setIsPausedByUser(!isPaused) };
}
