import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SCREEN_PADDING } from '../../../components';
import { useContent } from '../../hooks/appState';
import { getCalculationKeyPrefix, getRunKeyPrefix } from '../../services/history/recordKeys';

export const ALL_RECORDS_PREFIX = '';

interface HistoryFiltersProps {
  /** A record's type is the prefix of its key, so filtering reads no record. */
  keyPrefix: string;
  onChange: (keyPrefix: string) => void;
}

export function HistoryFilters({ keyPrefix, onChange }: HistoryFiltersProps): ReactElement {
  const { algorithms, calculators } = useContent();
  const filters = [
    { label: 'All', prefix: ALL_RECORDS_PREFIX },
    ...algorithms.map(({ id, name }) => ({ label: name, prefix: getRunKeyPrefix(id) })),
    ...calculators.map(({ id, shortName }) => ({
      label: shortName,
      prefix: getCalculationKeyPrefix(id),
    })),
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Type"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {filters.map(({ label, prefix }) => (
        <Chip
          key={prefix}
          label={label}
          isSelected={prefix === keyPrefix}
          onPress={() => onChange(prefix)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
