import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { Text } from './Text';
import type { TextVariant } from './theme/typography';

interface BulletListProps {
  items: readonly string[];
  variant?: TextVariant;
}

export function BulletList({ items, variant = 'body' }: BulletListProps): ReactElement {
  return (
    <YStack gap={8}>
      {items.map((item) => (
        <XStack key={item} gap={10}>
          <Text aria-hidden variant={variant} color="textMuted">
            •
          </Text>
          <Text variant={variant} flex={1}>
            {item}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
