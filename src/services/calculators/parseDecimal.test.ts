import fc from 'fast-check';
import { parseDecimal } from './parseDecimal';

test.each([
  ['20.5', 20.5],
  ['20,5', 20.5],
  [' 18 ', 18],
  ['20, 5', 20.5],
  ['20.50000', 20.5],
  ['18.', 18],
  ['18,', 18],
  [',5', 0.5],
  ['007', 7],
  ['٢٠٫٥', 20.5],
  ['۱۹', 19],
])('%j is %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each(['1.2.3', '2e1', '18x', '-5', '+5', '1 8', '1,2.3', '.', '0x10', 'Infinity', '2²'])(
  '%j is malformed',
  (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'malformed' });
  },
);

test('spaces alone are empty', () => {
  expect(parseDecimal('  ')).toEqual({ error: 'empty' });
});

test('a fourth significant decimal is refused, not rounded', () => {
  expect(parseDecimal('20.0001')).toEqual({ error: 'tooPrecise' });
});

test('a number beyond the floating-point range is refused', () => {
  expect(parseDecimal('9'.repeat(400))).toEqual({ error: 'tooLarge' });
});

test('any string gives a finite unsigned number or a named error', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,-e ') }),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const parsed = parseDecimal(text);
      return 'value' in parsed
        ? Number.isFinite(parsed.value) && parsed.value >= 0
        : ['empty', 'malformed', 'tooPrecise', 'tooLarge'].includes(parsed.error);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a comma and surrounding spaces give the same number as clean input', () => {
  fc.assert(
    fc.property(fc.nat(300_000), (thousandths) => {
      const value = thousandths / 1000;
      expect(parseDecimal(` ${String(value).replace('.', ',')} `)).toEqual({ value });
    }),
    { seed: 2, numRuns: 1000 },
  );
});
