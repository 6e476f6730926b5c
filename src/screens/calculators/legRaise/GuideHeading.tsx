import type { ReactElement } from 'react';
import { Text, useAnnouncement, YStack } from '../../../../components';

const STEP_TITLES = ['Measure the baseline', 'Raise the legs', 'Measure again'];

export function GuideHeading({ stepIndex }: { stepIndex: 0 | 1 | 2 }): ReactElement {
  const progress = `Step ${stepIndex + 1} of ${STEP_TITLES.length}`;
  useAnnouncement(`${progress}: ${STEP_TITLES[stepIndex]}`);
  return (
    <YStack paddingHorizontal={4} gap={2}>
      <Text variant="secondary" weight="semibold" color="accent">
        {progress}
      </Text>
      <Text role="heading" variant="title">
        {STEP_TITLES[stepIndex]}
      </Text>
    </YStack>
  );
}
