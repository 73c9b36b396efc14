import { allThatFit, firstAboutEach, firstThatFits, type Facts } from '../content/conditions';
import { byId } from '../content/lookup';
import type { Spoken } from '../content/schemas/common';
import type { Scripts } from '../content/schemas/routes';
import { formatWhen } from '../dates';
import { interpolate } from '../i18n/setup';
import type { Language } from '../i18n/languages';
import type { Situation } from './situation';

export const SCRIPT_BLANKS = [
  'age',
  'topic',
  'test',
  'when',
  'due',
  'cancer',
  'relativeAge',
] as const;

export type CallScript = {
  /** Each is one or more whole sentences, in the order said. Undefined says nothing. */
  parts: Record<'greeting' | 'request' | 'reason' | 'lastTest', string | undefined>;
  /** The parts that say something. */
  sentences: string[];
  /** Its test, as a sentence would name it. */
  test: string;
  replies: { theySay: string; youSay: string; forOneCheck?: true }[];
};

const AND = { en: ', and ', fr: ', et ' };

const reasonsFor = ({ reasons, noReason }: Scripts, facts: Facts): Spoken[] =>
  firstThatFits(noReason, facts) ? [] : firstAboutEach(reasons, facts).map(({ text }) => text);

function sentenceOf(clauses: string[], language: Language): string | undefined {
  const last = clauses.at(-1);
  if (!last) return undefined;
  const text = clauses.length > 1 ? clauses.slice(0, -1).join(', ') + AND[language] + last : last;
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}.`;
}

/** What to say on one route. Every claim in it comes from the person's own answers. */
export function callScript(situation: Situation, routeId: string, language: Language): CallScript {
  const { status, guidance } = situation;
  const { scripts, usage } = guidance;
  const check = byId(guidance.checks, status.checkId);
  const aboutOneTest = status.purpose === 'follow_up' || status.purpose === 'result';
  const record = aboutOneTest ? status.record : status.newestRecord;
  const script = guidance.routes.find(({ id }) => id === routeId)?.scripts ?? [];
  const facts = { ...situation.facts, routeId, script, lastTest: record?.test ?? null };

  const values: Record<(typeof SCRIPT_BLANKS)[number], string | null> = {
    age: String(status.ageToday),
    topic: check.spoken.topic[language],
    test: (firstThatFits(scripts.tests, facts)?.text ?? check.spoken.test)[language],
    when: record && formatWhen(record.doneOn, language, usage.dayFirst),
    due: status.dueAs && formatWhen(status.dueAs, language, usage.dayFirst),
    cancer: check.spoken.cancer?.[language] ?? null,
    relativeAge: String(situation.facts.youngestRelative),
  };
  const fill = (text: Spoken) => interpolate(text[language], values, language);
  const say = (choice?: { text?: Spoken | null } | null) =>
    choice?.text ? fill(choice.text) : undefined;
  const ownWords = { text: check.tests.find(({ id }) => id === record?.test)?.lastOne };

  const parts = {
    greeting: say(firstThatFits(scripts.greetings, facts)),
    request: say(firstThatFits(scripts.chases, facts) ?? firstThatFits(scripts.requests, facts)),
    reason: sentenceOf(reasonsFor(scripts, facts).map(fill), language),
    lastTest: say(record && (firstThatFits(scripts.lastTests, facts) ?? ownWords)),
  };
  return {
    parts,
    sentences: Object.values(parts).filter((part) => part !== undefined),
    test: values.test ?? '',
    replies: allThatFit(scripts.replies, facts).map(({ theySay, youSay, forOneCheck }) => ({
      forOneCheck,
      theySay: fill(theySay),
      youSay: fill(youSay),
    })),
  };
}

/** The language that the person last chose or reads, if the place's services speak it. */
export const callLanguage = (preferred: Language, spoken: readonly Language[]): Language =>
  spoken.includes(preferred) ? preferred : (spoken[0] ?? preferred);
