import * as v from 'valibot';
import { calculationSchema } from '../../calculators/calculation';
import { FORMULA_IDS } from '../../calculators/formulas';
import { diameterUnitSchema } from '../../calculators/quantity';
import { idListSchema, idSchema, textListSchema, textSchema } from './commonSchemas';

const sourceIdsSchema = v.pipe(idListSchema, v.minLength(1));

/** Compares a field or a rounded output with `threshold`. Diameters are in mm. */
const conditionSchema = v.strictObject({
  valueId: idSchema,
  operator: v.picklist(['<', '<=', '>', '>=']),
  threshold: v.number(),
});

const verdictEntries = {
  id: idSchema,
  interpretation: textSchema,
  detail: v.optional(textSchema),
  tone: calculationSchema.entries.tone,
  sourceIds: sourceIdsSchema,
};

/** Applies when all of its conditions hold. Bands with one `id` fill the same answer of a step. */
const bandSchema = v.strictObject({ ...verdictEntries, conditions: v.array(conditionSchema) });

const fieldSchema = v.strictObject({
  id: idSchema,
  label: textSchema,
  /** Represents the field in the formula until it has a value. */
  symbol: textSchema,
  unit: textSchema,
  isDiameter: v.optional(v.literal(true)),
  isOptional: v.optional(v.literal(true)),
  min: v.number(),
  max: v.number(),
  /** A field whose value this field must not exceed. */
  maxFieldId: v.optional(idSchema),
  /** Appended to the range error for a value of 0. `{min}` is replaced with the lower limit. */
  zeroHint: v.optional(textSchema),
  /** Units that are typed by mistake. `factor` converts from that unit to `unit`. */
  mistakenUnits: v.optional(v.array(v.strictObject({ unit: textSchema, factor: v.number() }))),
});

const outputSchema = v.strictObject({
  id: v.picklist(FORMULA_IDS),
  label: textSchema,
  unit: v.string(),
  fractionDigits: v.picklist([0, 1, 2]),
  isSigned: v.optional(v.literal(true)),
});

/** One way to compute and interpret a result. The first method that has its inputs applies. */
const methodSchema = v.strictObject({
  /** Restricts the method to one mode. */
  modeId: v.optional(idSchema),
  result: outputSchema,
  secondaryOutputs: v.array(outputSchema),
  gauge: v.optional(v.strictObject({ valueId: idSchema, min: v.number(), max: v.number() })),
  bands: v.array(bandSchema),
  /** A second classification of the same values, shown in its own row. */
  secondaryScale: v.optional(
    v.strictObject({ id: idSchema, label: textSchema, bands: v.array(bandSchema) }),
  ),
  notes: v.array(
    v.strictObject({
      text: textSchema,
      conditions: v.array(conditionSchema),
      sourceIds: sourceIdsSchema,
    }),
  ),
});

const legRaiseGuideSchema = v.strictObject({
  baselineFieldId: idSchema,
  postFieldId: idSchema,
  timerSeconds: v.number(),
  /** Seconds after the raise at which the measuring window closes. */
  windowSeconds: v.number(),
  precaution: textSchema,
  baselineInstruction: textSchema,
  raiseInstruction: textSchema,
  measureInstruction: textSchema,
  lateWarning: textSchema,
});

const modeSchema = v.strictObject({
  id: idSchema,
  label: textSchema,
  /** Label in the mode switch. */
  shortLabel: textSchema,
  technique: textSchema,
  sourceIds: sourceIdsSchema,
  guide: v.optional(legRaiseGuideSchema),
});

const commonEntries = {
  id: idSchema,
  name: textSchema,
  shortName: textSchema,
  summary: textSchema,
  /** Heading under which the Calculators tab lists it. */
  section: textSchema,
  illustrationId: idSchema,
  instructions: textListSchema,
  pitfalls: textListSchema,
  /** Sources of the instructions and pitfalls. */
  sourceIds: sourceIdsSchema,
};

const measurementCalculatorSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('measurement'),
  /** Shown in place of the result while a required field is empty. */
  prompt: textSchema,
  /** The first mode is the default. */
  modeSwitch: v.optional(
    v.strictObject({ label: textSchema, modes: v.pipe(v.array(modeSchema), v.minLength(2)) }),
  ),
  fields: v.array(fieldSchema),
  /** Lets each field take several beats, whose mean is its value. */
  beatAveraging: v.optional(v.strictObject({ maxBeatCount: v.number(), hint: textSchema })),
  /** Asks for the unit when the diameters are typed in `displayUnit` and `conditions` hold. */
  unitCheck: v.optional(
    v.strictObject({ displayUnit: diameterUnitSchema, conditions: v.array(conditionSchema) }),
  ),
  methods: v.pipe(v.array(methodSchema), v.minLength(1)),
});

const labeledIdSchema = v.strictObject({ id: idSchema, label: textSchema });

const scoreCalculatorSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('score'),
  resultLabel: textSchema,
  groups: v.array(labeledIdSchema),
  /** Their conditions refer to the value `total`. */
  bands: v.array(bandSchema),
  /** In priority order. One checked override selects its verdict at any total. */
  overrideVerdicts: v.array(
    v.strictObject({ ...verdictEntries, rule: textSchema, overrides: v.array(labeledIdSchema) }),
  ),
  contraindications: v.strictObject({
    title: textSchema,
    items: textListSchema,
    note: textSchema,
    sourceIds: sourceIdsSchema,
  }),
});

export const calculatorSchema = v.variant('kind', [
  measurementCalculatorSchema,
  scoreCalculatorSchema,
]);

export const tamponadeCriterionSchema = v.strictObject({
  id: idSchema,
  group: idSchema,
  label: textSchema,
  description: v.optional(textSchema),
  points: v.pipe(v.number(), v.multipleOf(0.5)),
  /** Criteria with the same `exclusiveGroup` exclude each other. */
  exclusiveGroup: v.optional(idSchema),
});

export type Calculator = v.InferOutput<typeof calculatorSchema>;
export type MeasurementCalculator = v.InferOutput<typeof measurementCalculatorSchema>;
export type ScoreCalculator = v.InferOutput<typeof scoreCalculatorSchema>;
export type TamponadeCriterion = v.InferOutput<typeof tamponadeCriterionSchema>;
export type Condition = v.InferOutput<typeof conditionSchema>;
export type Band = v.InferOutput<typeof bandSchema>;
export type Verdict = Omit<Band, 'conditions'>;
export type Field = v.InferOutput<typeof fieldSchema>;
export type Output = v.InferOutput<typeof outputSchema>;
export type Method = v.InferOutput<typeof methodSchema>;
export type Mode = v.InferOutput<typeof modeSchema>;
export type LegRaiseGuide = v.InferOutput<typeof legRaiseGuideSchema>;
