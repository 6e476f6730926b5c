import * as v from 'valibot';
import { conflictSchema } from './adviceSchema';
import { algorithmSchema } from './algorithmSchema';
import { findingSchema } from './findingSchema';
import { profileSchema } from './profileSchema';
import { sourceSchema } from './sourceSchema';

export const algorithmCollectionSchemas = {
  sources: v.array(sourceSchema),
  algorithms: v.array(algorithmSchema),
  profiles: v.array(profileSchema),
  findings: v.array(findingSchema),
  conflicts: v.array(conflictSchema),
};
