import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useContent, useSettings } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import { MeasurementView } from './measurement/MeasurementView';
import type { ResultHandling } from './resultHandling';
import { ScoreView } from './score/ScoreView';

interface CalculatorViewProps {
  calculatorId: string;
  overrideIds?: readonly string[];
  initialModeId?: string;
  handling: ResultHandling;
}

export function CalculatorView({
  calculatorId,
  overrideIds = [],
  initialModeId,
  handling,
}: CalculatorViewProps): ReactElement {
  const navigation = useNavigation();
  const { diameterUnit } = useSettings();
  const calculator = getById(useContent().calculators, calculatorId);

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
