import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components';
import { useRunStore } from '../hooks/appState';
import { hasEntries } from '../services/algorithm/runTransitions';
import type { AlgorithmId } from '../services/content/schemas/algorithmSchema';
import type { Predecessor } from '../services/history/predecessor';

interface RunRequest {
  algorithmId: AlgorithmId;
  predecessor?: Predecessor;
}

interface RunStarter {
  /** Starts a run and opens its first step. Asks first when that would discard answers. */
  requestRun: (request: RunRequest) => void;
  /** Render this in the calling screen. */
  discardDialog: ReactElement;
}

export function useRunStarter(): RunStarter {
  const navigation = useNavigation();
  const runStore = useRunStore();
  const [pendingRequest, setPendingRequest] = useState<RunRequest>();

  function openNewRun({ algorithmId, predecessor }: RunRequest): void {
    setPendingRequest(undefined);
    runStore.startRun(algorithmId, predecessor);
    navigation.navigate('Step');
  }

  return {
    requestRun(request) {
      const run = runStore.run$.peek();
      if (run && hasEntries(run)) setPendingRequest(request);
      else openNewRun(request);
    },
    discardDialog: (
      <ConfirmDialog
        isOpen={pendingRequest !== undefined}
        title="Discard the unsaved run?"
        message="Starting a new run removes the answers of the one you have not saved."
        confirmLabel="Discard and start"
        onConfirm={() => pendingRequest && openNewRun(pendingRequest)}
        onCancel={() => setPendingRequest(undefined)}
      />
    ),
  };
}
