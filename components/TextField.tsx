import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { Input } from './Input';
import { Text } from './Text';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from './theme/metrics';
import { useColors } from './theme/ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  /** Shown beside the label, such as "12/40". */
  counter?: string;
  error?: string;
  isMultiline?: boolean;
}

/** A labeled text input. It has no `maxLength`, which would cut pasted text and split emoji. */
export function TextField({
  label,
  value,
  onChangeText,
  placeholder,
  counter,
  error,
  isMultiline = false,
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  useAnnouncement(error);
  return (
    <YStack gap={6}>
      <XStack paddingHorizontal={4} gap={12} justifyContent="space-between">
        <Text variant="secondary" weight="semibold" color="textMuted">
          {label}
        </Text>
        <Text variant="secondary" color={error ? 'critical' : 'textMuted'} isTabular>
          {counter}
        </Text>
      </XStack>
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        multiline={isMultiline}
        autoComplete="off"
        returnKeyType={isMultiline ? 'default' : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isMultiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.critical : validBorderColor,
          },
        ]}
      />
      {error ? (
        <Text role="alert" variant="secondary" color="critical" paddingHorizontal={4}>
          {error}
        </Text>
      ) : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 12,
    borderWidth: 1.5,
    borderRadius: CONTROL_RADIUS,
  },
  multiline: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
});
