import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components';
import { CalculationComparison } from '../../components/history/RepeatComparison';
import { useServices } from '../../hooks/appState';
import type { Calculation } from '../../services/calculators/calculation';
import type { ScreenProps } from '../navigation/rootStack';
import { CalculatorView } from './CalculatorView';
import { SaveCalculationSheet } from './SaveCalculationSheet';

/** A calculator on its own, whose result can be saved to History. */
export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactElement {
  const { calculatorId, overrideIds, predecessor } = route.params;
  const { getCurrentTime } = useServices();
  const [calculationToSave, setCalculationToSave] = useState<Calculation>();
  const [savedJson, setSavedJson] = useState<string>();

  function renderAction(calculation: Calculation | undefined): ReactElement {
    const isSaved = calculation !== undefined && JSON.stringify(calculation) === savedJson;
    return (
      <Button
        label={isSaved ? 'Saved' : 'Save result'}
        icon={isSaved ? Check : undefined}
        isDisabled={!calculation || isSaved}
        onPress={() => {
          Keyboard.dismiss();
          setCalculationToSave(calculation);
        }}
      />
    );
  }

  function renderComparison(calculation: Calculation): ReactElement | undefined {
    return (
      predecessor && (
        <CalculationComparison
          predecessor={predecessor}
          calculation={calculation}
          recordedAt={getCurrentTime().toISOString()}
        />
      )
    );
  }

  return (
    <>
      <CalculatorView
        calculatorId={calculatorId}
        overrideIds={overrideIds}
        initialModeId={predecessor?.calculations[0]?.modeId}
        handling={{ renderAction, renderComparison }}
      />
      {calculationToSave && (
        <SaveCalculationSheet
          calculation={calculationToSave}
          predecessor={predecessor}
          onClose={() => setCalculationToSave(undefined)}
          onSaved={() => {
            setSavedJson(JSON.stringify(calculationToSave));
            setCalculationToSave(undefined);
          }}
        />
      )}
    </>
  );
}
