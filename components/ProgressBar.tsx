import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height: number;
}

/** Decorative: the text beside it gives the value. */
export function ProgressBar({ fraction, height }: ProgressBarProps): ReactElement {
  return (
    <YStack height={height} borderRadius={height / 2} backgroundColor="$border" overflow="hidden">
      <YStack height={height} width={`${fraction * 100}%`} backgroundColor="$accent" />
    </YStack>
  );
}
