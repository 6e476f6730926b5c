import fc from 'fast-check';
import { evaluateTexts, requireResult } from '../../../test/support/calculatorForms';
import { content } from '../../../test/support/shippedContent';
import { meetsConditions } from './classifyResult';
import { FORMULAS } from './formulas';
import { roundDecimal } from './roundDecimal';

const PARAMETERS = { seed: 3, numRuns: 2000 };

/** π × 10^20, truncated. */
const SCALED_PI = 314159265358979323846n;

/** Divides integers, rounding half away from zero. */
function divideExactly(numerator: bigint | number, denominator: bigint | number) {
  const [dividend, divisor] = [BigInt(numerator), BigInt(denominator)];
  const sign = dividend < 0n ? -1n : 1n;
  return Number(sign * ((2n * sign * dividend + divisor) / (2n * divisor)));
}

/** Integers that represent the values from `min` to `max` in steps of 0.1. */
function generateTenths(min: number, max: number) {
  return fc.integer({ min: min * 10, max: max * 10 });
}

/** Returns the result for inputs in tenths, after checking that exactly one band applies. */
function calculateFromTenths(calculatorId: string, tenths: (number | null)[], modeId?: string) {
  const texts = tenths.map((value) => (value === null ? '' : String(value / 10)));
  const result = requireResult(calculatorId, texts, { modeId, isUnitConfirmed: true });
  const bands = result.method.bands.filter((band) =>
    meetsConditions(band.conditions, result.values),
  );
  expect(bands).toEqual([result.band]);
  return result.calculation.result.value;
}

test('all 349,281 VTI pairs at 0.1 resolution round as integer arithmetic does', () => {
  const mismatches = [];
  for (let baseline = 10; baseline <= 600; baseline++) {
    for (let post = 10; post <= 600; post++) {
      const value = roundDecimal(FORMULAS.vti_change.calculate(baseline / 10, post / 10), 1);
      const expectedValue = divideExactly((post - baseline) * 1000, baseline) / 10;
      if (!Object.is(value, expectedValue)) mismatches.push([baseline, post]);
    }
  }
  expect(mismatches).toEqual([]);
});

test('all 76,636 IVC pairs at 0.1 resolution round as integer arithmetic does', () => {
  const mismatches = [];
  for (let max = 10; max <= 400; max++) {
    for (let min = 10; min <= max; min++) {
      const value = roundDecimal(FORMULAS.ivc_collapsibility.calculate(max / 10, min / 10), 1);
      if (value !== divideExactly((max - min) * 1000, max) / 10) mismatches.push([max, min]);
    }
  }
  expect(mismatches).toEqual([]);
});

describe('valid input gives one band and the exact value', () => {
  test('VTI change', () => {
    fc.assert(
      fc.property(generateTenths(1, 60), generateTenths(1, 60), (baseline, post) => {
        expect(calculateFromTenths('vti', [baseline, post])).toBe(
          divideExactly((post - baseline) * 1000, baseline) / 10,
        );
      }),
      PARAMETERS,
    );
  });

  test.each(['spontaneous', 'mechanical'])('IVC, %s', (modeId) => {
    fc.assert(
      fc.property(generateTenths(1, 40), generateTenths(1, 40), (first, second) => {
        const [max, min] = [Math.max(first, second), Math.min(first, second)];
        expect(calculateFromTenths('ivc', [max, min], modeId)).toBe(
          divideExactly((max - min) * 1000, modeId === 'mechanical' ? min : max) / 10,
        );
      }),
      PARAMETERS,
    );
  });

  test('cardiac output', () => {
    const inputs = fc.tuple(generateTenths(12, 35), generateTenths(1, 60), generateTenths(20, 250));
    fc.assert(
      fc.property(inputs, ([diameter, vti, heartRate]) => {
        const product = SCALED_PI * BigInt(diameter * diameter * vti * heartRate);
        expect(calculateFromTenths('cardiac_output', [diameter, vti, heartRate])).toBe(
          divideExactly(product, 4n * 10n ** 28n) / 10,
        );
      }),
      PARAMETERS,
    );
  });

  test('E/e′ with one or both e′', () => {
    const ePrime = fc.option(generateTenths(1, 30), { freq: 3 });
    fc.assert(
      fc.property(generateTenths(10, 250), ePrime, ePrime, (e, septal, lateral) => {
        const siteCount = [septal, lateral].filter((value) => value !== null).length;
        fc.pre(siteCount > 0);
        expect(calculateFromTenths('filling_pressure', [e, septal, lateral])).toBe(
          divideExactly(e * siteCount * 10, (septal ?? 0) + (lateral ?? 0)) / 10,
        );
      }),
      PARAMETERS,
    );
  });

  test('RV systolic pressure', () => {
    fc.assert(
      fc.property(generateTenths(0.5, 7), generateTenths(0, 30), (velocity, pressure) => {
        expect(calculateFromTenths('rv_pressure', [velocity, pressure])).toBe(
          divideExactly(4 * velocity * velocity + 10 * pressure, 100),
        );
      }),
      PARAMETERS,
    );
  });

  test('pleural volume', () => {
    fc.assert(
      fc.property(generateTenths(10, 100), (separation) => {
        expect(calculateFromTenths('pleural_volume', [separation])).toBe(2 * separation);
      }),
      PARAMETERS,
    );
  });
});

test('no text in any calculator throws or gives a result that is not finite', () => {
  const calculatorIds = content.calculators
    .filter(({ kind }) => kind === 'measurement')
    .map(({ id }) => id);
  const text = fc.oneof(
    fc.string(),
    fc.nat(400).map((tenths) => String(tenths / 10)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...calculatorIds),
      fc.array(text, { maxLength: 5 }),
      fc.constantFrom('mm', 'cm'),
      (calculatorId, texts, diameterUnit) => {
        const evaluation = evaluateTexts(calculatorId, texts, { diameterUnit });
        return (
          evaluation.status !== 'valid' ||
          Object.values(evaluation.result.values).every(Number.isFinite)
        );
      },
    ),
    PARAMETERS,
  );
});
