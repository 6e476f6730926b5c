import * as v from 'valibot';
import { algorithmIdSchema } from '../../src/services/content/schemas/algorithmSchema';
import { idSchema } from '../../src/services/content/schemas/commonSchemas';

/** A missing key means that the report does not state the finding. */
export const caseFindingsSchema = v.partial(
  v.strictObject({
    ventilation: v.picklist(['spontaneous', 'mechanical']),
    ivc: v.picklist(['small_collapsing', 'intermediate', 'plethoric']),
    lvFunction: v.picklist(['hyperdynamic', 'normal', 'reduced']),
    lvCavity: v.picklist(['small', 'normal', 'dilated']),
    lvotVti: v.picklist(['low', 'normal_or_high']),
    pericardialEffusion: v.picklist(['none', 'small', 'moderate_or_large', 'loculated']),
    lungSliding: v.picklist(['present', 'absent']),
    bLines: v.picklist(['none', 'focal', 'diffuse_bilateral', 'patchy_bilateral']),
    pleuralLine: v.picklist(['smooth', 'irregular']),
    pleuralEffusion: v.picklist(['none', 'small', 'moderate_or_large']),
    consolidation: v.picklist(['none', 'subpleural_small', 'lobar']),
    airBronchogram: v.picklist(['dynamic', 'static', 'absent', 'present_unspecified']),
    fluidResponsive: v.boolean(),
    severeValveOrMechanicalLesion: v.boolean(),
    fillingPressureRaised: v.boolean(),
    chamberCollapse: v.boolean(),
    rvDilated: v.boolean(),
    rvDysfunction: v.boolean(),
    septalFlattening: v.boolean(),
    lvotObstructionSigns: v.boolean(),
    lungPoint: v.boolean(),
    lungPulse: v.boolean(),
    effusionComplex: v.boolean(),
    shredSign: v.boolean(),
    freeFluidOrAneurysm: v.boolean(),
    dvt: v.boolean(),
  }),
);

const caseSchema = v.object({
  id: idSchema,
  algorithm: algorithmIdSchema,
  findings: caseFindingsSchema,
  /** The first id is the primary diagnosis. */
  expectedProfileIds: v.tupleWithRest([idSchema], idSchema),
  patientCount: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 1),
});

export type CaseFindings = v.InferOutput<typeof caseFindingsSchema>;
export type ClinicalCase = v.InferOutput<typeof caseSchema>;

/** Validates the parsed JSON of a case file. The error names the first invalid case and field. */
export function parseCases(json: unknown, knownProfileIds: readonly string[]): ClinicalCase[] {
  if (!Array.isArray(json) || json.length === 0) {
    throw new Error('The file must hold a non-empty array of cases');
  }
  const seenIds = new Set<string>();
  return json.map((entry: unknown, index) => {
    const caseName = v.is(v.object({ id: idSchema }), entry)
      ? `"${entry.id}"`
      : `at index ${index}`;
    const createError = (fieldPath: string, message: string): Error =>
      new Error(`Case ${caseName}, field ${fieldPath}: ${message}`);

    const parsed = v.safeParse(caseSchema, entry);
    if (!parsed.success) {
      const [issue] = parsed.issues;
      throw createError(v.getDotPath(issue) ?? '(root)', issue.message);
    }
    const { id, expectedProfileIds } = parsed.output;
    const unknownId = expectedProfileIds.find((profileId) => !knownProfileIds.includes(profileId));
    if (unknownId) throw createError('expectedProfileIds', `Unknown profile id "${unknownId}"`);
    if (seenIds.has(id)) throw createError('id', 'Duplicate id');
    seenIds.add(id);
    return parsed.output;
  });
}
