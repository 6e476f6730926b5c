import type { ReactElement } from 'react';
import { Chip, Section, XStack } from '../../../components';
import { listSteps } from '../../services/algorithm/listSteps';
import { listRevealedAnswers, type Attempt } from '../../services/practice/attempt';

/** The expected answers of the steps that the learner has answered. */
export function RevealedFindings({ attempt }: { attempt: Attempt }): ReactElement | null {
  const answers = listRevealedAnswers(attempt);
  if (answers.length === 0) return null;
  return (
    <Section title="What the scan showed">
      <XStack flexWrap="wrap" gap={6}>
        {listSteps(attempt.algorithm, answers).map(
          ({ node, option }) => option && <Chip key={node.id} label={option.summary} />,
        )}
      </XStack>
    </Section>
  );
}
