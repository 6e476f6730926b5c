import type { ReactElement } from 'react';
import { Button, Card, Screen, Text, YStack } from '../../../components';
import { StepQuestion } from '../../components/step/StepQuestion';
import type { Attempt } from '../../services/practice/attempt';
import { DIFFICULTY_LABELS } from './difficultyLabels';
import { VitalSigns } from './VitalSigns';

interface CaseIntroductionProps {
  attempt: Attempt;
  onStart: () => void;
}

export function CaseIntroduction({
  attempt: { algorithm, practiceCase },
  onStart,
}: CaseIntroductionProps): ReactElement {
  return (
    <Screen footer={<Button label="Start the scan" onPress={onStart} />}>
      <YStack paddingTop={8}>
        <StepQuestion
          title={`${algorithm.name} · ${DIFFICULTY_LABELS[practiceCase.difficulty]}`}
          prompt={practiceCase.title}
        />
      </YStack>
      <Card padding={16}>
        <Text>{practiceCase.presentation}</Text>
      </Card>
      <VitalSigns vitals={practiceCase.vitals} />
      <Text variant="secondary" color="textMuted" paddingHorizontal={4}>
        This patient is fictional. The scans are drawings, and do not beat at the patient’s heart
        rate. Your first answer at each step counts.
      </Text>
    </Screen>
  );
}
