import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, XStack } from '../../../components';

interface ChangeRowProps {
  label: string;
  /** `undefined` shows `missingText`. */
  earlierText: string | undefined;
  currentText: string | undefined;
  missingText?: string;
}

/** One line of a comparison: the earlier value, an arrow and the current value. */
export function ChangeRow({
  label,
  earlierText,
  currentText,
  missingText = 'Not entered',
}: ChangeRowProps): ReactElement {
  const earlier = earlierText ?? missingText;
  const current = currentText ?? missingText;
  const isPresent = currentText !== undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: earlier ${earlier}, this time ${current}`}
      style={styles.row}
    >
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      {isPresent && current === earlier ? (
        <Text>
          {current}
          <Text color="textMuted"> · same</Text>
        </Text>
      ) : (
        <XStack flexWrap="wrap" alignItems="center" columnGap={8}>
          <Text flexShrink={1}>{earlier}</Text>
          <XStack alignItems="center" gap={8} flexShrink={1}>
            <Icon icon={ArrowRight} size={16} />
            <Text
              flexShrink={1}
              weight={isPresent ? 'semibold' : 'regular'}
              color={isPresent ? 'text' : 'textMuted'}
            >
              {current}
            </Text>
          </XStack>
        </XStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 16, paddingVertical: 12, gap: 2 } });
