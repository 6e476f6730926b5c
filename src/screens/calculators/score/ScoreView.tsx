import { useSelector } from '@legendapp/state/react';
import type { ReactElement, ReactNode } from 'react';
import { BulletList, Card, Screen, Section, Text } from '../../../../components';
import { SourceLinks } from '../../../components/reference/SourceLinks';
import { useContent, useSettings } from '../../../hooks/appState';
import { useScoreStore, type ScoreStore } from '../../../hooks/useScoreStore';
import { evaluateScore, type ScoreResult } from '../../../services/calculators/evaluateScore';
import { listScoreThresholds } from '../../../services/calculators/listThresholds';
import type { ScoreCalculator } from '../../../services/content/schemas/calculatorSchema';
import { MeasuringHelp } from '../MeasuringHelp';
import type { ResultHandling } from '../resultHandling';
import { ThresholdTables } from '../ThresholdTables';
import { useHeaderAction } from '../useHeaderAction';
import { ScoreChecklist } from './ScoreChecklist';
import { ScorePanel } from './ScorePanel';

interface ScoreReaderProps {
  calculator: ScoreCalculator;
  store: ScoreStore;
  handling: ResultHandling;
}

function useScoreResult(calculator: ScoreCalculator, store: ScoreStore): ScoreResult | undefined {
  const { tamponadeCriteria } = useContent();
  return evaluateScore(calculator, tamponadeCriteria, useSelector(store.checkedIds$));
}

function ScoreFooter({ calculator, store, handling }: ScoreReaderProps): ReactElement {
  const result = useScoreResult(calculator, store);
  return (
    <>
      <ScorePanel calculator={calculator} result={result} />
      {handling.renderAction(result?.calculation)}
    </>
  );
}

function ScoreComparison({ calculator, store, handling }: ScoreReaderProps): ReactNode {
  const result = useScoreResult(calculator, store);
  return result && handling.renderComparison?.(result.calculation);
}

/** Selects only the verdict, so that a toggle within one band does not render the table. */
function ScoreThresholds({ calculator, store }: Omit<ScoreReaderProps, 'handling'>): ReactElement {
  const { tamponadeCriteria } = useContent();
  const { diameterUnit } = useSettings();
  const verdictId = useSelector(
    () => evaluateScore(calculator, tamponadeCriteria, store.checkedIds$.get())?.verdict.id,
  );
  const overrideVerdict = calculator.overrideVerdicts.find(({ id }) => id === verdictId);
  return (
    <ThresholdTables
      tables={listScoreThresholds(calculator, overrideVerdict !== undefined, diameterUnit)}
      activeVerdicts={[overrideVerdict, calculator.bands.find(({ id }) => id === verdictId)]}
    />
  );
}

interface ScoreViewProps {
  calculator: ScoreCalculator;
  initialIds: readonly string[];
  handling: ResultHandling;
}

export function ScoreView({ calculator, initialIds, handling }: ScoreViewProps): ReactElement {
  const store = useScoreStore(initialIds);
  const { title, items, note, sourceIds } = calculator.contraindications;
  useHeaderAction('Clear', store.clearItems);
  return (
    <Screen footer={<ScoreFooter calculator={calculator} store={store} handling={handling} />}>
      <ScoreChecklist calculator={calculator} store={store} />
      <ScoreComparison calculator={calculator} store={store} handling={handling} />
      <Section title={title}>
        <Card padding={16} paddingBottom={4} gap={8}>
          <BulletList items={items} />
          <Text variant="secondary" color="textMuted">
            {note}
          </Text>
          <SourceLinks sourceIds={sourceIds} />
        </Card>
      </Section>
      <ScoreThresholds calculator={calculator} store={store} />
      <MeasuringHelp calculator={calculator} />
    </Screen>
  );
}
