import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useLayoutScale } from '../../../components';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import { FittedScene, SCENE_ASPECT_RATIO } from './FittedScene';
import { ScanPanel } from './ScanPanel';
import { usePause } from './usePause';

interface IllustrationComparisonProps {
  items: readonly { illustrationId: string; label: string }[];
}

/** Shows scenes in two columns, or in one when the text is large. */
export function IllustrationComparison({ items }: IllustrationComparisonProps): ReactElement {
  const { illustrations } = useContent();
  const { isStacked } = useLayoutScale();
  const pauseState = usePause();
  const legends = items.map(
    ({ illustrationId }) => getById(illustrations, illustrationId).stillLegend,
  );

  return (
    <ScanPanel {...pauseState} captionParts={pauseState.isPaused ? [...new Set(legends)] : []}>
      <View style={styles.grid}>
        {items.map(({ illustrationId, label }) => (
          <View key={label} style={[styles.cell, { width: isStacked ? '100%' : '50%' }]}>
            <View style={styles.scene}>
              <FittedScene
                illustrationId={illustrationId}
                isPaused={pauseState.isPaused}
                hasLabels
              />
            </View>
            <Text variant="secondary" weight="semibold" textAlign="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </ScanPanel>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 16,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
  cell: { gap: 6, paddingHorizontal: 4 },
  scene: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO },
});
