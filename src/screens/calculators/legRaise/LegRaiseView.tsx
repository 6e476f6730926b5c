import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Callout } from '../../../../components';
import { useServices } from '../../../hooks/appState';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import type { EntryTiming } from '../../../services/calculators/legRaiseTimer';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import type { ResultHandling } from '../resultHandling';
import { useHeaderAction } from '../useHeaderAction';
import { BaselineStep } from './BaselineStep';
import { RaiseStep } from './RaiseStep';
import { TimedSteps } from './TimedSteps';

type Stage = { name: 'baseline' } | { name: 'ready' } | { name: 'timed'; startedAt: Date };

interface LegRaiseViewProps {
  guide: LegRaiseGuide;
  state: MeasurementFormState;
  handling: ResultHandling;
  onEntry: (timing: EntryTiming) => void;
  /** A stable function. */
  onExit: () => void;
}

export function LegRaiseView({
  guide,
  state,
  handling,
  onEntry,
  onExit,
}: LegRaiseViewProps): ReactElement {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const [stage, setStage] = useState<Stage>({ name: 'baseline' });
  useKeepAwake();
  useHeaderAction('Exit', onExit);
  useAndroidBack(onExit);

  // A stray swipe on iOS would discard the baseline and the running timer.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  function startTimer(): void {
    // A value from before this leg raise must not become its result.
    const textsByFieldId = { ...state.form.textsByFieldId, [guide.postFieldId]: [] };
    state.replaceForm({ ...state.form, textsByFieldId });
    setStage({ name: 'timed', startedAt: getCurrentTime() });
  }

  function showBaseline(): void {
    setStage({ name: 'baseline' });
  }

  switch (stage.name) {
    case 'baseline':
      return (
        <BaselineStep guide={guide} state={state} onContinue={() => setStage({ name: 'ready' })} />
      );
    case 'ready':
      return (
        <RaiseStep
          guide={guide}
          banner={<Callout tone="warning" icon={TriangleAlert} message={guide.precaution} />}
        >
          <Button isFlexible variant="secondary" label="Back" onPress={showBaseline} />
          <Button isFlexible label="Start timer" onPress={startTimer} />
        </RaiseStep>
      );
    case 'timed':
      return (
        <TimedSteps
          guide={guide}
          startedAt={stage.startedAt}
          state={state}
          handling={handling}
          onEntry={onEntry}
          onRestart={showBaseline}
        />
      );
  }
}
