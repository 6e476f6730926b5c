import type * as ExpoHaptics from 'expo-haptics';
import type { PlatformOSType } from 'react-native';
import type { Haptics } from './appServices';
import { ignoreRejection } from './ignoreRejection';

/**
 * On Android, `selectionAsync` and `notificationAsync` need the VIBRATE permission. View haptics
 * need none, and `Clock_Tick` and `Long_Press` exist on every API level.
 */
export function createHaptics(
  expoHaptics: typeof ExpoHaptics,
  platformOs: PlatformOSType,
): Haptics {
  if (platformOs === 'android') {
    const { AndroidHaptics, performAndroidHapticsAsync } = expoHaptics;
    return {
      playSelection: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)),
      playAlert: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Long_Press)),
    };
  }
  const { NotificationFeedbackType, notificationAsync, selectionAsync } = expoHaptics;
  return {
    playSelection: () => ignoreRejection(selectionAsync()),
    playAlert: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Warning)),
  };
}
