import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

/** About the frame rate of an ultrasound machine. Android redraws an SVG on the CPU. */
const FRAME_DURATION_MS = 1000 / 30;

/** True while the app is in the foreground and the enclosing screen, if any, has focus. */
function useIsOnScreen(): boolean {
  // useIsFocused throws outside a navigator.
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = AppState.addEventListener('change', onChange);
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        subscription.remove();
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background' && (navigation?.isFocused() ?? true),
  );
}

/** Returns a phase that runs from 0 to 1 every `periodMs` on the UI thread, while it can be seen. */
export function usePhaseClock(periodMs: number, isPaused: boolean): SharedValue<number> {
  const phase = useSharedValue(0);
  const advancePhase = useCallback(
    ({ timeSinceFirstFrame }: FrameInfo) => {
      'worklet';
      const frameTimeMs = Math.floor(timeSinceFirstFrame / FRAME_DURATION_MS) * FRAME_DURATION_MS;
      phase.set((frameTimeMs % periodMs) / periodMs);
    },
    [phase, periodMs],
  );
  const clock = useFrameCallback(advancePhase, false);
  const isRunning = useIsOnScreen() && !isPaused;
  useEffect(() => clock.setActive(isRunning), [clock, isRunning]);
  return phase;
}
