import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { useLayoutScale } from './theme/ThemeProvider';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  /** Names the field, and is its placeholder where it fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { isStacked } = useLayoutScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <XStack
      alignItems="center"
      gap={8}
      paddingLeft={12}
      backgroundColor="$surface"
      borderColor={isFocused ? '$accent' : '$border'}
      borderWidth={1}
      borderRadius="$control"
    >
      <Icon icon={Search} size={20} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={isStacked ? 'Search' : label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={CircleX} label="Clear search" onPress={() => onChangeText('')} />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minHeight: MIN_TOUCH_SIZE } });
