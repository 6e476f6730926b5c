import type { ReactElement } from 'react';
import { XStack, YStack, type ColorName } from '../../../components';

/** One segment for each of `colors`. Decorative: the text beside it gives the count. */
export function SegmentBar({ colors }: { colors: readonly ColorName[] }): ReactElement {
  return (
    <XStack aria-hidden gap={3}>
      {colors.map((color, index) => (
        <YStack key={index} flex={1} height={6} borderRadius={3} backgroundColor={`$${color}`} />
      ))}
    </XStack>
  );
}
