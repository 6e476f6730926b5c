import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useState, type ReactElement } from 'react';
import { Chip, Screen, SegmentedControl } from '../../../../components';
import { useSettings } from '../../../hooks/appState';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { listMethodThresholds } from '../../../services/calculators/listThresholds';
import { findMode, listMethods } from '../../../services/calculators/measurementForm';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import { MeasuringHelp } from '../MeasuringHelp';
import type { ResultHandling } from '../resultHandling';
import { ThresholdTables } from '../ThresholdTables';
import { useHeaderAction } from '../useHeaderAction';
import { BeatControls } from './BeatControls';
import { getCurrentResult } from './describeStatus';
import { MeasurementFields } from './MeasurementFields';
import { MeasurementFooter } from './MeasurementFooter';
import { MeasurementResultView } from './MeasurementResultView';

interface MeasurementFormViewProps {
  state: MeasurementFormState;
  handling: ResultHandling;
  onOpenGuide: (guide: LegRaiseGuide) => void;
}

/** The layout of every measurement calculator. */
export function MeasurementFormView({
  state,
  handling,
  onOpenGuide,
}: MeasurementFormViewProps): ReactElement {
  const { diameterUnit } = useSettings();
  const { calculator, form, clearFields } = state;
  const mode = findMode(calculator, form.modeId);
  const guide = mode?.guide;
  const result = getCurrentResult(state);
  const tables = listMethodThresholds(calculator, listMethods(calculator, mode?.id), diameterUnit);

  // Keys the fields, so that Clear remounts them and the first one takes the focus again.
  const [clearCount, setClearCount] = useState(0);
  const clearForm = useCallback(() => {
    clearFields();
    setClearCount((count) => count + 1);
  }, [clearFields]);
  useHeaderAction('Clear', clearForm);

  return (
    <Screen layout="form" footer={<MeasurementFooter state={state} handling={handling} />}>
      {calculator.modeSwitch && calculator.modeSwitch.modes.length > 1 && mode && (
        <SegmentedControl
          label={calculator.modeSwitch.label}
          options={calculator.modeSwitch.modes.map(({ id, shortLabel }) => ({
            value: id,
            label: shortLabel,
          }))}
          value={mode.id}
          onChange={(modeId) => state.replaceForm({ ...form, modeId })}
        />
      )}
      <MeasurementFields
        key={clearCount}
        state={state}
        fields={calculator.fields}
        hasInitialFocus
      />
      <BeatControls state={state}>
        {guide && (
          <Chip
            label="Guided leg raise"
            tone="accent"
            icon={Timer}
            onPress={() => onOpenGuide(guide)}
          />
        )}
      </BeatControls>
      <MeasurementResultView state={state} handling={handling} />
      <ThresholdTables tables={tables.slice(0, 1)} activeVerdicts={[result?.band]} />
      <MeasuringHelp calculator={calculator} mode={mode} />
      <ThresholdTables tables={tables.slice(1)} activeVerdicts={[result?.secondaryBand]} />
    </Screen>
  );
}
