import { content, editContent } from '../../../../test/support/shippedContent';
import { getById } from '../getById';
import { loadContent } from '../loadContent';

test('a duplicate illustration id fails validation', () => {
  const edited = editContent(({ illustrations }) => illustrations.push(illustrations[0]));
  expect(loadContent(edited).errors).toEqual([
    `Duplicate id "${content.illustrations[0].id}" in illustrations`,
  ]);
});

test('an IVC that widens on inspiration fails validation', () => {
  const edited = editContent(({ illustrations }) => {
    getById(illustrations, 'ivc_collapsing').scene.minDiameterMm = 15;
  });
  expect(loadContent(edited).errors).toEqual([
    'minDiameterMm 15 exceeds maxDiameterMm 14 in illustration "ivc_collapsing"',
  ]);
});

test('an unknown scene type fails validation', () => {
  const edited = editContent(({ illustrations }) => {
    illustrations[0].scene.type = 'transesophageal';
  });
  expect(loadContent(edited).errors).toEqual([
    expect.stringContaining('illustrations.0.scene.type'),
  ]);
});

test('an unknown illustrationId on a profile fails validation', () => {
  const edited = editContent(({ profiles }) => {
    profiles[0].illustrationId = 'missing';
  });
  expect(loadContent(edited).errors).toEqual([
    expect.stringContaining('Unknown illustrationId "missing"'),
  ]);
});
