import * as v from 'valibot';
import { calculatorSchema, tamponadeCriterionSchema } from './calculatorSchema';

export const calculatorCollectionSchemas = {
  calculators: v.array(calculatorSchema),
  tamponadeCriteria: v.array(tamponadeCriterionSchema),
};
