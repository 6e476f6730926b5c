import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout, Chip, Screen, Text } from '../../../../components';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { formatSeconds, type LegRaiseTimer } from '../../../services/calculators/legRaiseTimer';
import { isFieldEmpty } from '../../../services/calculators/measurementForm';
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
  state: MeasurementFormState;
  handling: ResultHandling;
  onRestart: () => void;
}

export function PostStep({
  guide,
  timer,
  state,
  handling,
  onRestart,
}: PostStepProps): ReactElement {
  const field = getById(state.calculator.fields, guide.postFieldId);
  const isLate = timer.phase === 'expired';
  const timing = `Entered ${formatSeconds(timer.elapsedSeconds)} after the legs were raised.`;
  const timingNote = isLate ? `${timing} ${guide.lateWarning}` : timing;
  const timedHandling: ResultHandling = {
    renderAction: (calculation) =>
      handling.renderAction(
        calculation && { ...calculation, notes: [...calculation.notes, timingNote] },
      ),
  };

  return (
    <Screen layout="form" footer={<MeasurementFooter state={state} handling={timedHandling} />}>
      <GuideHeading stepIndex={2} />
      <TimerCard guide={guide} timer={timer} isStopped={!isFieldEmpty(state.form, field.id)} />
      {isLate ? (
        <Callout tone="warning" icon={TriangleAlert} message={guide.lateWarning} />
      ) : (
        <Text paddingHorizontal={4}>{guide.measureInstruction}</Text>
      )}
      <MeasurementFields state={state} fields={[field]} hasInitialFocus />
      <BeatControls state={state}>
        <Chip label="Restart test" icon={RotateCcw} onPress={onRestart} />
      </BeatControls>
      <MeasurementResultView state={state} handling={handling} />
    </Screen>
  );
}
