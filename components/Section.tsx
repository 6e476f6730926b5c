import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shown at the trailing edge, such as a subtotal. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <XStack paddingHorizontal={4} paddingTop={8} gap={12} alignItems="center">
      <Text role="heading" variant="secondary" weight="semibold" color="textMuted" flex={1}>
        {title}
      </Text>
      {trailing}
    </XStack>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <YStack gap={8}>
      <SectionHeader {...headerProps} />
      {children}
    </YStack>
  );
}
