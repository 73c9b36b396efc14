import { allThatFit, firstThatFits } from '../content/conditions';
import { byId } from '../content/lookup';
import type { Spoken } from '../content/schemas/common';
import { formatWhen } from '../dates';
import { interpolate } from '../i18n/setup';
import type { Language } from '../i18n/languages';
import type { Situation } from './situation';

export const SCRIPT_BLANKS = ['age', 'topic', 'test', 'when', 'due'] as const;

export type CallScript = {
  sentences: string[];
  replies: { theySay: string; youSay: string }[];
};

/** What to say on one route. Every claim in it comes from the person's own answers. */
export function callScript(situation: Situation, routeId: string, language: Language): CallScript {
  const { status, guidance } = situation;
  const { scripts } = guidance;
  const check = byId(guidance.checks, status.checkId);
  const record = status.purpose === 'follow_up' ? status.record : status.newestRecord;
  const script = guidance.routes.find(({ id }) => id === routeId)?.scripts ?? [];
  const facts = { ...situation.facts, routeId, script, lastTest: record?.test ?? null };

  const values: Record<(typeof SCRIPT_BLANKS)[number], string | null> = {
    age: String(status.ageToday),
    topic: check.spoken.topic[language],
    test: (firstThatFits(scripts.tests, facts)?.text ?? check.spoken.test)[language],
    when: record && formatWhen(record.doneOn, language),
    due: status.dueAs && formatWhen(status.dueAs, language),
  };
  const fill = (text: Spoken) => interpolate(text[language], values, language);
  const ownWords = { text: check.tests.find(({ id }) => id === record?.test)?.lastOne };

  return {
    sentences: [
      firstThatFits(scripts.greetings, facts),
      firstThatFits(scripts.requests, facts),
      record && (firstThatFits(scripts.lastTests, facts) ?? ownWords),
    ].flatMap((choice) => (choice?.text ? fill(choice.text) : [])),
    replies: allThatFit(scripts.replies, facts).map(({ theySay, youSay }) => ({
      theySay: fill(theySay),
      youSay: fill(youSay),
    })),
  };
}

/** The language that the person last chose or reads, if the place's services speak it. */
export const callLanguage = (preferred: Language, spoken: readonly Language[]): Language =>
  spoken.includes(preferred) ? preferred : (spoken[0] ?? preferred);
