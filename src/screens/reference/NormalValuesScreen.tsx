import { useState, type ReactElement } from 'react';
import { ChipGroup, RowGroup, Screen, Text, YStack } from '../../../components';
import { NormalValueRow } from '../../components/reference/NormalValueRow';
import { useContent } from '../../hooks/appState';

export function NormalValuesScreen(): ReactElement {
  const tables = useContent().normalValues;
  const [tableIndex, setTableIndex] = useState(0);
  const table = tables[tableIndex];
  return (
    <Screen>
      <ChipGroup
        label="Table"
        options={tables.map(({ shortName }) => shortName)}
        selectedIndex={tableIndex}
        onSelect={setTableIndex}
      />
      {table && (
        <>
          <YStack paddingHorizontal={4} gap={4}>
            <Text role="heading" variant="title">
              {table.name}
            </Text>
            <Text variant="secondary" color="textMuted">
              {table.note}
            </Text>
          </YStack>
          <RowGroup>
            {table.values.map((normalValue) => (
              <NormalValueRow key={normalValue.id} normalValue={normalValue} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
