import { editContent } from '../../../../test/support/shippedContent';
import { loadContent } from '../loadContent';

test('a duplicate view id is invalid', () => {
  const content = editContent(({ ultrasoundViews }) => ultrasoundViews.push(ultrasoundViews[0]));
  expect(loadContent(content).errors).toEqual([
    'Duplicate id "parasternal_long" in ultrasoundViews',
  ]);
});

test('a site that has no drawing is invalid', () => {
  const content = editContent(({ ultrasoundViews }) => {
    ultrasoundViews[0].site = 'neck';
  });
  expect(loadContent(content).errors).toEqual([expect.stringContaining('ultrasoundViews.0.site')]);
});
