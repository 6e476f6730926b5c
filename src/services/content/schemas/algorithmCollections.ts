import * as v from 'valibot';
import { algorithmSchema } from './algorithmSchema';
import { profileSchema } from './profileSchema';
import { sourceSchema } from './sourceSchema';

export const algorithmCollectionSchemas = {
  sources: v.array(sourceSchema),
  algorithms: v.array(algorithmSchema),
  profiles: v.array(profileSchema),
  findings: v.array(v.object({ tag: v.string() })),
  conflicts: v.array(v.object({ id: v.string() })),
};
