import * as v from 'valibot';
import { FAMILY_CANCERS } from '../../stored';
import { Count, Flag, Id, Line, LinkSchema, Localized, Phrase, Spoken, WhenSchema } from './common';

const Lines = v.pipe(v.array(Line), v.nonEmpty());

/** Each starts with an absolute move, so that they can be drawn as one. */
const Paths = v.array(v.pipe(v.string(), v.startsWith('M')));

const TestSchema = v.strictObject({
  id: Id,
  /** "Mammogram" */
  name: Localized,
  /** Within a sentence, with its article: "a mammogram". */
  phrase: Localized,
  /** For a call: "My last mammogram was {{when}}.", where `when` is "in 2025" or "on May 2, 2025". */
  lastOne: Spoken,
  /** How long it counts as recent where a rule gives no interval for it. */
  recentMonths: v.optional(Count),
  /** The wait after it where a rule recommends it and gives no interval, and whose figure that is. */
  remindMonths: v.optional(Count),
  remindNote: v.optional(Localized),
  /**
   * It settles an abnormal result of any other test on or before its date. Only it puts one in hand,
   * and only another like it closes its return date.
   */
  settlesFollowUp: Flag,
  /** While it is recent, it gives no date to someone who does not know if a relative had this cancer. */
  losesDateWithRelative: Flag,
  /** A rule's interval is the wait after it, and never "one every N years". */
  waitOnly: Flag,
  /** Offered at once on a record only where the guidance lists it. */
  uncommon: Flag,
});
export type Test = v.InferOutput<typeof TestSchema>;

const RateSchema = v.strictObject({
  /** How many it happens to, with the test. */
  count: v.optional(Count),
  /** For a benefit, how many more it would have happened to without, and what it is. */
  spared: v.optional(Count),
  of: v.optional(v.picklist(['deaths', 'cases'])),
  outOf: v.picklist([100, 1000]),
});
export type Rate = v.InferOutput<typeof RateSchema>;

/** A benefit or a downside. */
const EffectSchema = v.pipe(
  v.strictObject({
    /** Of those about the same thing, only the first that fits is shown. */
    about: v.optional(Id),
    /** Whom its figures cover. */
    when: v.optional(WhenSchema),
    text: Localized,
    /** Who was counted, and for how long. */
    period: v.optional(Localized),
    /** An official rate, which is drawn as dots. `text` says the same in words. */
    rate: v.optional(RateSchema),
    /** What the figure does not show. */
    caveat: v.optional(Localized),
    source: v.optional(LinkSchema),
  }),
  v.check(
    ({ rate, period, source }) => !rate?.spared || Boolean(period && source),
    'the dots of a benefit need their period and source',
  ),
);
export type Effect = v.InferOutput<typeof EffectSchema>;

/** What one body says, in our words. It never gives a date. */
const Notes = v.optional(
  v.array(v.strictObject({ when: WhenSchema, text: Localized, source: LinkSchema })),
  [],
);

/** `data/checks/<id>.json` */
export const CheckSchema = v.strictObject({
  /** Its place in lists. */
  position: Count,
  /** The checks beyond cancer sit in their own group, and show only while they apply. */
  group: v.picklist(['cancer', 'other']),
  /** "Breast screening" */
  name: Localized,
  /** One or two words, for the timeline: "Breast". */
  shortName: Localized,
  /** One short sentence on what the test is. */
  summary: Localized,
  /** SVG paths on a grid of 48: `fills` are tinted, and `lines` are stroked over them. */
  icon: v.strictObject({ fills: Paths, lines: Paths, description: Localized }),

  /** False leaves the check out. Unknown makes it one to discuss. */
  requires: v.optional(WhenSchema),
  /** Left out under this age, unless a follow-up or a return date stands. */
  shownFromAge: v.optional(Count),
  /** What My checks tells adults under that age. */
  youngerNote: v.optional(Localized),
  /** An adult for whom one of these is true is outside routine screening, and is to be assessed. */
  riskLines: v.optional(v.array(v.strictObject({ when: WhenSchema })), []),
  /** For someone at risk, the assessment takes the place of a test that is due. */
  assessmentReplacesTest: Flag,
  /** Makes a rule to discuss a thing to do, where that rule has no threshold of its own. */
  assessIf: v.optional(WhenSchema),
  /** The other checks whose disease takes this one out of routine screening. */
  endedBy: v.optional(v.array(Id), []),
  /** The cancers in a relative that concern this check, its own first. */
  familyCancers: v.array(v.picklist(FAMILY_CANCERS)),
  /** The warning for someone whose relative had one of them: get assessed, at any age. */
  familyNote: v.optional(Localized),
  /** The main test first. */
  tests: v.tupleWithRest([TestSchema], TestSchema),

  /** For a call: "It's about {{topic}} screening: where can I get {{test}}? A relative had {{cancer}}." */
  spoken: v.strictObject({ topic: Spoken, test: Spoken, cancer: v.optional(Spoken) }),
  /** Its diagnosis, with no "I" or "you": it is ticked for anyone, and a clinician reads it. */
  hadBefore: Localized,
  notFor: Localized,
  /** What a due date assumes of their health, until they have said. */
  assumes: v.optional(Localized),

  /** What to know before booking, shown with the status. */
  bookingNotes: Notes,
  /** What is advised at a higher risk, shown above the routine steps. */
  riskNotes: Notes,
  /** It offers the jurisdiction's quit line. */
  offersQuitLine: Flag,

  howTo: Lines,
  /** One entry for each test that is described. The first is shown first, or in a follow-up the last. */
  expect: v.pipe(
    v.array(v.strictObject({ title: Localized, before: Lines, during: Lines, after: Lines })),
    v.nonEmpty(),
  ),
  /** Short parts that each open from one row, such as what one may ask for. */
  more: v.array(v.strictObject({ title: Localized, lines: Lines })),
  benefits: v.optional(v.array(EffectSchema), []),
  downsides: v.pipe(v.array(EffectSchema), v.nonEmpty()),
  symptoms: v.array(Line),
  /** Signs that call for the emergency number. */
  emergencies: v.optional(Lines),
  /** The pages behind the descriptions, each with a label that tells it from the others. */
  references: v.pipe(v.array(LinkSchema), v.nonEmpty()),
  aiDrafted: v.boolean(),
  reviewedBy: v.nullable(Phrase),
});
export type Check = v.InferOutput<typeof CheckSchema> & { id: string };

/** `jurisdictions/<id>/checks/<id>.json`. A field that is given replaces the shared one, whole. */
export const CheckChangesSchema = v.strictObject({
  ...v.partial(v.omit(CheckSchema, ['position', 'group'])).entries,
  /** By the `id` of a shared line. An empty `instead` leaves that line out. */
  lines: v.optional(
    v.record(
      Id,
      v.strictObject({
        before: v.optional(Lines),
        instead: v.optional(v.array(Line)),
        after: v.optional(Lines),
      }),
    ),
    {},
  ),
});
export type CheckChanges = v.InferOutput<typeof CheckChangesSchema>;
