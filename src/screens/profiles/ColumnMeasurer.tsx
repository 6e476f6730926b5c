import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ComparisonColumn } from '../../services/reference/listComparisonColumns';
import { CellText, ColumnHeading } from './ComparisonText';

/** Layout can report a width that is rounded down. */
const ROUNDING_MARGIN = 1;

interface ColumnMeasurerProps {
  columns: readonly ComparisonColumn[];
  onMeasure: (columnName: string, width: number) => void;
}

function splitLines(text: string): string {
  return text.replace(/ /g, '\n');
}

/** Lays out each column unseen with one word on a line, to find the width that breaks no word. */
export function ColumnMeasurer({ columns, onMeasure }: ColumnMeasurerProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      {columns.map(({ name, cells }) => (
        <View
          key={name}
          style={styles.column}
          onLayout={(event) => onMeasure(name, event.nativeEvent.layout.width + ROUNDING_MARGIN)}
        >
          <ColumnHeading text={splitLines(name)} />
          {cells.map(({ text, isKey }, rowIndex) => (
            <CellText key={rowIndex} text={splitLines(text)} isKey={isKey} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 0, overflow: 'hidden' },
  column: { position: 'absolute' },
});
