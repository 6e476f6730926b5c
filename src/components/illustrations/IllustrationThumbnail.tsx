import { memo, useDeferredValue, type ReactElement } from 'react';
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

function ThumbnailScene({
  illustrationId,
  width,
  height,
}: IllustrationThumbnailProps): ReactElement {
  const { scene } = useIllustration(illustrationId);
  return (
    <SceneView
      sceneKey={illustrationId}
      scene={scene}
      form="still"
      phase={scene.stillPhase}
      width={width}
      crop={expandToAspectRatio(scene.thumbnailCrop, width / height)}
    />
  );
}

/** The still form, cropped to the finding. It is decorative: the text beside it carries the meaning. */
export const IllustrationThumbnail = memo(function IllustrationThumbnail(
  props: IllustrationThumbnailProps,
): ReactElement {
  const { illustrationId, width, height } = props;
  // The scene renders after the text around it, so that it does not delay the response to a tap.
  const shouldRenderScene = useDeferredValue(illustrationId, '') === illustrationId;
  return (
    <View style={[styles.frame, { width, height }]}>
      {shouldRenderScene && <ThumbnailScene {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { backgroundColor: scanColors.scanBackground, borderRadius: 10, overflow: 'hidden' },
});
