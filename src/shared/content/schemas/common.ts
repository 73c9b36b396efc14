import * as v from 'valibot';

/**
 * Content is checked against these schemas by the tests. The app imports only their types, so
 * start-up does not pay for the check.
 */
export const Version = v.literal(1);
export const Words = v.pipe(v.string(), v.nonEmpty());
export const Url = v.pipe(v.string(), v.url(), v.regex(/^https?:/));
export const Phone = v.pipe(v.string(), v.regex(/^(811|(1-)?\d{3}-\d{3}-\d{4})$/));

export const LocalizedSchema = v.strictObject({ en: Words, fr: Words });
export type Localized = v.InferOutput<typeof LocalizedSchema>;

/** A source's own material, which exists in one language or both and is never translated by us. */
export const asPublished = <T extends v.GenericSchema>(schema: T) =>
  v.pipe(
    v.strictObject({ en: v.optional(schema), fr: v.optional(schema) }),
    v.check((value) => Object.keys(value).length > 0, 'no language given'),
  );
