import { useState, type ReactElement } from 'react';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLegRaiseTimer } from '../../../hooks/useLegRaiseTimer';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { isFieldEmpty } from '../../../services/calculators/measurementForm';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import type { ResultHandling } from '../resultHandling';
import { useHeaderAction } from '../useHeaderAction';
import { BaselineStep } from './BaselineStep';
import { PostStep } from './PostStep';
import { RaiseStep } from './RaiseStep';

interface LegRaiseViewProps {
  guide: LegRaiseGuide;
  state: MeasurementFormState;
  handling: ResultHandling;
  /** A stable function. */
  onExit: () => void;
}

export function LegRaiseView({ guide, state, handling, onExit }: LegRaiseViewProps): ReactElement {
  const { form } = state;
  const [step, setStep] = useState<'baseline' | 'raise' | 'post'>('baseline');
  const isPostEntered = !isFieldEmpty(form, guide.postFieldId);
  const { timer, startTimer, resetTimer } = useLegRaiseTimer(guide, isPostEntered);
  useKeepAwake();
  useHeaderAction('Exit guide', onExit);

  function startTest(): void {
    // A value from before this leg raise must not become its result.
    const textsByFieldId = { ...form.textsByFieldId, [guide.postFieldId]: [] };
    state.replaceForm({ ...form, textsByFieldId });
    startTimer();
  }

  function restartTest(): void {
    resetTimer();
    setStep('baseline');
  }

  if (step === 'baseline') {
    return <BaselineStep guide={guide} state={state} onContinue={() => setStep('raise')} />;
  }
  if (timer && (step === 'post' || timer.phase !== 'countdown')) {
    return (
      <PostStep
        guide={guide}
        timer={timer}
        state={state}
        handling={handling}
        onRestart={restartTest}
      />
    );
  }
  return (
    <RaiseStep
      guide={guide}
      timer={timer}
      onBack={timer ? resetTimer : restartTest}
      onStart={startTest}
      onEnterEarly={() => setStep('post')}
    />
  );
}
