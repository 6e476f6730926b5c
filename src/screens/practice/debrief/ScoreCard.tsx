import type { ReactElement } from 'react';
import { Card, Text } from '../../../../components';
import { StepQuestion } from '../../../components/step/StepQuestion';
import { useContent } from '../../../hooks/appState';
import { getById } from '../../../services/content/getById';
import { calculateScore, isCorrect, type Attempt } from '../../../services/practice/attempt';
import { SegmentBar } from '../SegmentBar';

export function ScoreCard({ attempt }: { attempt: Attempt }): ReactElement {
  const { practiceCase, questions, chosenOptionIds } = attempt;
  const profile = getById(useContent().profiles, practiceCase.profileId);
  const { correctCount, questionCount } = calculateScore(attempt);
  return (
    <Card padding={16} gap={8}>
      <StepQuestion title={practiceCase.title} prompt={profile.name} />
      <Text variant="result">
        {correctCount}
        <Text variant="title" weight="semibold" color="textMuted">{` of ${questionCount}`}</Text>
      </Text>
      <SegmentBar
        colors={questions.map((question) =>
          isCorrect(question, chosenOptionIds[question.id]) ? 'accent' : 'border',
        )}
      />
    </Card>
  );
}
