import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { YStack } from '@tamagui/stacks';
import { IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/colors';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The next action, such as a button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" paddingVertical={32} gap={20}>
      <IconTile icon={icon} size={80} tone={tone} />
      <YStack gap={6} width="100%" maxWidth={340}>
        <Text role="heading" variant="title" textAlign="center">
          {title}
        </Text>
        <Text color="textMuted" textAlign="center">
          {message}
        </Text>
      </YStack>
      {children}
    </YStack>
  );
}
