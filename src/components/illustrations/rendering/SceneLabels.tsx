import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILIES } from '../../../../components';
import { scanColors } from '../drawing/paints';
import { SCENE_BOUNDS, type Scene } from '../drawing/scene';

/** Labels grow with the scene, not with the text size, so that they never cover the finding. */
const FONT_SIZE_IN_UNITS = 13;
const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 15;

/** In a narrower scene, labels of the minimum size would crowd the image. */
const MIN_SCENE_WIDTH = 196;

/** A box that is large enough for any label and centers it on its anchor. */
const BOX_WIDTH = 160;
const BOX_HEIGHT = 24;

interface SceneLabelsProps {
  labels: Record<string, string>;
  anchors: Scene['anchors'];
  sceneWidth: number;
}

export function SceneLabels({
  labels,
  anchors,
  sceneWidth,
}: SceneLabelsProps): ReactElement | null {
  if (sceneWidth < MIN_SCENE_WIDTH) return null;
  const scale = sceneWidth / SCENE_BOUNDS.width;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, FONT_SIZE_IN_UNITS * scale));
  return (
    <View aria-hidden style={styles.container}>
      {Object.entries(anchors).map(
        ([anchorName, [x, y]]) =>
          anchorName in labels && (
            <View
              key={anchorName}
              style={[
                styles.box,
                { left: x * scale - BOX_WIDTH / 2, top: y * scale - BOX_HEIGHT / 2 },
              ]}
            >
              <Text allowFontScaling={false} style={[styles.label, { fontSize }]}>
                {labels[anchorName]}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  box: {
    position: 'absolute',
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    color: scanColors.scanLabel,
    // 70% opaque, for contrast over bright tissue.
    backgroundColor: `${scanColors.scanBackground}B3`,
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
