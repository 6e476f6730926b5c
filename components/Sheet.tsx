import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from '@tamagui/stacks';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from './theme/metrics';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Scrolls when it must. Render a sheet or dialog that opens over this one among the children. */
  children: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <YStack
        width="100%"
        maxWidth={MAX_CONTENT_WIDTH}
        flexShrink={1}
        paddingBottom={insets.bottom}
        backgroundColor="$background"
        borderColor="$border"
        borderWidth={1}
        borderBottomWidth={0}
        borderTopLeftRadius={24}
        borderTopRightRadius={24}
      >
        <XStack
          alignItems="center"
          paddingLeft={SCREEN_PADDING + 4}
          paddingRight={8}
          paddingVertical={8}
        >
          <Text role="heading" variant="title" flex={1} maxScale={1.2}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </XStack>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <YStack paddingHorizontal={SCREEN_PADDING} paddingTop={4} paddingBottom={12} gap={10}>
            {footer}
          </YStack>
        ) : null}
      </YStack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
