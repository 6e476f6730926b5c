import { useState, type ReactElement } from 'react';
import { Button, Screen, useAnnouncement } from '../../../components';
import { CalculationSheet } from '../../components/calculation/CalculationSheet';
import { RunComparison } from '../../components/history/RepeatComparison';
import { RunResultView } from '../../components/result/RunResultView';
import { useContent, useRunStore } from '../../hooks/appState';
import { evaluateRun } from '../../services/algorithm/evaluateRun';
import { listCriticalAlerts } from '../../services/algorithm/listAlerts';
import type { Run } from '../../services/algorithm/run';
import type { RunResult } from '../../services/algorithm/runResult';
import type { Calculation } from '../../services/calculators/calculation';
import { getById } from '../../services/content/getById';
import type { ScreenProps } from '../navigation/rootStack';
import { SaveRunSheet } from './SaveRunSheet';

function describeResult(result: RunResult): string {
  const { summary, likely } = result;
  return [
    ...listCriticalAlerts(result).map(({ title }) => `Time-critical: ${title}`),
    ...(summary ? [summary.title] : []),
    ...likely.map(({ name }) => `Likely: ${name}`),
  ].join('. ');
}

export function ResultScreen({ navigation }: ScreenProps<'Result'>): ReactElement {
  const content = useContent();
  const runStore = useRunStore();
  // The run cannot change under this screen, and must stay visible while it closes after Save.
  const [run] = useState<Run>(runStore.requireRun);
  const [result] = useState(() =>
    evaluateRun(content, getById(content.algorithms, run.algorithmId), run.path),
  );
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const [openCalculation, setOpenCalculation] = useState<Calculation>();
  useAnnouncement(describeResult(result));

  function openStep(nodeId: string): void {
    runStore.goToStep(nodeId);
    navigation.popTo('Step');
  }

  function closeSavedRun(): void {
    setIsSaveSheetOpen(false);
    runStore.discardRun();
    navigation.popToTop();
  }

  return (
    <Screen footer={<Button label="Save run" onPress={() => setIsSaveSheetOpen(true)} />}>
      <RunResultView
        result={result}
        calculations={run.calculations}
        comparison={
          run.predecessor && (
            <RunComparison
              predecessor={run.predecessor}
              result={result}
              calculations={run.calculations}
              recordedAt={run.startedAt}
            />
          )
        }
        onOpenStep={openStep}
        onOpenCalculation={({ calculation }) => setOpenCalculation(calculation)}
      />
      {isSaveSheetOpen && (
        <SaveRunSheet
          run={run}
          result={result}
          onClose={() => setIsSaveSheetOpen(false)}
          onSaved={closeSavedRun}
        />
      )}
      <CalculationSheet
        calculation={openCalculation}
        onClose={() => setOpenCalculation(undefined)}
      />
    </Screen>
  );
}
