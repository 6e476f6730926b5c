import type { ReactElement, ReactNode } from 'react';
import { YStack } from '../../../components';

export const CELL_PADDING = 5;
const DIVIDER_WIDTH = 1;

/** Returns the width of a cell whose text needs `textWidth`. */
export function getCellWidth(textWidth: number): number {
  return textWidth + 2 * CELL_PADDING + DIVIDER_WIDTH;
}

interface ComparisonCellProps {
  /** The minimum. The cells of a row share its free width equally. */
  width: number;
  isFirst: boolean;
  children: ReactNode;
}

/** The divider keeps the words of adjacent cells from reading as one phrase. */
export function ComparisonCell({ width, isFirst, children }: ComparisonCellProps): ReactElement {
  return (
    <YStack
      width={width}
      flexGrow={1}
      paddingHorizontal={CELL_PADDING}
      borderLeftWidth={isFirst ? 0 : DIVIDER_WIDTH}
      borderColor="$border"
    >
      {children}
    </YStack>
  );
}
