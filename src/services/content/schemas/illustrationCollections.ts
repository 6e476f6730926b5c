import * as v from 'valibot';
import { idSchema } from './commonSchemas';

export const illustrationCollectionSchemas = {
  illustrations: v.array(v.object({ id: idSchema })),
};
