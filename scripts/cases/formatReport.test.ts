import { formatReport } from './formatReport';

const RANKING = { rankedProfileIds: ['a', 'b', 'c', 'd'], likelyProfileIds: ['a'] };

test('the report weights counts by patientCount and lists each miss', () => {
  const report = formatReport([
    { id: 'first', expectedProfileIds: ['a'], patientCount: 5, ...RANKING },
    { id: 'third', expectedProfileIds: ['c', 'a'], patientCount: 3, ...RANKING },
    { id: 'fourth', expectedProfileIds: ['d'], patientCount: 1, ...RANKING },
    {
      id: 'none',
      expectedProfileIds: ['a'],
      patientCount: 1,
      rankedProfileIds: [],
      likelyProfileIds: [],
    },
  ]);
  expect(report.split('\n')).toEqual([
    'Ranked first: 5 of 10',
    'In the first three: 8 of 10',
    'Likely profiles per patient: 0.90',
    'Cases not ranked first: 3',
    '  third (3 patients): c at rank 3; ranking: a, b, c, d',
    '  fourth: d at rank 4; ranking: a, b, c, d',
    '  none: a not ranked; ranking: empty',
  ]);
});
