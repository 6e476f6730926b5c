import * as v from 'valibot';
import { idSchema } from './commonSchemas';

export const referenceCollectionSchemas = {
  glossary: v.array(v.object({ id: idSchema })),
  normalValues: v.array(v.object({ id: idSchema })),
  profileComparisons: v.array(v.object({ id: idSchema })),
  spellingVariants: v.array(v.object({ id: idSchema })),
};
