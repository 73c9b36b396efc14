import * as v from 'valibot';
import { DaySchema } from '../../stored/schemas';
import { CHECK_IDS, REGIONS, TESTS } from '../../vocabulary';
import { asPublished, LocalizedSchema, Phone, Url, Version, Words } from './common';

const oneOrAny = <T extends v.GenericSchema>(schema: T) =>
  v.optional(v.union([schema, v.array(schema)]));

const Purpose = v.picklist([
  /** Get a test that is due, or that will be. */
  'screen',
  /** Decide with a professional whether to have it. */
  'discuss',
  /** Too young for any rule, with a family history. */
  'relative',
  /** Outside the ages: there is nothing to book. */
  'ask',
  'follow_up',
  /** Had this cancer, or another condition that the programme excludes. */
  'history',
  /** Has breasts, and is not registered as a woman with RAMQ. */
  'unregistered',
]);
export type Purpose = v.InferOutput<typeof Purpose>;

/** A condition on the person's situation. Every key must hold; a list means any of its values. */
const WhenSchema = v.strictObject({
  region: oneOrAny(v.picklist(REGIONS)),
  healthRegion: oneOrAny(v.nullable(Words)),
  has811: v.optional(v.boolean()),
  checkId: oneOrAny(v.picklist(CHECK_IDS)),
  ruleId: oneOrAny(Words),
  routeId: oneOrAny(Words),
  purpose: oneOrAny(Purpose),
  routineAge: v.optional(v.boolean()),
  due: v.optional(v.boolean()),
  hasDoctor: v.optional(v.boolean()),
  hasLetter: v.optional(v.boolean()),
  noRamq: v.optional(v.boolean()),
  familyCancer: oneOrAny(v.picklist(['yes', 'no', 'unsure'])),
  firstTest: oneOrAny(v.picklist(TESTS)),
  lastTest: oneOrAny(v.picklist([...TESTS, 'unsure'])),
});
export type When = v.InferOutput<typeof WhenSchema>;

const LineSchema = v.strictObject({
  phone: Phone,
  afterDialling: v.nullable(Words),
  label: v.optional(LocalizedSchema),
  /** Given when the number comes from another page than its route's source. */
  source: v.optional(Url),
});
export type PhoneLine = v.InferOutput<typeof LineSchema>;

const LINE_KINDS = ['breastCentre', 'lungCentre', 'colorectal', 'localHealthCentre'] as const;

/** The parts of a route that a variant may replace. */
const wording = {
  why: v.optional(LocalizedSchema),
  /** What to pick on a booking site. */
  steps: v.optional(v.array(LocalizedSchema)),
  cost: v.optional(LocalizedSchema),
  hours: v.optional(LocalizedSchema),
  ready: v.optional(LocalizedSchema),
  next: v.optional(LocalizedSchema),
  otherLines: v.optional(v.array(LineSchema)),
  source: v.optional(asPublished(Url)),
};

const RouteSchema = v.strictObject({
  ...wording,
  id: Words,
  /** The route is dropped from every order unless this holds. */
  when: v.optional(WhenSchema),
  name: LocalizedSchema,
  why: LocalizedSchema,
  phone: v.optional(Phone),
  afterDialling: v.optional(Words),
  lineLabel: v.optional(LocalizedSchema),
  regionalLines: v.optional(v.picklist(LINE_KINDS)),
  link: v.optional(v.strictObject({ url: asPublished(Url), label: LocalizedSchema })),
  mapSearch: v.optional(v.picklist(['clinics', 'pharmacies'])),
  listsCentres: v.optional(v.literal(true)),
  hasCallBack: v.optional(v.literal(true)),
  takesScript: v.optional(v.literal(true)),
  /** What to do when every step has failed. Each order lists one route that has this. */
  lastResort: v.optional(LocalizedSchema),
  /** Every variant that fits is applied, in order. */
  variants: v.optional(v.array(v.strictObject({ when: WhenSchema, ...wording }))),
});
export type AccessRoute = v.InferOutput<typeof RouteSchema>;
export const RoutesSchema = v.strictObject({
  version: Version,
  checkedOn: DaySchema,
  routes: v.array(RouteSchema),
});

/** The first entry that fits is used. */
const Choices = v.array(v.strictObject({ when: WhenSchema, text: v.nullable(LocalizedSchema) }));
export type Choices = v.InferOutput<typeof Choices>;

export const OrdersSchema = v.strictObject({
  version: Version,
  leads: Choices,
  orders: v.array(
    v.strictObject({
      id: Words,
      when: WhenSchema,
      steps: v.array(Words),
      also: v.array(Words),
      asksLetter: v.optional(v.literal(true)),
      /** Steps that "No luck" passes over, because they cannot be taken until the letter comes. */
      needsLetter: v.optional(v.array(Words)),
    }),
  ),
});
export type RouteOrders = v.InferOutput<typeof OrdersSchema>;

export const ScriptsSchema = v.strictObject({
  version: Version,
  topics: Choices,
  tests: Choices,
  greetings: Choices,
  requests: Choices,
  lastTests: Choices,
  replies: v.array(
    v.strictObject({ when: WhenSchema, theySay: LocalizedSchema, youSay: LocalizedSchema }),
  ),
});
export type Scripts = v.InferOutput<typeof ScriptsSchema>;

const HealthRegionSchema = v.strictObject({
  code: v.pipe(v.string(), v.regex(/^\d\d$/)),
  name: Words,
  /** A few of its towns, for people who do not know their region by name. */
  towns: v.array(Words),
  has811: v.boolean(),
  cervicalFirstTest: v.picklist(['hpv', 'pap']),
  lines: v.strictObject(v.entriesFromList(LINE_KINDS, v.array(LineSchema))),
  gap: v.nullable(
    v.strictObject({ url: v.nullable(Url), callBackHours: v.array(LocalizedSchema) }),
  ),
});
export type HealthRegion = v.InferOutput<typeof HealthRegionSchema>;
export const RegionsSchema = v.strictObject({
  version: Version,
  checkedOn: DaySchema,
  regions: v.array(HealthRegionSchema),
});
