import { useEffect, useState } from 'react';

const ANSWER_LOCK_DURATION_MS = 350;

/** Returns true just after `stepKey` changes, so that a double tap cannot answer a step unseen. */
export function useAnswerLock(stepKey: string): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string>();
  useEffect(() => {
    const timeout = setTimeout(() => setUnlockedKey(stepKey), ANSWER_LOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [stepKey]);
  return unlockedKey !== stepKey;
}
