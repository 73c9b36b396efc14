import * as v from 'valibot';
import type { Facts } from '../content/conditions';
import type { Day } from '../dates';

/** The answers that other facts depend on. */
export type Basics = {
  age: number;
  ageAnsweredOn: Day;
  jurisdiction: string;
  hasBreasts: string;
  hasCervix: string;
  hasProstate: string;
  everSmoked: boolean;
  familyCancer: 'yes' | 'no' | 'unsure';
  relativesHad: string[] | 'unsure' | null;
};

/** Something that a rule's condition can ask, worked out from one answer. */
export type Derived<Answer> = {
  /** What a condition may compare it with. A number has none. */
  values?: readonly (string | boolean)[];
  /** Undefined is not known. `cancer` is that of the check which is being decided. */
  of(answer: Answer, basics: Basics, today: Day, cancer?: string): Facts[string];
};

/** All that the app knows of one fact about a person. */
export type Fact<Answer> = {
  /** Makes its question one of these answers, each worded under `answers`. */
  choices?: readonly Answer[];
  derives?: Record<string, Derived<Answer>>;
  /** The question is moot unless this holds. */
  askedIf?(basics: Basics): boolean;
  /**
   * The answers that lie furthest apart: if none of them changes the plan, the question is not
   * asked. They are its `choices` unless given.
   */
  extremes?(today: Day): Answer[];
  /** Whether a change to the first answers has made this one stale, so that it is asked again. */
  outdated?(answer: Answer, before: Basics, after: Basics): boolean;
};

type Schema<Answer> = v.GenericSchema<unknown, Answer>;

/** One of the first questions, worded under `questions.NAME`. */
export const first = <Answer>(schema: Schema<Answer>, fact: Fact<NoInfer<Answer>> = {}) =>
  ({ ...fact, wording: 'questions', schema }) as const;

/**
 * A further question, worded under `details.NAME`. It is asked only when the answer could change
 * the plan, and is null until then.
 */
export const further = <Answer>(schema: Schema<Answer>, fact: Fact<NoInfer<Answer> | null>) =>
  ({ ...fact, wording: 'details', schema: v.nullish(schema, null) }) as const;

/** A fact with no question of its own. With `initial`, a profile may lack it. */
export const unasked = <Answer>(
  schema: Schema<Answer>,
  { initial, ...fact }: Fact<NoInfer<Answer>> & { initial?: NoInfer<Answer> } = {},
) =>
  ({
    ...fact,
    wording: null,
    schema: (initial === undefined ? schema : v.optional(schema, initial)) as Schema<Answer>,
  }) as const;
