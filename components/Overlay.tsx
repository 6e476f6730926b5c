import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useColors } from './theme/ThemeProvider';
import { ToastHost } from './Toast';
import { useEntryProgress } from './useEntryProgress';

const ENTRY_DISTANCE = 40;

interface OverlayProps {
  label: string;
  position: 'flex-end' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer under `Sheet` and `ConfirmDialog`, open while it is mounted. The native
 * transition is off because iOS cannot present a modal while another one animates out.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const progress = useEntryProgress();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { justifyContent: position, paddingTop: insets.top + 16 }]}
      >
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
