import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '../../../components';
import { useSettings } from '../../hooks/appState';
import { formatValue, type Observation } from '../../services/calculators/quantity';

export function ObservationRows({
  observations,
}: {
  observations: readonly Observation[];
}): ReactElement | null {
  const { diameterUnit } = useSettings();
  if (observations.length === 0) return null;
  return (
    <RowGroup>
      {observations.map(({ id, label, value }) => (
        <ListRow key={id} title={label} value={formatValue(value, diameterUnit)} />
      ))}
    </RowGroup>
  );
}
