import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, type TextInput } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { Input } from './Input';
import { Text } from './Text';
import { CONTROL_RADIUS } from './theme/metrics';
import { useColors } from './theme/ThemeProvider';

export interface NumberFieldHandle {
  focus(): void;
}

interface NumberFieldProps {
  label: string;
  unit: string;
  /** The text as typed. The field never filters or reformats it. */
  text: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  /** Turns the keyboard's Done key into Next. */
  onNext?: () => void;
  /** Marks the field and is read with it. The parent displays the message. */
  errorMessage?: string;
  hasInitialFocus?: boolean;
  ref?: Ref<NumberFieldHandle>;
}

/** A decimal input with its label and unit. A tap anywhere in the frame focuses it. */
export function NumberField({
  label,
  unit,
  text,
  onChangeText,
  onBlur,
  onNext,
  errorMessage,
  hasInitialFocus,
  ref,
}: NumberFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = errorMessage ? colors.critical : validBorderColor;
  const borderWidth = isFocused ? 2 : 1;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[
        styles.frame,
        {
          backgroundColor: colors.surface,
          borderColor,
          borderWidth,
          paddingHorizontal: 14 - borderWidth,
          paddingVertical: 10 - borderWidth,
        },
      ]}
    >
      <Text aria-hidden variant="secondary" color={errorMessage ? 'critical' : 'textMuted'}>
        {label}
      </Text>
      <XStack alignItems="center" gap={6}>
        <Input
          ref={inputRef}
          variant="title"
          aria-label={label}
          accessibilityHint={errorMessage ?? `In ${unit}`}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          onSubmitEditing={onNext}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          returnKeyType={onNext ? 'next' : 'done'}
          keyboardType="decimal-pad"
          autoFocus={hasInitialFocus}
          autoComplete="off"
          autoCorrect={false}
          style={styles.input}
        />
        <Text aria-hidden color="textMuted">
          {unit}
        </Text>
      </XStack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'space-between', borderRadius: CONTROL_RADIUS },
  input: { flex: 1, minHeight: 32, fontVariant: ['tabular-nums'] },
});
