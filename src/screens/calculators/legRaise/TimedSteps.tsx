import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../../components';
import { useLegRaiseTimer } from '../../../hooks/useLegRaiseTimer';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { isFieldEmpty } from '../../../services/calculators/measurementForm';
import type { EntryTiming } from '../../../services/calculators/legRaiseTimer';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import type { ResultHandling } from '../resultHandling';
import { PostStep } from './PostStep';
import { RaiseStep } from './RaiseStep';
import { TimerCard } from './TimerCard';

interface TimedStepsProps {
  guide: LegRaiseGuide;
  startedAt: Date;
  state: MeasurementFormState;
  handling: ResultHandling;
  /** Called when the second measurement is typed. A stable function. */
  onEntry: (timing: EntryTiming) => void;
  onRestart: () => void;
}

/** The countdown, then the second measurement. Typing that measurement stops the timer. */
export function TimedSteps({ startedAt, onEntry, ...stepProps }: TimedStepsProps): ReactElement {
  const { guide, state, onRestart } = stepProps;
  const [isEnteringEarly, setIsEnteringEarly] = useState(false);
  const isEntered = !isFieldEmpty(state.form, guide.postFieldId);
  const timer = useLegRaiseTimer(guide, startedAt, isEntered);
  const { phase, elapsedSeconds } = timer;

  useEffect(() => {
    if (isEntered) onEntry({ phase, elapsedSeconds });
  }, [isEntered, onEntry, phase, elapsedSeconds]);

  if (isEnteringEarly || timer.phase !== 'countdown') {
    return <PostStep {...stepProps} timer={timer} isEntered={isEntered} />;
  }
  return (
    <RaiseStep guide={guide} banner={<TimerCard guide={guide} timer={timer} />}>
      <Button isFlexible variant="secondary" label="Stop" onPress={onRestart} />
      <Button
        isFlexible
        variant="tinted"
        label="Enter now"
        onPress={() => setIsEnteringEarly(true)}
      />
    </RaiseStep>
  );
}
