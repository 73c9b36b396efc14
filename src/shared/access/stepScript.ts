import { firstThatFits } from '../content/conditions';
import type { Language } from '../i18n/languages';
import { interpolate } from '../i18n/setup';
import { callScript, type CallScript } from './callScript';
import type { Errand } from './errand';
import type { Step } from './steps';

const AND = { en: ' and ', fr: ' et ' };

const listOf = (items: string[], language: Language): string =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(AND[language]);

const scriptOf = ({ situation, route }: Errand, language: Language) =>
  callScript(situation, route.id, language);

/** Checks that the same sentence suits are named in it together. Any other gets its own request. */
function aboutOthers(others: readonly Errand[], language: Language): string[] {
  const entryOf = ({ situation, route }: Errand) =>
    firstThatFits(situation.guidance.scripts.others, { ...situation.facts, routeId: route.id });
  const sentences = others.flatMap((errand) => {
    const entry = entryOf(errand);
    const { request, reason } = scriptOf(errand, language).parts;
    if (!entry?.text) return [request, reason].filter((part) => part !== undefined);
    const tests = others
      .filter((it) => entryOf(it) === entry)
      .map((it) => scriptOf(it, language).test);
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
  [lead, ...others]: Step['errands'],
  language: Language,
  { name, interpreter }: Caller,
): Pick<CallScript, 'sentences' | 'replies'> {
  const { sentences, replies } = scriptOf(lead, language);
  const { facts, guidance } = lead.situation;
  const asksInterpreter = interpreter && firstThatFits(guidance.scripts.interpreters, facts)?.text;
  const opening = name && firstThatFits(guidance.scripts.openings, facts)?.text;
  const allReplies = [...replies, ...others.flatMap((it) => scriptOf(it, language).replies)];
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
