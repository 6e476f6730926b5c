import { readFileSync } from 'node:fs';
import { content } from '../../test/support/shippedContent';
import { buildReview, REVIEW_PATH } from './buildReview';

test('docs/clinical-review.md is current (run `npm run generate:review` if not)', () => {
  expect(readFileSync(REVIEW_PATH, 'utf8').replaceAll('\r\n', '\n')).toBe(buildReview(content));
});

test('the review holds every line of advice that the app can show', () => {
  const review = buildReview(content);
  const texts = [
    ...content.profiles.flatMap((profile) => profile.management.map((item) => item.text)),
    ...content.findings
      .flatMap((finding) => finding.alerts ?? [])
      .flatMap((alert) => alert.actions.map((action) => action.text)),
    ...content.conflicts.map((conflict) => conflict.reason),
  ];
  expect(texts.filter((text) => !review.includes(text))).toEqual([]);
});

test('every source that the review lists is cited somewhere in the content', () => {
  const citingJson = JSON.stringify({ ...content, sources: [] });
  const sourceIds = content.sources.map((source) => source.id);
  expect(sourceIds.filter((id) => !citingJson.includes(`"${id}"`))).toEqual([]);
});
