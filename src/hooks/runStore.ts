import { observable, type ObservableReadable } from '@legendapp/state';
import { readDraft, writeDraft, type Draft } from '../services/algorithm/draft';
import type { Run } from '../services/algorithm/run';
import * as transitions from '../services/algorithm/runTransitions';
import type { Calculation } from '../services/calculators/calculation';
import type { Content } from '../services/content/contentSchema';
import { getById } from '../services/content/getById';
import type { Algorithm, AlgorithmId } from '../services/content/schemas/algorithmSchema';
import type { AppServices } from '../services/device/appServices';
import type { Predecessor } from '../services/history/predecessor';
import { attemptWrite } from '../services/storage/attemptWrite';

type RejectedDraft = Extract<Draft, { status: 'outdated' | 'unreadable' }>;

export interface RunStore {
  /** The unsaved run, if any. */
  run$: ObservableReadable<Run | undefined>;
  /** The draft found at launch, when it could not be resumed. */
  rejectedDraft$: ObservableReadable<RejectedDraft | undefined>;
  /** Returns the unsaved run, or throws when there is none. */
  requireRun(): Run;
  startRun(algorithmId: AlgorithmId, predecessor?: Predecessor): void;
  /** Answers the current step and advances, in one write. */
  answerAndAdvance(optionId: string): void;
  applyCalculation(nodeId: string, calculation: Calculation): void;
  goToStep(nodeId: string): void;
  goToNextStep(): void;
  goToPreviousStep(): void;
  /** Puts a completed run back in progress, at its last step. */
  reopenRun(): void;
  /** Discards the run and any rejected draft: after Save, or after Delete all history. */
  discardRun(): void;
}

/**
 * Holds the unsaved run and mirrors it to the draft. Unlike a save, a failed draft write never
 * blocks the assessment: the run changes in memory, and `onWriteFailure` is called once for each
 * series of failures.
 */
export function createRunStore(
  services: AppServices,
  content: Content,
  onWriteFailure: () => void,
): RunStore {
  const draft = readDraft(services.historyStorage, content);
  const run$ = observable<Run | undefined>(draft.status === 'resumable' ? draft.run : undefined);
  const rejectedDraft$ = observable<RejectedDraft | undefined>(
    draft.status === 'outdated' || draft.status === 'unreadable' ? draft : undefined,
  );
  let isWriteFailing = false;

  function getTimestamp(): string {
    return services.getCurrentTime().toISOString();
  }

  function setRun(run: Run | undefined): void {
    const isWritten = attemptWrite(() => writeDraft(services.historyStorage, run));
    if (!isWritten && !isWriteFailing) onWriteFailure();
    isWriteFailing = !isWritten;
    run$.set(run);
    rejectedDraft$.set(undefined);
  }

  function updateRun(transition: (algorithm: Algorithm, run: Run) => Run): void {
    const run = run$.peek();
    if (run) setRun(transition(getById(content.algorithms, run.algorithmId), run));
  }

  return {
    run$,
    rejectedDraft$,
    requireRun() {
      const run = run$.peek();
      if (!run) throw new Error('requireRun was called with no unsaved run');
      return run;
    },
    startRun: (algorithmId, predecessor) =>
      setRun(
        transitions.createRun(getById(content.algorithms, algorithmId), {
          id: services.createId(),
          contentVersion: content.manifest.version,
          startedAt: getTimestamp(),
          predecessor,
        }),
      ),
    answerAndAdvance: (optionId) =>
      updateRun((algorithm, run) => {
        const answeredRun = transitions.answerStep(algorithm, run, run.currentNodeId, optionId);
        return transitions.goToNextStep(algorithm, answeredRun, getTimestamp());
      }),
    applyCalculation: (nodeId, calculation) =>
      updateRun((algorithm, run) =>
        transitions.linkCalculation(algorithm, run, {
          id: services.createId(),
          nodeId,
          createdAt: getTimestamp(),
          calculation,
        }),
      ),
    goToStep: (nodeId) => updateRun((_algorithm, run) => transitions.goToStep(run, nodeId)),
    goToNextStep: () =>
      updateRun((algorithm, run) => transitions.goToNextStep(algorithm, run, getTimestamp())),
    goToPreviousStep: () => updateRun(transitions.goToPreviousStep),
    reopenRun() {
      const run = run$.peek();
      if (run?.status === 'completed') setRun(transitions.goToStep(run, run.currentNodeId));
    },
    discardRun: () => setRun(undefined),
  };
}
