import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  GroupedCell,
  Icon,
  LIST_CONTENT_STYLE,
  SCREEN_PADDING,
  Text,
  Touchable,
  useLayoutScale,
  XStack,
  YStack,
} from '../../../components';
import { ChipGroup } from '../../../components/ChipGroup';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { ProfileComparison } from '../../services/content/schemas/referenceCollections';
import {
  listComparisonColumns,
  type ComparisonColumn,
} from '../../services/reference/listComparisonColumns';
import { paginateColumns } from '../../services/reference/paginateColumns';
import { ColumnMeasurer } from './ColumnMeasurer';
import { CellText, ColumnHeading } from './ComparisonText';

const ROW_PADDING = 12;
/** At 100% text size. The gap after the last column is part of the row padding. */
const COLUMN_GAP = 6;
/** The screen padding, card border and row padding on both sides of the cells. */
const TABLE_INSET = 2 * (SCREEN_PADDING + 1 + ROW_PADDING) - COLUMN_GAP;

type MeasuredColumn = ComparisonColumn & { width: number };

interface ComparisonRowProps {
  name: string;
  rowIndex: number;
  columns: readonly MeasuredColumn[];
  onPress: () => void;
}

function getCellStyle({ width }: MeasuredColumn): ViewStyle {
  return { width, flexGrow: 1, paddingRight: COLUMN_GAP };
}

function ComparisonRow({ name, rowIndex, columns, onPress }: ComparisonRowProps): ReactElement {
  const cells = columns.map((column) => ({
    column,
    text: '',
    isKey: false,
    ...column.cells[rowIndex],
  }));
  const findings = cells.map(
    ({ column, text, isKey }) => `${column.name}: ${text}${isKey ? ', key finding' : ''}`,
  );
  return (
    <Touchable
      aria-label={[name, ...findings].join('. ')}
      onPress={onPress}
      style={styles.rowPadding}
    >
      <XStack alignItems="center" paddingBottom={2}>
        <Text weight="semibold" flex={1}>
          {name}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </XStack>
      <XStack>
        {cells.map(({ column, text, isKey }) => (
          <View key={column.name} style={getCellStyle(column)}>
            <CellText text={text} isKey={isKey} />
          </View>
        ))}
      </XStack>
    </Touchable>
  );
}

interface ComparisonTableProps {
  comparison: ProfileComparison;
  /** Scrolls with the table, above it. */
  header: ReactElement;
  onOpenProfile: (profileId: string) => void;
}

/**
 * Profiles against their findings. Each name has a line to itself, and columns that do not fit go
 * on further pages, so the table never scrolls sideways or shrinks its text.
 */
export function ComparisonTable({
  comparison,
  header,
  onOpenProfile,
}: ComparisonTableProps): ReactElement {
  const { profiles } = useContent();
  const { scale } = useLayoutScale();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [textWidthByName, setTextWidthByName] = useState<Record<string, number>>({});
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const columns = listComparisonColumns(comparison).map((column) => ({
    ...column,
    width: (textWidthByName[column.name] ?? 0) + COLUMN_GAP * scale,
  }));
  const pages = paginateColumns(columns, viewportWidth - TABLE_INSET);
  const pageIndex = Math.min(selectedPageIndex, pages.length - 1);
  const visibleColumns = pages[pageIndex] ?? [];

  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={[1]}
      contentContainerStyle={LIST_CONTENT_STYLE}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <YStack paddingTop={4} paddingBottom={8}>
        {header}
        <ColumnMeasurer
          columns={columns}
          onMeasure={(name, width) =>
            setTextWidthByName((widths) => ({ ...widths, [name]: width }))
          }
        />
        {pages.length > 1 && (
          <YStack paddingTop={8}>
            <ChipGroup
              label="Findings shown"
              options={pages.map((page) => page.map(({ name }) => name).join(' · '))}
              selectedIndex={pageIndex}
              onSelect={setSelectedPageIndex}
            />
          </YStack>
        )}
      </YStack>
      <YStack aria-hidden backgroundColor="$background">
        <GroupedCell isFirst isLast={false}>
          <XStack backgroundColor="$surfaceMuted" style={styles.rowPadding}>
            {visibleColumns.map((column) => (
              <View key={column.name} style={getCellStyle(column)}>
                <ColumnHeading text={column.name} />
              </View>
            ))}
          </XStack>
        </GroupedCell>
      </YStack>
      {comparison.rows.map(({ profileId }, rowIndex) => (
        <GroupedCell
          key={profileId}
          isFirst={false}
          isLast={rowIndex === comparison.rows.length - 1}
        >
          <ComparisonRow
            name={getById(profiles, profileId).name}
            rowIndex={rowIndex}
            columns={visibleColumns}
            onPress={() => onOpenProfile(profileId)}
          />
        </GroupedCell>
      ))}
      <Text variant="secondary" color="textMuted" paddingHorizontal={4} paddingTop={12}>
        {`Findings in bold best tell the profiles apart. ${comparison.note}`}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rowPadding: {
    paddingLeft: ROW_PADDING,
    paddingRight: ROW_PADDING - COLUMN_GAP,
    paddingVertical: 10,
  },
});
