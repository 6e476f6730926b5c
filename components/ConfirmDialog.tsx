import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <Card width="90%" maxWidth={360} flexShrink={1} marginBottom={16} borderRadius={24}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <YStack paddingHorizontal={20} paddingBottom={20} gap={10}>
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </YStack>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({ text: { padding: 20, gap: 8 } });
