import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { readScores, writeScores } from './scores';

const SCORE = { correctCount: 9, questionCount: 11 };

test('reads the version 1 format', () => {
  const storage = createMemoryStorage({
    practiceScores:
      '{"schemaVersion":1,"scoresByCaseId":{"clinic":{"correctCount":9,"questionCount":11}}}',
  });
  expect(readScores(storage, ['clinic'])).toEqual({ clinic: SCORE });
});

test('omits the score of a case that the content no longer has', () => {
  const storage = createMemoryStorage();
  writeScores(storage, { clinic: SCORE, removed: SCORE });
  expect(readScores(storage, ['clinic'])).toEqual({ clinic: SCORE });
});

test.each([
  ['truncated JSON', '{"schemaVersion":1,"scores'],
  [
    'an unknown schemaVersion',
    '{"schemaVersion":2,"scoresByCaseId":{"clinic":{"correctCount":1,"questionCount":2}}}',
  ],
  [
    'more correct answers than questions',
    '{"schemaVersion":1,"scoresByCaseId":{"clinic":{"correctCount":3,"questionCount":2}}}',
  ],
])('returns no scores for %s', (_name, json) => {
  expect(readScores(createMemoryStorage({ practiceScores: json }), ['clinic'])).toEqual({});
});
