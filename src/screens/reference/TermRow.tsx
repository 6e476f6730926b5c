import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable, useLayoutScale, YStack } from '../../../components';
import type { GlossaryTerm } from '../../services/content/schemas/referenceSchemas';

interface TermRowProps {
  term: GlossaryTerm;
  /** Shows only the start of the definition. */
  isTruncated?: boolean;
  onPress: (term: GlossaryTerm) => void;
}

export const TermRow = memo(function TermRow({
  term,
  isTruncated = false,
  onPress,
}: TermRowProps): ReactElement {
  const { isStacked } = useLayoutScale();
  return (
    <Touchable onPress={() => onPress(term)} style={styles.row}>
      <YStack flex={1} gap={2}>
        <Text weight="semibold">
          {term.term}
          {term.abbreviation ? (
            <Text weight="semibold" color="accent">{` (${term.abbreviation})`}</Text>
          ) : null}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={isTruncated ? 2 : undefined}>
          {term.definition}
        </Text>
      </YStack>
      {!isStacked && <Icon icon={ChevronRight} size={20} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 12,
  },
});
