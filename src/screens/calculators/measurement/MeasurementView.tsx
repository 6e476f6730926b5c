import { useCallback, useState, type ReactElement } from 'react';
import { useMeasurementForm } from '../../../hooks/useMeasurementForm';
import { useTimedForm } from '../../../hooks/useTimedForm';
import type {
  LegRaiseGuide,
  MeasurementCalculator,
} from '../../../services/content/schemas/calculatorSchema';
import { LegRaiseView } from '../legRaise/LegRaiseView';
import type { ResultHandling } from '../resultHandling';
import { MeasurementFormView } from './MeasurementFormView';

interface MeasurementViewProps {
  calculator: MeasurementCalculator;
  initialModeId?: string;
  handling: ResultHandling;
}

/** Holds the form, which the plain layout and the guided leg raise share. */
export function MeasurementView({
  calculator,
  initialModeId,
  handling,
}: MeasurementViewProps): ReactElement {
  const [state, setTiming] = useTimedForm(useMeasurementForm(calculator, initialModeId));
  const [openGuide, setOpenGuide] = useState<LegRaiseGuide>();
  const closeGuide = useCallback(() => setOpenGuide(undefined), []);
  return openGuide ? (
    <LegRaiseView
      guide={openGuide}
      state={state}
      handling={handling}
      onEntry={setTiming}
      onExit={closeGuide}
    />
  ) : (
    <MeasurementFormView state={state} handling={handling} onOpenGuide={setOpenGuide} />
  );
}
