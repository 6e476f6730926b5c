import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout, Chip, Screen, Text } from '../../../../components';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import type { LegRaiseTimer } from '../../../services/calculators/legRaiseTimer';
import { getById } from '../../../services/content/getById';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import { BeatControls } from '../measurement/BeatControls';
import { MeasurementFields } from '../measurement/MeasurementFields';
import { MeasurementFooter } from '../measurement/MeasurementFooter';
import { MeasurementResultView } from '../measurement/MeasurementResultView';
import type { ResultHandling } from '../resultHandling';
import { GuideHeading } from './GuideHeading';
import { TimerCard } from './TimerCard';

interface PostStepProps {
  guide: LegRaiseGuide;
  timer: LegRaiseTimer;
  isEntered: boolean;
  state: MeasurementFormState;
  handling: ResultHandling;
  onRestart: () => void;
}

export function PostStep({
  guide,
  timer,
  isEntered,
  state,
  handling,
  onRestart,
}: PostStepProps): ReactElement {
  const field = getById(state.calculator.fields, guide.postFieldId);

  return (
    <Screen layout="form" footer={<MeasurementFooter state={state} handling={handling} />}>
      <GuideHeading stepIndex={2} />
      <TimerCard guide={guide} timer={timer} isStopped={isEntered} />
      <Text paddingHorizontal={4}>{guide.measureInstruction}</Text>
      <MeasurementFields state={state} fields={[field]} hasInitialFocus />
      {timer.phase === 'expired' && !isEntered && (
        <Callout tone="warning" icon={TriangleAlert} message={guide.lateWarning} />
      )}
      <BeatControls state={state}>
        <Chip label="Restart test" icon={RotateCcw} onPress={onRestart} />
      </BeatControls>
      {isEntered && <MeasurementResultView state={state} handling={handling} />}
    </Screen>
  );
}
