import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { BulletSection, Callout, RowGroup, Section } from '../../../../components';
import { isCorrect, type Attempt } from '../../../services/practice/attempt';
import type { Question } from '../../../services/practice/listQuestions';
import { QuestionReview } from './QuestionReview';

export function DebriefReview({ attempt }: { attempt: Attempt }): ReactElement {
  const { practiceCase, questions, chosenOptionIds } = attempt;
  const missedQuestions = questions.filter(
    (question) => question.node && !isCorrect(question, chosenOptionIds[question.id]),
  );

  function renderReviews(reviewedQuestions: readonly Question[]): ReactElement {
    return (
      <RowGroup>
        {reviewedQuestions.map((question) => (
          <QuestionReview
            key={question.id}
            question={question}
            chosenOptionId={chosenOptionIds[question.id]}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      {missedQuestions.length > 0 ? (
        <Section title="Missed signs">{renderReviews(missedQuestions)}</Section>
      ) : (
        <Callout tone="accent" icon={CircleCheck} title="You read every sign correctly" />
      )}
      <Section title="Your call">{renderReviews(questions.filter(({ node }) => !node))}</Section>
      <BulletSection title="Teaching points" items={practiceCase.teachingPoints} />
    </>
  );
}
