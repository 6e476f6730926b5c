import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { content } from '../../../test/support/shippedContent';
import { getById } from '../content/getById';
import { getRunKey } from '../history/recordKeys';
import { readDraft, writeDraft } from './draft';
import { answerStep, createRun } from './runTransitions';

const shock = getById(content.algorithms, 'shock');
const identity = {
  id: 'run',
  contentVersion: content.manifest.version,
  startedAt: '2027-01-10T03:12:00.000Z',
};
const run = answerStep(shock, createRun(shock, identity), 'ivc', 'plethoric');

function storeDraft(overrides = {}) {
  const storage = createMemoryStorage();
  writeDraft(storage, { ...run, ...overrides });
  return storage;
}

test('a run in progress is resumable as it was written', () => {
  expect(readDraft(storeDraft(), content)).toEqual({ status: 'resumable', run });
});

test('completing the run deletes the draft', () => {
  const storage = storeDraft();
  writeDraft(storage, { ...run, status: 'completed' });
  expect(storage.getKeys()).toEqual([]);
});

test('a draft whose run was saved is not resumed', () => {
  const storage = storeDraft();
  storage.set(getRunKey('shock', run.id), '{}');
  expect(readDraft(storage, content)).toEqual({ status: 'none' });
});

test('a draft from another content version is outdated', () => {
  expect(readDraft(storeDraft({ contentVersion: '0.9.0' }), content)).toEqual({
    status: 'outdated',
    contentVersion: '0.9.0',
  });
});

test.each([
  ['option', { path: [{ nodeId: 'ivc', optionId: 'unknown' }] }],
  ['current step', { currentNodeId: 'unknown' }],
])('a draft with an unknown %s is unreadable', (_name, overrides) => {
  expect(readDraft(storeDraft(overrides), content)).toEqual({ status: 'unreadable' });
});

test('malformed JSON is unreadable', () => {
  expect(readDraft(createMemoryStorage({ draft: '{"run":' }), content)).toEqual({
    status: 'unreadable',
  });
});
