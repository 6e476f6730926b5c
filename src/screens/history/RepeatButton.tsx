import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button, Text } from '../../../components';
import { useRunStarter } from '../../components/useRunStarter';
import { useContent } from '../../hooks/appState';
import { createPredecessor } from '../../services/history/createRecord';
import type { HistoryRecord } from '../../services/history/historyRecord';

/** Starts an empty assessment of the same type, to be compared with `record`. */
export function RepeatButton({ record }: { record: HistoryRecord }): ReactElement {
  const navigation = useNavigation();
  const { algorithms, calculators } = useContent();
  const { requestRun, discardDialog } = useRunStarter();
  const algorithm =
    record.kind === 'run' ? algorithms.find(({ id }) => id === record.algorithmId) : undefined;
  const calculator =
    record.kind === 'calculation'
      ? calculators.find(({ id }) => id === record.calculation.calculatorId)
      : undefined;

  function startRepeat(): void {
    const predecessor = createPredecessor(record);
    if (algorithm) requestRun({ algorithmId: algorithm.id, predecessor });
    if (calculator) navigation.navigate('Calculator', { calculatorId: calculator.id, predecessor });
  }

  if (!algorithm && !calculator) {
    return (
      <Text variant="secondary" color="textMuted" textAlign="center">
        This assessment is no longer part of Sonotrail, so it cannot be repeated.
      </Text>
    );
  }
  return (
    <>
      <Button label="Repeat" icon={RotateCcw} onPress={startRepeat} />
      {discardDialog}
    </>
  );
}
