import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../components';
import { FittedScene, SCENE_ASPECT_RATIO } from './FittedScene';
import { ScanPanel } from './ScanPanel';
import { useIllustration } from './useIllustration';
import { usePause } from './usePause';

const MIN_FLEXIBLE_HEIGHT = 170;
const SCENE_MARGIN = 6;

interface IllustrationCardProps {
  illustrationId: string;
  /** Hides everything that names the finding. */
  isConcealed?: boolean;
  /** Fills the remaining height of the parent. */
  isFlexible?: boolean;
  /** Controls for the top corners, at most 48 points high. */
  children?: ReactNode;
}

export function IllustrationCard({
  illustrationId,
  isConcealed = false,
  isFlexible = false,
  children,
}: IllustrationCardProps): ReactElement {
  const { definition, scene } = useIllustration(illustrationId);
  const pauseState = usePause();
  const hasControls = Children.toArray(children).length > 0;
  // Only a sector leaves the top corners empty.
  const isBelowControls = hasControls && scene.panels[0]?.overlayName !== 'sector';

  return (
    <ScanPanel
      {...pauseState}
      captionParts={[
        isConcealed ? undefined : definition.caption,
        pauseState.isPaused ? definition.stillLegend : undefined,
      ]}
      style={isFlexible ? styles.flexiblePanel : undefined}
    >
      <View
        style={[
          isFlexible ? styles.flexibleScene : styles.fixedScene,
          { paddingTop: isBelowControls ? MIN_TOUCH_SIZE - SCENE_MARGIN : SCENE_MARGIN },
        ]}
      >
        <FittedScene
          illustrationId={illustrationId}
          isPaused={pauseState.isPaused}
          isConcealed={isConcealed}
          hasLabels
        />
      </View>
      {hasControls && <View style={styles.controls}>{children}</View>}
    </ScanPanel>
  );
}

const styles = StyleSheet.create({
  flexiblePanel: { flex: 1, minHeight: MIN_FLEXIBLE_HEIGHT },
  flexibleScene: { flex: 1, paddingHorizontal: SCENE_MARGIN },
  fixedScene: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO, paddingHorizontal: SCENE_MARGIN },
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
