import * as v from 'valibot';
import { idSchema } from './commonSchemas';

export const calculatorCollectionSchemas = {
  calculators: v.array(v.object({ id: idSchema })),
  tamponadeCriteria: v.array(v.object({ id: idSchema })),
};
