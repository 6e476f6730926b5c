import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useContent, useSettings } from '../../hooks/appState';
import { restrictToMode } from '../../services/calculators/measurementForm';
import { getById } from '../../services/content/getById';
import { MeasurementView } from './measurement/MeasurementView';
import type { ResultHandling } from './resultHandling';
import { ScoreView } from './score/ScoreView';

interface CalculatorViewProps {
  calculatorId: string;
  overrideIds?: readonly string[];
  initialModeId?: string;
  /** Removes the other modes. */
  fixedModeId?: string;
  handling: ResultHandling;
}

export function CalculatorView({
  calculatorId,
  overrideIds = [],
  initialModeId,
  fixedModeId,
  handling,
}: CalculatorViewProps): ReactElement {
  const navigation = useNavigation();
  const { diameterUnit } = useSettings();
  const { calculators } = useContent();
  const calculator = useMemo(() => {
    const definition = getById(calculators, calculatorId);
    return fixedModeId && definition.kind === 'measurement'
      ? restrictToMode(definition, fixedModeId)
      : definition;
  }, [calculators, calculatorId, fixedModeId]);

  useLayoutEffect(() => {
    navigation.setOptions({ title: calculator.name });
  }, [navigation, calculator.name]);

  if (calculator.kind === 'score') {
    return <ScoreView calculator={calculator} initialIds={overrideIds} handling={handling} />;
  }
  // The key discards text that was typed for another calculator or in another unit.
  const key = `${calculatorId}/${diameterUnit}`;
  return (
    <MeasurementView
      key={key}
      calculator={calculator}
      initialModeId={initialModeId}
      handling={handling}
    />
  );
}
