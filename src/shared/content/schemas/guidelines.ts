import * as v from 'valibot';
import { DaySchema } from '../../stored/schemas';
import { CHECK_IDS, REGIONS, TESTS } from '../../vocabulary';
import { asPublished, LocalizedSchema, Url, Version, Words } from './common';
import { PlaceKind } from './places';

const Count = v.pipe(v.number(), v.integer(), v.minValue(1));
const Lines = v.pipe(v.array(LocalizedSchema), v.nonEmpty());

export const CheckSchema = v.strictObject({
  version: Version,
  id: v.picklist(CHECK_IDS),
  name: LocalizedSchema,
  testName: LocalizedSchema,
  organ: v.picklist(CHECK_IDS),
  /** The main test first. */
  tests: v.tupleWithRest([v.picklist(TESTS)], v.picklist(TESTS)),
  purpose: LocalizedSchema,
  notFor: LocalizedSchema,
  /** What a due date assumes, beyond a normal result. */
  assumes: v.optional(LocalizedSchema),
  /** The question that leads people whom the programme excludes to their own routes. */
  exclusion: LocalizedSchema,
  feelsLike: LocalizedSchema,
  howToSteps: v.array(
    v.strictObject({ region: v.optional(v.picklist(REGIONS)), text: LocalizedSchema }),
  ),
  downsides: Lines,
  symptoms: Lines,
  /** The kinds of place that Nearby lists in Quebec, and what they can do for this check. */
  placeKinds: v.array(PlaceKind),
  nearbyNote: LocalizedSchema,
  /** The pages behind `feelsLike`, `howToSteps`, `downsides` and `symptoms`. */
  references: v.pipe(v.array(Url), v.nonEmpty()),
  aiDrafted: v.boolean(),
  reviewedBy: v.nullable(Words),
});
export type ScreeningCheck = v.InferOutput<typeof CheckSchema>;

const RuleSchema = v.strictObject({
  id: Words,
  region: v.picklist(REGIONS),
  checkId: v.picklist(CHECK_IDS),
  minAge: Count,
  maxAge: v.nullable(Count),
  requiresOrgan: v.nullable(v.picklist(['breast', 'cervix', 'prostate'])),
  requiresSmoking: v.nullable(v.boolean()),
  requiresFamilyHistory: v.boolean(),
  recommendation: v.picklist(['recommended', 'discuss', 'not_recommended']),
  intervalMonths: v.nullable(v.record(v.picklist(TESTS), Count)),
  /** Set where the check's other test is not offered at these ages. */
  onlyTest: v.optional(v.picklist(TESTS)),
  sourceId: Words,
  alsoSee: v.array(Words),
  quote: asPublished(v.pipe(v.array(Words), v.nonEmpty())),
  plain: LocalizedSchema,
});
export type GuidelineRule = v.InferOutput<typeof RuleSchema>;
export const RulesSchema = v.strictObject({ version: Version, rules: v.array(RuleSchema) });

const PublisherSchema = v.strictObject({
  id: Words,
  name: LocalizedSchema,
  shortName: LocalizedSchema,
});
export type Publisher = v.InferOutput<typeof PublisherSchema>;

const SourceSchema = v.strictObject({
  id: Words,
  body: v.picklist(['WHO', 'IARC', 'MSSS', 'other']),
  publisherId: Words,
  title: asPublished(Words),
  url: asPublished(Url),
  /** Where the phrases stand, when `url` is only a landing page. */
  fullTextUrl: v.optional(Url),
  /** Where in the document, in the source's language. */
  locator: v.optional(Words),
  caveat: v.optional(LocalizedSchema),
  checkedOn: DaySchema,
  checkedAgainst: v.picklist(['copy', 'reproduction']),
});
export type SourceDocument = v.InferOutput<typeof SourceSchema>;
export const SourcesSchema = v.strictObject({
  version: Version,
  publishers: v.array(PublisherSchema),
  sources: v.array(SourceSchema),
});
