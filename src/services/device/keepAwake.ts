import type * as ExpoKeepAwake from 'expo-keep-awake';
import type { KeepAwake } from './appServices';
import { ignoreRejection } from './ignoreRejection';

/** On Android, both native calls reject while the app has no current activity. */
export function createKeepAwake(expoKeepAwake: typeof ExpoKeepAwake): KeepAwake {
  return {
    activate: (tag) => ignoreRejection(expoKeepAwake.activateKeepAwakeAsync(tag)),
    deactivate: (tag) => ignoreRejection(expoKeepAwake.deactivateKeepAwake(tag)),
  };
}
