import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapLock } from './useDoubleTapLock';

/**
 * Covers its parent just after mount or a change of `lockKey`, so that the second tap of a double
 * tap cannot press a control that has just appeared. Render it as the last child.
 */
export function DoubleTapGuard({ lockKey = '' }: { lockKey?: string }): ReactElement | null {
  const isLocked = useDoubleTapLock(lockKey);
  // Without `collapsable={false}`, React Native removes a view that draws nothing.
  return isLocked ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
