import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useLayoutScale } from './theme/ThemeProvider';

interface CalloutProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  /** Shown under the message. */
  children?: ReactNode;
}

/** A tinted panel for an alert, a caution or a note. */
export function Callout({ tone, icon, title, message, children }: CalloutProps): ReactElement {
  const { isStacked } = useLayoutScale();
  const { foreground, background } = TONE_COLORS[tone];
  const Stack = isStacked ? YStack : XStack;
  return (
    <Stack
      backgroundColor={`$${background}`}
      borderRadius="$control"
      padding={14}
      gap={isStacked ? 6 : 12}
    >
      <Icon icon={icon} color={foreground} />
      <YStack flex={isStacked ? undefined : 1} gap={2} justifyContent="center">
        {title ? (
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
      </YStack>
    </Stack>
  );
}
