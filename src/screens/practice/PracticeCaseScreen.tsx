import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { HeaderButton, IconButton, useShowToast } from '../../../components';
import { usePracticeAttempt } from '../../hooks/usePracticeAttempt';
import { countAnswers, getCurrentQuestion, isFullyAnswered } from '../../services/practice/attempt';
import type { ScreenProps } from '../navigation/rootStack';
import { CaseIntroduction } from './CaseIntroduction';
import { Debrief } from './debrief/Debrief';
import { LeaveConfirmation } from './LeaveConfirmation';
import { PatientSheet } from './PatientSheet';
import { QuestionStep } from './question/QuestionStep';

/** One case, from its presentation to its debrief. It links to no screen that can save a record. */
export function PracticeCaseScreen({
  route,
  navigation,
}: ScreenProps<'PracticeCase'>): ReactElement {
  const showToast = useShowToast();
  const { attempt, selectAnswer, showNextQuestion } = usePracticeAttempt(route.params.caseId, () =>
    showToast({ kind: 'error', message: 'Could not save your score for this case.' }),
  );
  const [isStarted, setIsStarted] = useState(false);
  const [isPatientSheetOpen, setIsPatientSheetOpen] = useState(false);
  const question = getCurrentQuestion(attempt);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <IconButton icon={X} label="Leave case" color="accent" onPress={navigation.goBack} />
      ),
      headerRight: () =>
        isStarted && <HeaderButton label="Patient" onPress={() => setIsPatientSheetOpen(true)} />,
    });
  }, [navigation, isStarted]);

  if (!isStarted) return <CaseIntroduction attempt={attempt} onStart={() => setIsStarted(true)} />;
  return (
    <>
      {question ? (
        <QuestionStep
          attempt={attempt}
          question={question}
          onSelect={selectAnswer}
          onNext={showNextQuestion}
        />
      ) : (
        <Debrief
          attempt={attempt}
          onOpenCase={(caseId) => navigation.replace('PracticeCase', { caseId })}
        />
      )}
      {isPatientSheetOpen && (
        <PatientSheet attempt={attempt} onClose={() => setIsPatientSheetOpen(false)} />
      )}
      <LeaveConfirmation isRequired={countAnswers(attempt) > 0 && !isFullyAnswered(attempt)} />
    </>
  );
}
