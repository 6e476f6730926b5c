import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scanColors } from './drawing/paints';
import type { Rect } from './drawing/scene';
import { SceneView } from './rendering/SceneView';
import { useIllustration } from './useIllustration';

interface IllustrationThumbnailProps {
  illustrationId: string;
  width: number;
  height: number;
}

/** Returns the smallest rectangle of `aspectRatio` that contains `rect` and shares its center. */
function expandToAspectRatio(rect: Rect, aspectRatio: number): Rect {
  const width = Math.max(rect.width, rect.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: rect.x - (width - rect.width) / 2,
    y: rect.y - (height - rect.height) / 2,
    width,
    height,
  };
}

/** The still form, cropped to the finding. It is decorative: the text beside it carries the meaning. */
export const IllustrationThumbnail = memo(function IllustrationThumbnail({
  illustrationId,
  width,
  height,
}: IllustrationThumbnailProps): ReactElement {
  const { scene } = useIllustration(illustrationId);
  return (
    <View style={[styles.frame, { width, height }]}>
      <SceneView
        sceneKey={illustrationId}
        scene={scene}
        form="still"
        phase={scene.stillPhase}
        width={width}
        crop={expandToAspectRatio(scene.thumbnailCrop, width / height)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { backgroundColor: scanColors.scanBackground, borderRadius: 10, overflow: 'hidden' },
});
