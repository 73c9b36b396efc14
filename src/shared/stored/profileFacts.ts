import * as v from 'valibot';
import { smokingConflict, smokingTotals } from '../screening/smoking';
import { first, further, unasked, type Basics, type Derived } from './fact';
import { Amount, DaySchema, Id, RoughDateSchema, Whole } from './fields';

export const MAX_AGE = 120;

export const FAMILY_CANCERS = ['breast', 'ovarian', 'colorectal', 'lung', 'prostate'] as const;
export type FamilyCancer = (typeof FAMILY_CANCERS)[number];

/** Weak immunity stands for HIV, a transplant or medicines, so that no one has to store which. */
export const HEALTH_FACTS = ['weak_immunity', 'gene_change', 'pregnancy_diabetes'] as const;
export type HealthFact = (typeof HEALTH_FACTS)[number];

const YES_OR_NO = ['yes', 'no', 'unspecified'] as const;

const yesOrNo = (name: string) => {
  const derived: Derived<string | null> = {
    values: [true, false],
    of: (answer) => (answer === 'yes' ? true : answer === 'no' ? false : undefined),
  };
  return { choices: YES_OR_NO, derives: { [name]: derived } };
};

const SmokingSchema = v.object({
  years: Amount,
  perDay: Amount,
  /** Null while they still smoke. */
  quitYear: v.nullable(Whole),
  answeredOn: DaySchema,
});
export type Smoking = v.InferOutput<typeof SmokingSchema>;

const smoked = (
  total: keyof ReturnType<typeof smokingTotals>,
  ifNever: number,
): Derived<Smoking | null> => ({
  of: (answer, { everSmoked }, today) =>
    everSmoked ? (answer ? smokingTotals(answer, today)[total] : undefined) : ifNever,
});

const RelativesSchema = v.object({
  /** 2 is two or more. */
  count: v.picklist([1, 2]),
  youngestAge: v.nullable(Whole),
  /** Breast cancer in a man, or in both breasts. */
  unusual: v.boolean(),
});
export type Relatives = v.InferOutput<typeof RelativesSchema>;

/** A relative who is named with no details counts as one, and as young. */
const NO_DETAILS: Relatives = { count: 1, youngestAge: null, unusual: false };

/** The cancers that a relative had. Undefined is not known. */
export const cancersIn = ({ familyCancer, relativesHad }: Basics) =>
  familyCancer === 'no' ? [] : Array.isArray(relativesHad) ? relativesHad : undefined;

const ofRelatives = <T extends number | boolean>(
  ifNone: T,
  read: (relatives: Relatives) => T,
): Derived<Record<string, Relatives>> => ({
  of(details, basics, _, cancer) {
    const cancers = cancer ? cancersIn(basics) : [];
    return cancer && cancers?.includes(cancer)
      ? read(details[cancer] ?? NO_DETAILS)
      : cancers && ifNone;
  },
});

const DECIDE_THE_CHECKS = [
  'jurisdiction',
  'hasBreasts',
  'hasCervix',
  'hasProstate',
  'everSmoked',
] as const;

/** Each fact about a person, in the order asked. docs/content.md says how to add one. */
export const PROFILE_FACTS = {
  age: first(v.pipe(Whole, v.maxValue(MAX_AGE))),
  hasBreasts: first(v.picklist(YES_OR_NO), yesOrNo('hasBreasts')),
  hasCervix: first(v.picklist(YES_OR_NO), yesOrNo('hasCervix')),
  hasProstate: first(v.picklist(YES_OR_NO), yesOrNo('hasProstate')),
  everSmoked: first(v.boolean(), {
    choices: [true, false],
    derives: { everSmoked: { values: [true, false], of: (answer) => answer } },
  }),
  familyCancer: first(v.picklist(['yes', 'no', 'unsure']), { choices: ['yes', 'no', 'unsure'] }),
  hasFamilyDoctor: first(v.boolean(), { choices: [true, false] }),

  health: further(v.array(Id), {
    // "None" was none of another list. A risk that they named is never forgotten.
    outdated: (answer, before, after) =>
      answer?.length === 0 && DECIDE_THE_CHECKS.some((name) => before[name] !== after[name]),
    derives: { health: { values: HEALTH_FACTS, of: (answer) => answer ?? [] } },
  }),
  /** In a parent, sibling or child. */
  relativesHad: further(v.union([v.array(Id), v.literal('unsure')]), {
    askedIf: ({ familyCancer }) => familyCancer !== 'no',
    outdated: (answer, before, after) =>
      before.familyCancer !== after.familyCancer && !(Array.isArray(answer) && answer.length > 0),
    derives: {
      relativeHad: {
        values: FAMILY_CANCERS,
        of: (_, basics) => cancersIn(basics),
      },
    },
  }),
  smoking: further(SmokingSchema, {
    askedIf: ({ everSmoked }) => everSmoked,
    extremes: (today) =>
      [0, 100].map((years) => ({ years, perDay: 100, quitYear: null, answeredOn: today })),
    outdated: (answer, before, { age, ageAnsweredOn, everSmoked }) =>
      answer
        ? age !== before.age && Boolean(smokingConflict(answer, age, ageAnsweredOn))
        : everSmoked !== before.everSmoked,
    derives: {
      yearsSmoked: smoked('years', 0),
      packYears: smoked('packYears', 0),
      yearsSinceQuit: smoked('yearsSinceQuit', Infinity),
    },
  }),
  bornIn: further(v.pipe(RoughDateSchema, v.length(7)), {}),
  /** At birth. */
  sex: further(v.picklist(['female', 'male', 'unspecified']), {
    choices: ['female', 'male', 'unspecified'],
    derives: {
      sex: {
        values: ['female', 'male'],
        of: (answer) => (answer === 'female' || answer === 'male' ? answer : undefined),
      },
    },
  }),
  overweight: further(v.picklist(YES_OR_NO), yesOrNo('overweight')),

  /** For each cancer in the family. */
  relativeDetails: unasked(v.record(Id, RelativesSchema), {
    initial: {},
    derives: {
      relatives: ofRelatives(0, ({ count }) => count),
      youngestRelative: ofRelatives(Infinity, ({ youngestAge }) => youngestAge ?? 0),
      unusualRelative: { values: [true, false], ...ofRelatives(false, ({ unusual }) => unusual) },
    },
  }),
  /** The checks whose disease they have had. */
  hadBefore: unasked(v.array(Id), { initial: [] }),
  /** By check, what a professional who knows the risk or diagnosis said. */
  assessed: unasked(v.record(Id, v.picklist(['routine', 'followed'])), { initial: {} }),

  ageAnsweredOn: unasked(DaySchema),
  countryCode: unasked(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  jurisdiction: unasked(Id),
  /** A part of the jurisdiction that has its own numbers, such as a health region. */
  area: unasked(v.nullable(Id)),
  updatedAt: unasked(v.string()),
};
