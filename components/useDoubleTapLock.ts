import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 350;

/** Returns true just after mount or a change of `lockKey`, when a tap may be the second of a double tap. */
export function useDoubleTapLock(lockKey: string): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string>();
  useEffect(() => {
    const timeout = setTimeout(() => setUnlockedKey(lockKey), LOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [lockKey]);
  return unlockedKey !== lockKey;
}
