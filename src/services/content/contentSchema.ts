import * as v from 'valibot';
import { conflictSchema } from './schemas/adviceSchema';
import { algorithmSchema } from './schemas/algorithmSchema';
import { calculatorSchema, tamponadeCriterionSchema } from './schemas/calculatorSchema';
import { findingSchema } from './schemas/findingSchema';
import { illustrationSchema } from './schemas/illustrationSchema';
import { manifestSchema } from './schemas/manifestSchema';
import { practiceCasesSchema } from './schemas/practiceCaseSchema';
import { profileSchema } from './schemas/profileSchema';
import {
  glossaryTermSchema,
  normalValueTableSchema,
  profileComparisonSchema,
  spellingVariantSchema,
} from './schemas/referenceSchemas';
import { sourceSchema } from './schemas/sourceSchema';
import { ultrasoundViewSchema } from './schemas/ultrasoundViewSchema';

/** Each key is one JSON file in assets/content. */
export const contentSchema = v.strictObject({
  manifest: manifestSchema,
  sources: v.array(sourceSchema),
  algorithms: v.array(algorithmSchema),
  profiles: v.array(profileSchema),
  findings: v.array(findingSchema),
  conflicts: v.array(conflictSchema),
  calculators: v.array(calculatorSchema),
  tamponadeCriteria: v.array(tamponadeCriterionSchema),
  glossary: v.array(glossaryTermSchema),
  normalValues: v.array(normalValueTableSchema),
  profileComparisons: v.array(profileComparisonSchema),
  spellingVariants: v.array(spellingVariantSchema),
  illustrations: v.array(illustrationSchema),
  ultrasoundViews: v.array(ultrasoundViewSchema),
  practiceCases: practiceCasesSchema,
});

export type Content = v.InferOutput<typeof contentSchema>;
