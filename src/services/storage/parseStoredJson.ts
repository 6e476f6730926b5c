import * as v from 'valibot';

/** Parses `json` against `schema`. Returns `undefined` when it is absent, malformed or invalid. */
export function parseStoredJson<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | undefined,
): v.InferOutput<Schema> | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return parsed.success ? parsed.output : undefined;
}
