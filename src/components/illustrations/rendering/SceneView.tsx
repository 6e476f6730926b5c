import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';
import { SCENE_BOUNDS } from '../drawing/scene';
import type { OverlayName, Panel, Rect, Scene, SceneForm } from '../drawing/scene';
import { LayerCanvas, type Phase } from './LayerCanvas';

const OVERLAY_IMAGES: Record<OverlayName, number> = {
  sector: require('../../../../assets/illustrations/sector.png'),
  convex: require('../../../../assets/illustrations/convex.png'),
  linear: require('../../../../assets/illustrations/linear.png'),
  trace: require('../../../../assets/illustrations/trace.png'),
};

/** Returns the position of `rect` in a view that shows `viewBox` at `scale` points per unit. */
function getPosition(rect: Rect, viewBox: Rect, scale: number): ImageStyle {
  return {
    position: 'absolute',
    left: Math.round((rect.x - viewBox.x) * scale),
    top: Math.round((rect.y - viewBox.y) * scale),
    width: Math.round(rect.width * scale),
    height: Math.round(rect.height * scale),
  };
}

interface PanelViewProps {
  panel: Panel;
  crop: Rect;
  scale: number;
  children: ReactNode;
}

function PanelView({ panel, crop, scale, children }: PanelViewProps): ReactElement {
  // The overlay masks the field of view, so the tissue stays hidden until it has loaded.
  const [isOverlayLoaded, setIsOverlayLoaded] = useState(false);
  const { frame, viewBox, overlayName } = panel;
  return (
    <View
      style={[getPosition(frame, crop, scale), styles.clipped, !isOverlayLoaded && styles.hidden]}
    >
      {children}
      <Image
        source={OVERLAY_IMAGES[overlayName]}
        resizeMode="stretch"
        fadeDuration={0}
        onLoadEnd={() => setIsOverlayLoaded(true)}
        style={getPosition(SCENE_BOUNDS, viewBox, (scale * frame.width) / viewBox.width)}
      />
    </View>
  );
}

interface SceneViewProps {
  /** Changes with `scene`. It resets the animated nodes and leaves the overlays loaded. */
  sceneKey: string;
  scene: Scene;
  form: SceneForm;
  phase: Phase;
  width: number;
  crop?: Rect;
}

/** Draws the `crop` of a scene at `width` points. */
export function SceneView({
  sceneKey,
  scene,
  form,
  phase,
  width,
  crop = SCENE_BOUNDS,
}: SceneViewProps): ReactElement {
  const scale = width / crop.width;
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.clipped, { width, height: crop.height * scale }]}
    >
      {scene.panels.map((panel, index) => (
        <PanelView key={`${index}-${panel.overlayName}`} panel={panel} crop={crop} scale={scale}>
          <LayerCanvas
            key={sceneKey}
            layers={panel.layers}
            viewBox={panel.viewBox}
            form={form}
            phase={phase}
          />
        </PanelView>
      ))}
      <LayerCanvas
        key={sceneKey}
        layers={scene.annotations}
        viewBox={crop}
        form={form}
        phase={phase}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
