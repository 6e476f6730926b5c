import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { AnswerButton, type AnswerMark } from '../../../components/step/AnswerButton';
import { isCorrect } from '../../../services/practice/attempt';
import type { Question } from '../../../services/practice/listQuestions';

function selectMark(
  question: Question,
  optionId: string,
  chosenOptionId: string | undefined,
): AnswerMark | undefined {
  if (chosenOptionId === undefined) return undefined;
  if (optionId === chosenOptionId) {
    return isCorrect(question, optionId)
      ? { tone: 'accent', icon: CircleCheck, label: 'your answer, correct' }
      : { tone: 'warning', icon: CircleX, label: 'your answer, incorrect' };
  }
  return optionId === question.expectedOptionId
    ? { tone: 'accent', icon: CircleCheck, label: 'correct answer' }
    : undefined;
}

interface QuestionAnswersProps {
  question: Question;
  chosenOptionId: string | undefined;
  isDisabled: boolean;
  onSelect: (optionId: string) => void;
}

/** Lists every option until one is chosen, and then only the chosen and the expected one. */
export function QuestionAnswers({
  question,
  chosenOptionId,
  isDisabled,
  onSelect,
}: QuestionAnswersProps): ReactElement {
  return (
    <>
      {question.options.map(({ id, label, description }) => {
        const mark = selectMark(question, id, chosenOptionId);
        if (chosenOptionId !== undefined && !mark) return null;
        return (
          <AnswerButton
            key={id}
            label={label}
            description={description}
            mark={mark}
            isDisabled={isDisabled}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </>
  );
}
