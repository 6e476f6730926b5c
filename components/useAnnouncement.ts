import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Outlasts a screen or sheet transition, whose focus change cuts off speech on iOS. */
const ANNOUNCEMENT_DELAY_MS = 600;

/** Has screen readers speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);
}
