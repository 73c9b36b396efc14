import * as v from 'valibot';
import type { When } from '../conditions';
import { LANGUAGES, otherLanguage, type Language } from '../../i18n/languages';

/**
 * `npm run generate` parses the content with these schemas once for each language, which it gives
 * as the parse's `lang`. The app imports only their output types.
 */
const languageOf = ({ lang }: { lang?: string }): Language => (lang === 'fr' ? 'fr' : 'en');

export const Phrase = v.pipe(v.string(), v.nonEmpty());
export const Id = v.pipe(v.string(), v.regex(/^[a-zA-Z0-9][\w-]*$/));
export const Count = v.pipe(v.number(), v.integer(), v.minValue(1));
export const Url = v.pipe(v.string(), v.url(), v.regex(/^https?:/));
/** Only what is dialled, spaced as its source prints it. */
export const Phone = v.pipe(v.string(), v.regex(/^\+?\(?\d[\d ().-]*\d$/));
export const Flag = v.optional(v.literal(true));
export const LanguageSchema = v.picklist(LANGUAGES);

/** Words that are kept in both languages, because a call may be made in either. */
export const Spoken = v.strictObject({ en: Phrase, fr: Phrase });
export type Spoken = v.InferOutput<typeof Spoken>;

/** Written in both languages, and loaded in one. */
export const Localized = v.pipe(
  Spoken,
  v.rawTransform(({ dataset, config }) => dataset.value[languageOf(config)]),
);

/**
 * A source's own material, which exists in one language or both and is never translated by us.
 * It is loaded in the reader's language if it exists, and otherwise in the other.
 */
export const asPublished = <T>(schema: v.GenericSchema<T>) =>
  v.pipe(
    v.strictObject({ en: v.optional(schema), fr: v.optional(schema) }),
    v.check((value) => Object.keys(value).length > 0, 'no language given'),
    v.rawTransform(({ dataset, config }) => {
      const preferred = languageOf(config);
      const language = preferred in dataset.value ? preferred : otherLanguage(preferred);
      return { language, value: dataset.value[language] as T };
    }),
  );

export const PublishedUrl = v.pipe(
  asPublished(Url),
  v.transform(({ value }) => value),
);

const Value = v.union([v.string(), v.number(), v.boolean(), v.null()]);

/** See `../conditions.ts`. The generator checks the names of the facts and the ids. */
export const WhenSchema: v.GenericSchema<When> = v.record(
  v.string(),
  v.union([Value, v.array(Value), v.lazy(() => WhenSchema)]),
);

/** `{ en, fr }`, with a `when` if it is not for everyone, and an `id` if a jurisdiction changes it. */
export const Line = v.pipe(
  v.strictObject({ ...Spoken.entries, id: v.optional(Id), when: v.optional(WhenSchema) }),
  v.rawTransform(({ dataset: { value }, config }) => ({
    text: value[languageOf(config)],
    ...(value.id && { id: value.id }),
    ...(value.when && { when: value.when }),
  })),
);
export type Line = v.InferOutput<typeof Line>;

export const LinkSchema = v.strictObject({ url: PublishedUrl, label: Localized });
