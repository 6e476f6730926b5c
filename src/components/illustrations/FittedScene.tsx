import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SCENE_BOUNDS } from './drawing/scene';
import { SceneLabels } from './rendering/SceneLabels';
import { SceneView } from './rendering/SceneView';
import { useIllustration } from './useIllustration';
import { usePhaseClock } from './usePhaseClock';

export const SCENE_ASPECT_RATIO = SCENE_BOUNDS.width / SCENE_BOUNDS.height;

interface FittedSceneProps {
  illustrationId: string;
  /** Shows the still form. */
  isPaused: boolean;
  hasLabels: boolean;
  isConcealed?: boolean;
  /** Replaces the labels of the definition, also when `isConcealed`. */
  labels?: Record<string, string>;
}

/** Centers the largest 4:3 scene that fits in its parent. */
export function FittedScene({
  illustrationId,
  isPaused,
  hasLabels,
  isConcealed = false,
  labels,
}: FittedSceneProps): ReactElement {
  const { definition, scene } = useIllustration(illustrationId);
  const [width, setWidth] = useState(0);
  const phase = usePhaseClock(scene.periodMs, isPaused || width === 0);

  const visibleLabels = labels ?? (hasLabels && !isConcealed ? definition.labels : {});
  const movingForm = hasLabels ? 'moving' : 'decorative';

  function fitWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.floor(Math.min(layout.width, layout.height * SCENE_ASPECT_RATIO)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Illustration. ${isConcealed ? definition.concealedDescription : definition.description}`}
      onLayout={fitWidth}
      style={styles.container}
    >
      {width > 0 && (
        <View style={styles.scene}>
          <SceneView
            sceneKey={illustrationId}
            scene={scene}
            width={width}
            form={isPaused ? 'still' : movingForm}
            phase={isPaused ? scene.stillPhase : phase}
          />
          <SceneLabels labels={visibleLabels} anchors={scene.anchors} sceneWidth={width} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the scene never holds its parent open.
  scene: { position: 'absolute' },
});
