import * as v from 'valibot';
import { DaySchema } from '../../stored/fields';
import {
  Flag,
  Id,
  LanguageSchema,
  Line,
  LinkSchema,
  Localized,
  Phone,
  Phrase,
  PublishedUrl,
  Url,
  WhenSchema,
} from './common';
import { PhoneLineSchema } from './routes';

/** Something that makes the usual routes refuse a person. Its id is a true or false fact. */
const ExceptionSchema = v.strictObject({
  id: Id,
  /** Where it is offered, and where it counts. */
  when: v.optional(WhenSchema),
  /** "I have no RAMQ card" */
  label: Localized,
  /** What confirming it changes. */
  effect: Localized,
});

const Replacements = v.optional(v.record(Phrase, Phrase), {});

/** Replaced, in this order, wherever they stand in the shared checks' text. */
const TermsSchema = v.optional(v.strictObject({ en: Replacements, fr: Replacements }), {});
export type Terms = v.InferOutput<typeof TermsSchema>;

/** How its people write and speak. */
const UsageSchema = v.strictObject({
  /** "4 March 2025" in English, as French always has it. */
  dayFirst: Flag,
  terms: TermsSchema,
  /** Interface strings, by key, that it words in its own way. They can have no blanks. */
  strings: v.optional(v.record(Phrase, Localized), {}),
});
export type Usage = v.InferOutput<typeof UsageSchema>;

/** `jurisdiction.json` */
export const JurisdictionSchema = v.strictObject({
  /** "Ontario" */
  name: Localized,
  /** How My checks names it: "Ontario's guidance". */
  guidanceName: Localized,
  /** ISO 3166. Where several share a country, the person is asked which part. */
  country: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  /** Its name in that list, if not `name`. */
  partName: v.optional(Localized),
  /** What else people search for: its name in the other language, short forms, its cities. */
  otherNames: v.optional(v.array(Phrase), []),
  /** Puts it on the Region screen for everyone. The `fallback` serves any country. */
  offered: v.optional(
    v.strictObject({
      as: v.picklist(['featured', 'fallback']),
      label: Localized,
      hint: Localized,
      /** The device locales that preselect it. */
      locales: v.optional(v.array(Phrase)),
    }),
  ),
  /** The jurisdiction whose rules stand in for a check that this one has none for. */
  fallsBackOn: v.optional(Id),
  /** Those of the app's languages in which its services answer the phone. */
  languages: v.pipe(v.array(LanguageSchema), v.nonEmpty()),
  usage: v.optional(UsageSchema, {}),
  /** When its routes were checked. */
  checkedOn: DaySchema,
  emergency: v.nullable(Phone),
  adviceLine: v.nullable(
    v.strictObject({ name: Localized, phone: Phone, afterDialling: v.optional(Localized) }),
  ),
  /** The first that fits replaces the advice line and the emergency number. */
  safety: v.optional(v.array(Line), []),
  /** Free help to quit smoking. With none, that of the jurisdiction that it falls back on. */
  quitLine: v.optional(
    v.strictObject({
      /** Who helps, in a sentence or two. */
      text: Localized,
      phone: v.optional(Phone),
      url: PublishedUrl,
      /** The page that prints the number, if not `url`. */
      source: v.optional(Url),
    }),
  ),
  /** Shown under the question about having a doctor. */
  doctorNote: v.optional(Localized),
  /** Who pays, in a sentence or two. */
  coverage: v.optional(Localized),
  /** Names that a newcomer would not know. */
  terms: v.optional(v.array(v.strictObject({ term: Phrase, meaning: Localized })), []),
  /** How to get an interpreter here. */
  interpreterNote: v.optional(Localized),
  exceptions: v.optional(v.array(ExceptionSchema), []),
});
export type Jurisdiction = v.InferOutput<typeof JurisdictionSchema> & { id: string };

const AreaFacts = v.record(Id, v.union([v.string(), v.boolean(), v.null()]));

const AreaSchema = v.strictObject({
  code: Id,
  name: Phrase,
  /** A few of its towns, for people who do not know their area by name. */
  towns: v.array(Phrase),
  /** Replaces the default facts. */
  facts: v.optional(AreaFacts),
  lines: v.record(Id, v.array(PhoneLineSchema)),
  links: v.optional(v.record(Id, v.array(LinkSchema))),
  callBack: v.optional(v.strictObject({ url: v.optional(Url), hours: v.array(Localized) })),
});
export type Area = v.InferOutput<typeof AreaSchema>;

/** `areas.json`, for a jurisdiction whose numbers differ from one part to another. */
export const AreasSchema = v.strictObject({
  /** "Health region" */
  label: Localized,
  /** Why to choose one. */
  why: Localized,
  /** Facts that conditions can name, as they stand when no area is chosen. */
  facts: AreaFacts,
  list: v.array(AreaSchema),
});
export type Areas = v.InferOutput<typeof AreasSchema>;

/** `nearby.json`, for a jurisdiction with `places.json`: what Nearby lists for each check. */
export const NearbySchema = v.record(
  Id,
  v.strictObject({
    kinds: v.array(Id),
    note: Localized,
    /** The `notes` of `places.json` that are about this check, and so show for no other. */
    ownNotes: v.optional(v.array(Id)),
  }),
);
export type Nearby = v.InferOutput<typeof NearbySchema>;
