import type { ReactElement } from 'react';
import { FittedScene } from './FittedScene';
import { usePause } from './usePause';

interface IllustrationProps {
  illustrationId: string;
  hasLabels?: boolean;
  /** Hides the labels, and gives screen readers a description that does not name the finding. */
  isConcealed?: boolean;
}

/** A moving scene with no frame. Its parent sets the size and has the `scanBackground` color. */
export function Illustration({
  hasLabels = false,
  ...sceneProps
}: IllustrationProps): ReactElement {
  const { isPaused } = usePause();
  return <FittedScene {...sceneProps} hasLabels={hasLabels} isPaused={isPaused} />;
}
