import type { MeasurementCalculator } from '../content/schemas/calculatorSchema';
import { meetsConditions } from './classifyResult';
import { getOtherDiameterUnit, toDisplayValue, toStoredValue } from './fieldUnits';
import { getEntryText, type MeasurementForm } from './measurementForm';
import { parseDecimal } from './parseDecimal';
import type { DiameterUnit } from './quantity';

export interface UnitQuestion {
  suspectedUnit: DiameterUnit;
  /** The diameters as typed, such as "2.5 and 2.3 mm". */
  keptText: string;
  keptForm: MeasurementForm;
  /** The diameters read in `suspectedUnit`, such as "25 and 23 mm". */
  convertedText: string;
  convertedForm: MeasurementForm;
}

/** Returns a question when all diameters are filled and were probably typed in the other unit. */
export function findUnitQuestion(
  calculator: MeasurementCalculator,
  form: MeasurementForm,
  diameterUnit: DiameterUnit,
): UnitQuestion | undefined {
  const { unitCheck } = calculator;
  if (unitCheck?.displayUnit !== diameterUnit || form.isUnitConfirmed) return undefined;

  const suspectedUnit = getOtherDiameterUnit(diameterUnit);
  const typedValues: number[] = [];
  const convertedValues: number[] = [];
  const storedValues: Record<string, number> = {};
  const convertedTexts = { ...form.textsByFieldId };

  for (const field of calculator.fields.filter(({ isDiameter }) => isDiameter)) {
    const parsed = parseDecimal(getEntryText(form, field.id, 0));
    if ('error' in parsed) return undefined;
    const suspectedMm = toStoredValue(field, parsed.value, suspectedUnit);
    if (suspectedMm > field.max) return undefined;
    const convertedValue = toDisplayValue(field, suspectedMm, diameterUnit);
    typedValues.push(parsed.value);
    convertedValues.push(convertedValue);
    storedValues[field.id] = toStoredValue(field, parsed.value, diameterUnit);
    convertedTexts[field.id] = [String(convertedValue)];
  }
  const isAllZero = typedValues.every((value) => value === 0);
  if (isAllZero || !meetsConditions(unitCheck.conditions, storedValues)) return undefined;

  return {
    suspectedUnit,
    keptText: `${typedValues.join(' and ')} ${diameterUnit}`,
    keptForm: { ...form, isUnitConfirmed: true },
    convertedText: `${convertedValues.join(' and ')} ${diameterUnit}`,
    convertedForm: { ...form, textsByFieldId: convertedTexts, isUnitConfirmed: true },
  };
}
