import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  ChipGroup,
  GroupedCell,
  LIST_CONTENT_STYLE,
  SCREEN_PADDING,
  Text,
  YStack,
} from '../../../components';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { ProfileComparison } from '../../services/content/schemas/referenceSchemas';
import { listComparisonColumns } from '../../services/reference/listComparisonColumns';
import { paginateColumns } from '../../services/reference/paginateColumns';
import { ColumnMeasurer } from './ColumnMeasurer';
import { getCellWidth } from './ComparisonCell';
import { FindingRow, HeadingRow, ROW_PADDING } from './ComparisonRows';

/** The screen padding, card border and row padding on both sides of the cells. */
const TABLE_INSET = 2 * (SCREEN_PADDING + 1 + ROW_PADDING);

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
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [textWidthByName, setTextWidthByName] = useState<Record<string, number>>({});
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const columns = listComparisonColumns(comparison).map((column) => ({
    ...column,
    width: getCellWidth(textWidthByName[column.name] ?? 0),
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
          <HeadingRow columns={visibleColumns} />
        </GroupedCell>
      </YStack>
      {comparison.rows.map(({ profileId }, rowIndex) => (
        <GroupedCell
          key={profileId}
          isFirst={false}
          isLast={rowIndex === comparison.rows.length - 1}
        >
          <FindingRow
            profileName={getById(profiles, profileId).name}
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
