import * as v from 'valibot';
import { parseStoredJson } from '../storage/parseStoredJson';
import type { Storage } from '../storage/storage';

const SCORES_KEY = 'practiceScores';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const scoreSchema = v.pipe(
  v.object({ correctCount: countSchema, questionCount: countSchema }),
  v.check(({ correctCount, questionCount }) => correctCount <= questionCount),
);

const storedScoresSchema = v.object({
  schemaVersion: v.literal(1),
  scoresByCaseId: v.record(v.string(), scoreSchema),
});

export type Score = v.InferOutput<typeof scoreSchema>;

/** The last score of each finished case. */
export type Scores = Readonly<Record<string, Score>>;

/** Returns the stored scores of `caseIds`, or none when the stored value is unreadable. */
export function readScores(storage: Storage, caseIds: readonly string[]): Scores {
  const stored = parseStoredJson(storedScoresSchema, storage.get(SCORES_KEY));
  const entries = Object.entries(stored?.scoresByCaseId ?? {});
  return Object.fromEntries(entries.filter(([caseId]) => caseIds.includes(caseId)));
}

export function writeScores(storage: Storage, scoresByCaseId: Scores): void {
  storage.set(SCORES_KEY, JSON.stringify({ schemaVersion: 1, scoresByCaseId }));
}

export function deleteScores(storage: Storage): void {
  storage.delete(SCORES_KEY);
}
