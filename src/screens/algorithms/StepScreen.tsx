import { useSelector } from '@legendapp/state/react';
import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useLayoutEffect, type ReactElement } from 'react';
import { HeaderButton, IconButton } from '../../../components';
import { useContent, useRunStore } from '../../hooks/appState';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { hasEntries } from '../../services/algorithm/runTransitions';
import { getById } from '../../services/content/getById';
import { joinParts } from '../../services/history/summarizeRecord';
import type { ScreenProps } from '../navigation/rootStack';
import { RunStep } from './RunStep';

export function StepScreen({ navigation }: ScreenProps<'Step'>): ReactElement | null {
  const { algorithms } = useContent();
  const runStore = useRunStore();
  // Undefined while the screen animates out after Save.
  const run = useSelector(runStore.run$);
  const algorithm = run && getById(algorithms, run.algorithmId);
  const hasResult = run !== undefined && hasEntries(run);
  const title = joinParts([
    algorithm?.name ?? '',
    run?.predecessor ? run.predecessor.label || 'Repeat' : '',
  ]);
  useKeepAwake();

  useFocusEffect(useCallback(() => runStore.reopenRun(), [runStore]));

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: () => (
        <IconButton icon={X} label="Leave run" color="accent" onPress={navigation.goBack} />
      ),
      headerRight: () => (
        <HeaderButton
          label="Result"
          isDisabled={!hasResult}
          onPress={() => navigation.navigate('Result')}
        />
      ),
    });
  }, [navigation, title, hasResult]);

  return run && algorithm ? <RunStep run={run} algorithm={algorithm} /> : null;
}
