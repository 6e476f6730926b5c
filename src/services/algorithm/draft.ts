import * as v from 'valibot';
import type { Content } from '../content/contentSchema';
import { getById } from '../content/getById';
import { getRunKey } from '../history/recordKeys';
import { parseStoredJson } from '../storage/parseStoredJson';
import type { Storage } from '../storage/storage';
import { listSteps } from './listSteps';
import { runSchema, type Run } from './run';

const DRAFT_KEY = 'draft';

const draftSchema = v.object({ schemaVersion: v.literal(1), run: runSchema });

export type Draft =
  | { status: 'none' }
  | { status: 'resumable'; run: Run }
  | { status: 'outdated'; contentVersion: string }
  | { status: 'unreadable' };

/** Returns true when every id of `run` resolves in `content`. */
function isRunConsistent(content: Content, run: Run): boolean {
  const algorithm = getById(content.algorithms, run.algorithmId);
  const hasKnownAnswers = run.path.every(({ nodeId, optionId }) =>
    algorithm.nodes.some(
      (node) =>
        node.id === nodeId &&
        node.kind !== 'terminal' &&
        node.options.some(({ id }) => id === optionId),
    ),
  );
  return (
    hasKnownAnswers &&
    listSteps(algorithm, run.path).some(({ node }) => node.id === run.currentNodeId)
  );
}

/** Reads the draft at launch. A run that was completed or saved is not resumed. */
export function readDraft(storage: Storage, content: Content): Draft {
  const json = storage.get(DRAFT_KEY);
  if (json === undefined) return { status: 'none' };

  const run = parseStoredJson(draftSchema, json)?.run;
  if (!run) return { status: 'unreadable' };
  // The record exists when the app stopped between saving it and deleting the draft.
  const isSaved = storage.get(getRunKey(run.algorithmId, run.id)) !== undefined;
  if (isSaved || run.status === 'completed') return { status: 'none' };
  if (run.contentVersion !== content.manifest.version) {
    return { status: 'outdated', contentVersion: run.contentVersion };
  }
  return isRunConsistent(content, run) ? { status: 'resumable', run } : { status: 'unreadable' };
}

/** Stores `run` while it is in progress. Otherwise deletes the draft, so that a restart drops it. */
export function writeDraft(storage: Storage, run: Run | undefined): void {
  if (run?.status === 'inProgress') {
    storage.set(DRAFT_KEY, JSON.stringify({ schemaVersion: 1, run }));
  } else if (storage.get(DRAFT_KEY) !== undefined) {
    storage.delete(DRAFT_KEY);
  }
}
