import * as v from 'valibot';
import { DaySchema } from '../../stored/fields';
import { asPublished, Count, Id, Localized, Phrase, PublishedUrl, Url, WhenSchema } from './common';

/** Months from each test to the next screening, the main test first. */
const Intervals = v.record(Id, Count);

const RuleSchema = v.strictObject({
  id: Id,
  checkId: Id,
  /** 18 means any adult, and is not a published age. */
  minAge: Count,
  maxAge: v.nullable(Count),
  when: v.optional(WhenSchema),
  /** The first and last days on which it holds. */
  from: v.optional(DaySchema),
  until: v.optional(DaySchema),
  /** With a record from this day on, the years since quitting no longer count. */
  staysInFrom: v.optional(DaySchema),
  /** After this many tests it gives no further date. */
  maxTests: v.optional(Count),
  recommendation: v.picklist(['recommended', 'discuss', 'not_recommended', 'not_offered']),
  schedule: v.nullable(v.union([v.literal('once'), Intervals])),
  /** Replaces the schedule for tests before a day. */
  earlier: v.optional(v.strictObject({ before: DaySchema, schedule: Intervals })),
  /** Tests outside its schedule that do not put off its own, however recent. */
  despite: v.optional(v.array(Id)),
  /** Whether the programme writes to people. Left out where that is not known. */
  invited: v.optional(v.boolean()),
  /** What it needs to know is asked on its check's screen, and adds no page to the questions. */
  asksOnItsCheck: v.optional(v.literal(true)),
  sourceId: Id,
  alsoSee: v.optional(v.array(Id)),
  /** A few of the source's own words, exact to the character. */
  quote: v.optional(asPublished(v.pipe(v.array(Phrase), v.nonEmpty()))),
  /** Ours. It follows the sentence that is composed from the figures above, and repeats none. */
  note: v.optional(Localized),
  /** Shown beside a date from this rule, when the interval assumes something or often runs longer. */
  dateNote: v.optional(Localized),
});
export type Rule = v.InferOutput<typeof RuleSchema>;

/** `rules.json`. Of a check's rules, the first that fits wins. */
export const RulesSchema = v.array(RuleSchema);

const PublisherSchema = v.strictObject({ id: Id, name: Localized, shortName: Localized });
export type Publisher = v.InferOutput<typeof PublisherSchema>;

const SourceSchema = v.strictObject({
  id: Id,
  publisherId: Id,
  title: asPublished(Phrase),
  url: PublishedUrl,
  /** Where the phrases stand, when `url` is only a landing page. */
  fullTextUrl: v.optional(Url),
  /** Where in the document, in the source's language. */
  locator: v.optional(Phrase),
  caveat: v.optional(Localized),
  checkedOn: DaySchema,
  checkedAgainst: v.picklist(['copy', 'reproduction']),
});
/** `npm run sources:check` can raise how it was checked to the live page. */
export type Source = Omit<v.InferOutput<typeof SourceSchema>, 'checkedAgainst'> & {
  checkedAgainst: 'copy' | 'reproduction' | 'live';
};

/** `sources.json`: the documents that the rules cite. */
export const SourcesSchema = v.strictObject({
  publishers: v.array(PublisherSchema),
  sources: v.array(SourceSchema),
});
