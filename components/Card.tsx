import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { styled, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

/** A surface with a border. Add `padding` for free content; use `RowGroup` for rows. */
export const Card = styled(YStack, {
  backgroundColor: '$surface',
  borderColor: '$border',
  borderWidth: 1,
  borderRadius: '$card',
  overflow: 'hidden',
});

export const Divider = styled(View, { height: 1, backgroundColor: '$border' });

/** One card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One cell of a virtualized list. Consecutive cells look like a `RowGroup`. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactElement {
  const topRadius = isFirst ? '$card' : 0;
  const bottomRadius = isLast ? '$card' : 0;
  return (
    <Card
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
    </Card>
  );
}
