import type { ReactElement, ReactNode } from 'react';
import { XStack } from '@tamagui/stacks';

/** Lays out `isFlexible` buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <XStack gap={10} flexWrap="wrap">
      {children}
    </XStack>
  );
}
