import { firstThatFits } from '../content/conditions';
import type { Language } from '../i18n/languages';
import { interpolate } from '../i18n/setup';
import { callScript, type CallScript } from './callScript';
import type { Errand } from './errand';
import type { Step } from './steps';

const AND = { en: ' and ', fr: ' et ' };

const listOf = (items: string[], language: Language): string =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(AND[language]);

/** An errand's own script, and the sentence that would name it after another's request. */
const wordsOf = ({ situation, route }: Errand, language: Language) => ({
  ...callScript(situation, route.id, language),
  entry: firstThatFits(situation.guidance.scripts.others, {
    ...situation.facts,
    routeId: route.id,
  }),
});

/** Checks that the same sentence suits are named in it together. Any other gets its own request. */
function aboutOthers(others: readonly ReturnType<typeof wordsOf>[], language: Language): string[] {
  const sentences = others.flatMap(({ entry, parts: { request, reason } }) => {
    if (!entry?.text) return [request, reason].filter((part) => part !== undefined);
    const tests = others.filter((it) => it.entry === entry).map(({ test }) => test);
    return interpolate(
      entry.text[language],
      { test: listOf([...new Set(tests)], language) },
      language,
    );
  });
  return [...new Set(sentences)];
}

export type Caller = {
  /** Whom the call is for, when that is not the caller. */
  name: string | null;
  /** The language to ask for an interpreter in, as the person typed it. */
  interpreter: string | null;
};

/** One script for a step: it asks for the most pressing check, and then about the others. */
export function stepScript(
  [lead, ...rest]: Step['errands'],
  language: Language,
  { name, interpreter }: Caller,
): Pick<CallScript, 'sentences' | 'replies'> {
  const { sentences, replies } = callScript(lead.situation, lead.route.id, language);
  const others = rest.map((errand) => wordsOf(errand, language));
  const { facts, guidance } = lead.situation;
  const asksInterpreter = interpreter && firstThatFits(guidance.scripts.interpreters, facts)?.text;
  const opening = name && firstThatFits(guidance.scripts.openings, facts)?.text;
  const allReplies = [...replies, ...others.flatMap((it) => it.replies)];
  return {
    sentences: [
      ...new Set([
        ...(opening ? [interpolate(opening[language], { person: name }, language)] : []),
        ...sentences,
        ...aboutOthers(others, language),
        ...(asksInterpreter
          ? [interpolate(asksInterpreter[language], { interpreter }, language)]
          : []),
      ]),
    ],
    // The reply that "it is only one test" would be untrue of several.
    replies: allReplies.filter(
      (reply) =>
        reply === allReplies.find(({ theySay }) => theySay === reply.theySay) &&
        !(reply.forOneCheck && others.length > 0),
    ),
  };
}
