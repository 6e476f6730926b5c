import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const idListSchema = v.array(idSchema);
export const textSchema = v.pipe(v.string(), v.nonEmpty());
export const textListSchema = v.array(textSchema);
