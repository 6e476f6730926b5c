import * as v from 'valibot';
import { algorithmCollectionSchemas } from './schemas/algorithmCollections';
import { calculatorCollectionSchemas } from './schemas/calculatorCollections';
import { illustrationCollectionSchemas } from './schemas/illustrationCollections';
import { manifestSchema } from './schemas/manifestSchema';
import { practiceCollectionSchemas } from './schemas/practiceCollections';
import { referenceCollectionSchemas } from './schemas/referenceCollections';
import { viewCollectionSchemas } from './schemas/viewCollections';

export const contentSchema = v.strictObject({
  manifest: manifestSchema,
  ...algorithmCollectionSchemas,
  ...calculatorCollectionSchemas,
  ...referenceCollectionSchemas,
  ...illustrationCollectionSchemas,
  ...viewCollectionSchemas,
  ...practiceCollectionSchemas,
});

export type Content = v.InferOutput<typeof contentSchema>;
