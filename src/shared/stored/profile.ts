import * as v from 'valibot';
import { factNamed, type Facts } from '../content/conditions';
import type { Day } from '../dates';
import type { Derived, Fact } from './fact';
import { jsonOf } from './fields';
import { PROFILE_FACTS } from './profileFacts';

/** What follows from the declarations in `profileFacts.ts`. */

type Declared = typeof PROFILE_FACTS;
type Name = keyof Declared;
type Worded<Wording> = { [N in Name]: Declared[N]['wording'] extends Wording ? N : never }[Name];

export type Profile = { [N in Name]: v.InferOutput<Declared[N]['schema']> };
export type Question = Worded<'questions'>;
export type Detail = Worded<'details'>;

const NAMES = Object.keys(PROFILE_FACTS) as Name[];

const worded = (wording: string) => NAMES.filter((name) => PROFILE_FACTS[name].wording === wording);

/** The first questions, in the order asked. */
export const QUESTIONS = worded('questions') as [Question, ...Question[]];

/** The further questions, in the order asked. */
export const DETAILS = worded('details') as Detail[];

export const declarationOf = <N extends Name>(name: N) => PROFILE_FACTS[name] as Fact<Profile[N]>;

/** A fact that only a later release knows is kept, so that adding one needs no new format. */
export const ProfileSchema = v.objectWithRest(
  Object.fromEntries(NAMES.map((name) => [name, PROFILE_FACTS[name].schema])),
  jsonOf(3),
) as v.GenericSchema<unknown, unknown> as v.GenericSchema<unknown, Profile>;

/** Facts that are not given take their defaults. */
export const newProfile = (answers: Partial<Profile>): Profile => v.parse(ProfileSchema, answers);

/** Everything that a condition on a person can ask, with the answer that it comes from. */
export const DERIVED = NAMES.flatMap((from) =>
  Object.entries(declarationOf(from).derives ?? {}).map(([name, derived]) => ({
    ...(derived as Derived<unknown>),
    name,
    from,
  })),
);

/** The answer that a key of a condition is about. */
export function answerBehind(key: string): Name | undefined {
  const fact = factNamed(key);
  return DERIVED.find(({ name }) => name === fact)?.from;
}

/** The facts for conditions. Undefined is not known. */
export function personFacts(profile: Profile, today: Day, cancer?: string): Facts {
  const facts: Facts = {};
  for (const { name, from, of } of DERIVED) facts[name] = of(profile[from], profile, today, cancer);
  return facts;
}

/** Whether the first answers have left a further question worth asking. */
export const stillMatters = (detail: Detail, profile: Profile): boolean =>
  declarationOf(detail).askedIf?.(profile) ?? true;

/** The further questions that an edit has made stale. */
export const outdatedBy = (before: Profile, after: Profile): Detail[] =>
  DETAILS.filter((detail) => declarationOf(detail).outdated?.(after[detail], before, after));
