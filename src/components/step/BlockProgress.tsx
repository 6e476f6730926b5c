import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar, Text, Touchable, XStack } from '../../../components';
import type { Step } from '../../services/algorithm/listSteps';
import type { Algorithm } from '../../services/content/schemas/algorithmSchema';

interface BlockProgressProps {
  blocks: Algorithm['blocks'];
  steps: readonly Step[];
  currentBlockId: string;
  /** Receives the first step of the pressed block. Without it, the blocks are disabled. */
  onSelectStep?: (nodeId: string) => void;
}

export function BlockProgress({
  blocks,
  steps,
  currentBlockId,
  onSelectStep,
}: BlockProgressProps): ReactElement {
  return (
    <XStack gap={6}>
      {blocks.map((block) => {
        const blockSteps = steps.filter(({ node }) => node.blockId === block.id);
        const answeredCount = blockSteps.filter(({ option }) => option).length;
        const isCurrent = block.id === currentBlockId;
        const [firstStep] = blockSteps;
        return (
          <Touchable
            key={block.id}
            aria-label={`${block.name}, ${answeredCount} of ${blockSteps.length} answered${isCurrent ? ', current' : ''}`}
            disabled={!onSelectStep}
            onPress={() => firstStep && onSelectStep?.(firstStep.node.id)}
            style={styles.block}
          >
            <ProgressBar fraction={answeredCount / blockSteps.length} height={4} />
            <Text
              variant="caption"
              weight={isCurrent ? 'semibold' : 'medium'}
              color={isCurrent ? 'accent' : 'textMuted'}
              numberOfLines={1}
              maxScale={1}
            >
              {block.name}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1, height: 44, justifyContent: 'center', gap: 6 },
});
