import type { ReactElement } from 'react';
import { Card, Section, Text, TONE_COLORS, YStack } from '../../../components';
import type { Calculation } from '../../services/calculators/calculation';
import { ObservationRows } from './ObservationRows';
import { ResultValue } from './ResultValue';

/** A finished calculation, read-only. It uses no content, so a record of any version displays. */
export function CalculationSummary({ calculation }: { calculation: Calculation }): ReactElement {
  return (
    <YStack gap={12}>
      <Card padding={16} gap={4}>
        <Text variant="secondary" color="textMuted">
          {calculation.resultLabel}
        </Text>
        <ResultValue quantity={calculation.result} />
        <Text variant="headline" color={TONE_COLORS[calculation.tone].foreground}>
          {calculation.interpretation}
        </Text>
        {calculation.notes.map((note) => (
          <Text key={note} variant="secondary" color="textMuted">
            {note}
          </Text>
        ))}
      </Card>
      <ObservationRows observations={calculation.secondaryResults} />
      <Section title="Entered">
        <ObservationRows observations={calculation.inputs} />
      </Section>
    </YStack>
  );
}
