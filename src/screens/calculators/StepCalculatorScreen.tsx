import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement } from 'react';
import { Button, IconButton } from '../../../components';
import { useRunStore } from '../../hooks/appState';
import type { Run } from '../../services/algorithm/run';
import type { Calculation } from '../../services/calculators/calculation';
import type { ScreenProps } from '../navigation/rootStack';
import { CalculatorView } from './CalculatorView';

/** Returns the mode of this calculator's last use in `run`, or else in the run that it repeats. */
function findEarlierModeId(run: Run, calculatorId: string): string | undefined {
  const calculations = [
    ...run.calculations.map(({ calculation }) => calculation),
    ...(run.predecessor?.calculations ?? []),
  ];
  return calculations.find((calculation) => calculation.calculatorId === calculatorId)?.modeId;
}

/** A calculator opened from a step. Only "Use result" changes the run. */
export function StepCalculatorScreen({
  navigation,
  route,
}: ScreenProps<'StepCalculator'>): ReactElement {
  const { calculatorId, nodeId, fixedModeId } = route.params;
  const runStore = useRunStore();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <IconButton icon={X} label="Cancel" color="accent" onPress={navigation.goBack} />
      ),
    });
  }, [navigation]);

  function applyResult(calculation: Calculation | undefined): void {
    // A second tap arrives after the screen has lost focus, and must not go back again.
    if (!calculation || !navigation.isFocused()) return;
    runStore.applyCalculation(nodeId, calculation);
    navigation.goBack();
  }

  function renderAction(calculation: Calculation | undefined): ReactElement {
    return (
      <Button
        label="Use result"
        isDisabled={!calculation}
        onPress={() => applyResult(calculation)}
      />
    );
  }

  return (
    <CalculatorView
      calculatorId={calculatorId}
      initialModeId={findEarlierModeId(runStore.requireRun(), calculatorId)}
      fixedModeId={fixedModeId}
      handling={{ renderAction }}
    />
  );
}
