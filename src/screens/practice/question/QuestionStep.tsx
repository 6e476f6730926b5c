import type { ReactElement } from 'react';
import { Button, Card, FadeIn, Text, YStack, useDoubleTapLock } from '../../../../components';
import { BlockProgress } from '../../../components/step/BlockProgress';
import { CauseList } from '../../../components/step/CauseList';
import { StepLayout } from '../../../components/step/StepLayout';
import { StepQuestion } from '../../../components/step/StepQuestion';
import { listSteps } from '../../../services/algorithm/listSteps';
import { isCorrect, listRevealedAnswers, type Attempt } from '../../../services/practice/attempt';
import type { Question } from '../../../services/practice/listQuestions';
import { RevealedFindings } from '../RevealedFindings';
import { VitalSigns } from '../VitalSigns';
import { Explanation } from './Explanation';
import { QuestionAnswers } from './QuestionAnswers';
import { QuestionData } from './QuestionData';
import { QuestionScan } from './QuestionScan';

function getNextLabel({ questions, questionIndex }: Attempt, { node }: Question): string {
  const nextQuestion = questions[questionIndex + 1];
  if (!nextQuestion) return 'See the debrief';
  return node && !nextQuestion.node ? 'Make the call' : 'Next';
}

interface QuestionStepProps {
  attempt: Attempt;
  question: Question;
  onSelect: (optionId: string) => void;
  onNext: () => void;
}

/** A question, and its feedback once it has an answer. */
export function QuestionStep({
  attempt,
  question,
  onSelect,
  onNext,
}: QuestionStepProps): ReactElement {
  const { algorithm, practiceCase } = attempt;
  const { node } = question;
  const chosenOptionId = attempt.chosenOptionIds[question.id];
  const isAnswered = chosenOptionId !== undefined;
  // Next appears where an answer was, so the lock also applies after the answer.
  const stepKey = `${question.id}:${isAnswered}`;
  const isLocked = useDoubleTapLock(stepKey);
  const verdict = isCorrect(question, chosenOptionId) ? 'Correct' : 'Not quite';

  const answers = (
    <FadeIn key={stepKey}>
      <YStack gap={6}>
        {!isAnswered && <QuestionData question={question} />}
        <QuestionAnswers
          question={question}
          chosenOptionId={chosenOptionId}
          isDisabled={isLocked || isAnswered}
          onSelect={onSelect}
        />
        {isAnswered && <Explanation question={question} />}
      </YStack>
    </FadeIn>
  );
  const nextButton = isAnswered && (
    <Button label={getNextLabel(attempt, question)} isDisabled={isLocked} onPress={onNext} />
  );

  // At a step, Next stays under the explanation, so that a small phone does not hide the
  // explanation behind it. The call's options are too many to pin, so they scroll.
  return (
    <StepLayout
      stepKey={stepKey}
      answers={
        node && (
          <>
            {answers}
            {nextButton}
          </>
        )
      }
      actions={!node && nextButton}
    >
      <YStack marginTop={node ? -8 : 8}>
        {node && (
          <BlockProgress
            blocks={algorithm.blocks}
            steps={listSteps(algorithm, listRevealedAnswers(attempt))}
            currentBlockId={node.blockId}
          />
        )}
        <StepQuestion title={question.title} prompt={isAnswered ? verdict : question.prompt} />
      </YStack>
      {node?.causes && (
        <>
          <CauseList node={node} />
          <Card padding={16}>
            <Text variant="secondary">{practiceCase.presentation}</Text>
          </Card>
        </>
      )}
      {node && question.scan && (
        <QuestionScan node={node} scan={question.scan} isAnswered={isAnswered} />
      )}
      {!node && (
        <>
          {answers}
          <RevealedFindings attempt={attempt} />
          {!isAnswered && <VitalSigns vitals={practiceCase.vitals} />}
        </>
      )}
    </StepLayout>
  );
}
