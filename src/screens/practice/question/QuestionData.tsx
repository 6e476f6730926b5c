import type { ReactElement } from 'react';
import { Text, XStack, YStack } from '../../../../components';
import { useSettings } from '../../../hooks/appState';
import { formatValue } from '../../../services/calculators/quantity';
import type { Question } from '../../../services/practice/listQuestions';

/** What the drawing cannot show: a note, and the measurements that the learner works out. */
export function QuestionData({ question }: { question: Question }): ReactElement {
  const { diameterUnit } = useSettings();
  const { note, measurement } = question;
  return (
    <>
      {note ? (
        <Text variant="secondary" color="textMuted" paddingHorizontal={4} paddingBottom={2}>
          {note}
        </Text>
      ) : null}
      {measurement && (
        <XStack
          flexWrap="wrap"
          columnGap={12}
          rowGap={6}
          paddingHorizontal={15}
          paddingVertical={8}
          borderRadius="$control"
          backgroundColor="$surfaceMuted"
        >
          {measurement.calculation.inputs.map(({ id, label, value }) => (
            <YStack key={id} accessible flexGrow={1} maxWidth="100%">
              <Text variant="caption" color="textMuted">
                {measurement.calculator.fields.find((field) => field.id === id)?.symbol ?? label}
              </Text>
              <Text weight="semibold" isTabular>
                {formatValue(value, diameterUnit)}
              </Text>
            </YStack>
          ))}
        </XStack>
      )}
    </>
  );
}
