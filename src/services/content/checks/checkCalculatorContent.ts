import { listBandLimits } from '../../calculators/classifyResult';
import { SCORE_VALUE_ID } from '../../calculators/evaluateScore';
import { FORMULAS } from '../../calculators/formulas';
import { listMethods } from '../../calculators/measurementForm';
import type { Content } from '../contentSchema';
import type {
  Calculator,
  MeasurementCalculator,
  Method,
  ScoreCalculator,
} from '../schemas/calculatorSchema';
import { checkBands } from './checkBands';
import { checkReferences, checkUniqueIds } from './checkIds';

function listSourceIds(calculator: Calculator): string[] {
  const citingEntries =
    calculator.kind === 'score'
      ? [...calculator.bands, ...calculator.overrideVerdicts, calculator.contraindications]
      : [
          ...(calculator.modeSwitch?.modes ?? []),
          ...calculator.methods.flatMap((method) => [
            ...method.bands,
            ...(method.secondaryScale?.bands ?? []),
            ...method.notes,
          ]),
        ];
  return [calculator, ...citingEntries].flatMap((entry) => entry.sourceIds);
}

function checkGauge({ gauge, bands }: Method, location: string): string[] {
  if (!gauge) return [];
  const limits = listBandLimits(bands, gauge.valueId);
  if (limits.length > 0 && limits.every((limit) => limit > gauge.min && limit < gauge.max)) {
    return [];
  }
  return [`Gauge ${gauge.min} to ${gauge.max} must span the thresholds [${limits}] in ${location}`];
}

function checkMethod(calculator: MeasurementCalculator, method: Method): string[] {
  const location = `method "${method.result.id}" of calculator "${calculator.id}"`;
  const formula = FORMULAS[method.result.id];
  const outputs = [method.result, ...method.secondaryOutputs];
  const formulaFieldIds = outputs.flatMap(({ id }) => FORMULAS[id].fieldIds);
  const bandValueIds = [method.result.id, ...formula.fieldIds];
  const noteValueIds = method.notes
    .flatMap((note) => note.conditions)
    .map(({ valueId }) => valueId);
  return [
    ...(formula.expression ? [] : [`The formula has no expression in ${location}`]),
    ...checkReferences([method.modeId], calculator.modeSwitch?.modes ?? [], 'modeId', location),
    ...checkReferences(formulaFieldIds, calculator.fields, 'formula fieldId', location),
    ...checkReferences(noteValueIds, [...calculator.fields, ...outputs], 'valueId', location),
    ...checkBands(method.bands, bandValueIds, location),
    ...(method.secondaryScale
      ? checkBands(method.secondaryScale.bands, bandValueIds, `the secondary scale of ${location}`)
      : []),
    ...checkGauge(method, location),
  ];
}

function checkMeasurement(calculator: MeasurementCalculator, location: string): string[] {
  const { fields, unitCheck } = calculator;
  const modes = calculator.modeSwitch?.modes ?? [];
  const referencedFieldIds = [
    ...fields.map((field) => field.maxFieldId),
    ...modes.flatMap(({ guide }) => [guide?.baselineFieldId, guide?.postFieldId]),
    ...(unitCheck?.conditions.map((condition) => condition.valueId) ?? []),
  ];
  return [
    ...checkUniqueIds(fields, `the fields of ${location}`),
    ...checkUniqueIds(modes, `the modes of ${location}`),
    ...checkReferences(referencedFieldIds, fields, 'fieldId', location),
    ...fields
      .filter(({ min, max }) => min >= max)
      .map(({ id }) => `Field "${id}" needs min < max in ${location}`),
    ...modes
      .filter(({ id }) => listMethods(calculator, id).length === 0)
      .map(({ id }) => `Mode "${id}" has no method in ${location}`),
    ...calculator.methods.flatMap((method) => checkMethod(calculator, method)),
  ];
}

function checkScore(content: Content, calculator: ScoreCalculator, location: string): string[] {
  const criteria = content.tamponadeCriteria;
  const overrides = calculator.overrideVerdicts.flatMap((verdict) => verdict.overrides);
  const groupIds = criteria.map((criterion) => criterion.group);
  return [
    ...checkUniqueIds([...criteria, ...overrides], `the criteria and overrides of ${location}`),
    ...checkReferences(groupIds, calculator.groups, 'group', 'tamponadeCriteria'),
    ...checkBands(calculator.bands, [SCORE_VALUE_ID], location),
  ];
}

function checkCalculator(content: Content, calculator: Calculator): string[] {
  const location = `calculator "${calculator.id}"`;
  const { illustrationId } = calculator;
  return [
    ...checkReferences([illustrationId], content.illustrations, 'illustrationId', location),
    ...checkReferences(listSourceIds(calculator), content.sources, 'sourceId', location),
    ...(calculator.kind === 'score'
      ? checkScore(content, calculator, location)
      : checkMeasurement(calculator, location)),
  ];
}

export function checkCalculatorContent(content: Content): string[] {
  return [
    ...checkUniqueIds(content.calculators, 'calculators'),
    ...content.calculators.flatMap((calculator) => checkCalculator(content, calculator)),
  ];
}
