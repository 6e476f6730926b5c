import type { ReactElement, ReactNode } from 'react';
import { Text, XStack, YStack } from '../../../components';
import { useSettings } from '../../hooks/appState';
import type { NormalValue } from '../../services/content/schemas/referenceSchemas';
import { formatRange } from '../../services/reference/formatRange';
import { SourceLinks } from './SourceLinks';

/** The range moves under its label when both do not fit on one line. */
function RangeLine({ range, children }: { range?: string; children: ReactNode }): ReactElement {
  return (
    <XStack accessible flexWrap="wrap" justifyContent="space-between" columnGap={12}>
      {children}
      {range ? (
        <Text weight="semibold" isTabular flexShrink={1}>
          {range}
        </Text>
      ) : null}
    </XStack>
  );
}

/** One row of a `RowGroup`: a parameter with its ranges, note and source. */
export function NormalValueRow({ normalValue }: { normalValue: NormalValue }): ReactElement {
  const { diameterUnit } = useSettings();
  const generalRange = normalValue.ranges.find((range) => !range.label);
  const labeledRanges = normalValue.ranges.filter((range) => range.label);
  return (
    <YStack testID="normal-value" paddingHorizontal={16} paddingTop={14} paddingBottom={2}>
      <YStack gap={4}>
        <RangeLine range={generalRange && formatRange(normalValue, generalRange, diameterUnit)}>
          <Text weight="semibold" flexShrink={1}>
            {normalValue.parameter}
          </Text>
        </RangeLine>
        {labeledRanges.map((range) => (
          <RangeLine key={range.label} range={formatRange(normalValue, range, diameterUnit)}>
            <Text>{range.label}</Text>
          </RangeLine>
        ))}
        {normalValue.note ? (
          <Text variant="secondary" color="textMuted">
            {normalValue.note}
          </Text>
        ) : null}
      </YStack>
      <SourceLinks sourceIds={[normalValue.sourceId]} />
    </YStack>
  );
}
