import * as v from 'valibot';
import { idSchema } from './commonSchemas';

export const viewCollectionSchemas = {
  ultrasoundViews: v.array(v.object({ id: idSchema })),
};
