import type { ReactElement } from 'react';
import { Button, Screen, Text } from '../../../../components';
import { LegRaisePosition } from '../../../components/positions/LegRaisePosition';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { getById } from '../../../services/content/getById';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import { BeatControls } from '../measurement/BeatControls';
import { MeasurementFields } from '../measurement/MeasurementFields';
import { GuideHeading } from './GuideHeading';

interface BaselineStepProps {
  guide: LegRaiseGuide;
  state: MeasurementFormState;
  onContinue: () => void;
}

export function BaselineStep({ guide, state, onContinue }: BaselineStepProps): ReactElement {
  const field = getById(state.calculator.fields, guide.baselineFieldId);
  const hasBaseline = state.evaluation !== undefined && field.id in state.fieldValues;
  return (
    <Screen
      layout="form"
      footer={<Button label="Continue" isDisabled={!hasBaseline} onPress={onContinue} />}
    >
      <GuideHeading stepIndex={0} />
      <Text paddingHorizontal={4}>{guide.baselineInstruction}</Text>
      <LegRaisePosition position="semiRecumbent" />
      <MeasurementFields state={state} fields={[field]} hasInitialFocus={false} />
      <BeatControls state={state} />
    </Screen>
  );
}
