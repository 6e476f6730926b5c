import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon, Text, Touchable, XStack, YStack } from '../../../components';
import type { ComparisonColumn } from '../../services/reference/listComparisonColumns';
import { CELL_PADDING, ComparisonCell } from './ComparisonCell';
import { CellText, ColumnHeading } from './ComparisonText';

export const ROW_PADDING = 7;

type MeasuredColumn = ComparisonColumn & { width: number };

export function HeadingRow({ columns }: { columns: readonly MeasuredColumn[] }): ReactElement {
  return (
    <XStack backgroundColor="$surfaceMuted" paddingHorizontal={ROW_PADDING} paddingVertical={10}>
      {columns.map(({ name, width }, columnIndex) => (
        <ComparisonCell key={name} width={width} isFirst={columnIndex === 0}>
          <ColumnHeading text={name} />
        </ComparisonCell>
      ))}
    </XStack>
  );
}

interface FindingRowProps {
  profileName: string;
  rowIndex: number;
  columns: readonly MeasuredColumn[];
  onPress: () => void;
}

export function FindingRow({
  profileName,
  rowIndex,
  columns,
  onPress,
}: FindingRowProps): ReactElement {
  const cells = columns.flatMap(({ name, width, cells: columnCells }) => {
    const cell = columnCells[rowIndex];
    return cell ? [{ name, width, ...cell }] : [];
  });
  const findings = cells.map(
    ({ name, text, isKey }) => `${name}: ${text}${isKey ? ', key finding' : ''}`,
  );
  return (
    <Touchable aria-label={[profileName, ...findings].join('. ')} onPress={onPress}>
      <YStack gap={4} paddingHorizontal={ROW_PADDING} paddingVertical={10}>
        <XStack alignItems="center" paddingLeft={CELL_PADDING}>
          <Text weight="semibold" flex={1}>
            {profileName}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </XStack>
        <XStack>
          {cells.map(({ name, width, text, isKey }, columnIndex) => (
            <ComparisonCell key={name} width={width} isFirst={columnIndex === 0}>
              <CellText text={text} isKey={isKey} />
            </ComparisonCell>
          ))}
        </XStack>
      </YStack>
    </Touchable>
  );
}
