import * as v from 'valibot';
import { idSchema } from './commonSchemas';

export const practiceCollectionSchemas = {
  practiceCases: v.array(v.object({ id: idSchema })),
};
