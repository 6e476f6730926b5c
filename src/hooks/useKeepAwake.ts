import { useEffect, useId } from 'react';
import { useServices } from './appState';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => {
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [keepAwake, tag]);
}
