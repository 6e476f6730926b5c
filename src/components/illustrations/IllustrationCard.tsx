import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, useLayoutScale } from '../../../components';
import { useAreAnswersPinned } from '../step/useAreAnswersPinned';
import { FittedScene, SCENE_ASPECT_RATIO } from './FittedScene';
import { ScanPanel } from './ScanPanel';
import { useIllustration } from './useIllustration';
import { usePause } from './usePause';

const SCENE_MARGIN = 6;
const MIN_SCENE_HEIGHT = 150;

/** Applies when the whole step scrolls anyway. */
const MIN_SCROLLING_SCENE_HEIGHT = 200;

/** In a window narrower than this, at 100% text, the controls reach the apex of a sector. */
const NARROW_WINDOW_WIDTH = 370;

interface IllustrationCardProps {
  illustrationId: string;
  /** Hides everything that names the finding. */
  isConcealed?: boolean;
  /** Label text by anchor name. Replaces the illustration's own, also when `isConcealed`. */
  labels?: Record<string, string>;
  /** Fills the remaining height of the parent. */
  isFlexible?: boolean;
  /** Controls for the top corners, at most 48 points high. */
  children?: ReactNode;
}

export function IllustrationCard({
  illustrationId,
  isConcealed = false,
  labels,
  isFlexible = false,
  children,
}: IllustrationCardProps): ReactElement {
  const { definition, scene } = useIllustration(illustrationId);
  const pauseState = usePause();
  const { width } = useWindowDimensions();
  const { scale } = useLayoutScale();

  const hasControls = Children.toArray(children).length > 0;
  // Only a sector leaves the top corners empty.
  const hasFreeCorners =
    scene.panels[0]?.overlayName === 'sector' && width / scale >= NARROW_WINDOW_WIDTH;
  const marginTop = hasControls && !hasFreeCorners ? MIN_TOUCH_SIZE - SCENE_MARGIN : SCENE_MARGIN;
  const minHeight = useAreAnswersPinned() ? MIN_SCENE_HEIGHT : MIN_SCROLLING_SCENE_HEIGHT;

  return (
    <ScanPanel
      {...pauseState}
      captionParts={[
        isConcealed ? undefined : definition.caption,
        pauseState.isPaused ? definition.stillLegend : undefined,
      ]}
      style={isFlexible ? styles.flexible : undefined}
    >
      <View
        style={[
          styles.scene,
          { marginTop },
          isFlexible ? [styles.flexible, { minHeight }] : styles.fixed,
        ]}
      >
        <FittedScene
          illustrationId={illustrationId}
          isPaused={pauseState.isPaused}
          isConcealed={isConcealed}
          labels={labels}
          hasLabels
        />
      </View>
      {hasControls && <View style={styles.controls}>{children}</View>}
    </ScanPanel>
  );
}

const styles = StyleSheet.create({
  scene: { paddingHorizontal: SCENE_MARGIN },
  flexible: { flexGrow: 1 },
  fixed: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO },
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
