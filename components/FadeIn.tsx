import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntryProgress } from './useEntryProgress';

const ENTRY_DISTANCE = 12;

/** Fades and slides its children in on mount. */
export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const progress = useEntryProgress();
  const style = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * progress.get(),
    transform: [{ translateX: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
