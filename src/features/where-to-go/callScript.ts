import { scripts } from '../../shared/content/routes';
import type { Localized } from '../../shared/content/schemas/common';
import { formatDay } from '../../shared/dates';
import type { Language } from '../../shared/vocabulary';
import { choose, fits, situationOf, type RouteInput } from './situation';

type CallScript = {
  sentences: string[];
  replies: { theySay: string; youSay: string }[];
};

/** What to say on one route. Every claim in it comes from the person's own answers. */
export function callScript(input: RouteInput, routeId: string, language: Language): CallScript {
  const situation = { ...situationOf(input), routeId };
  const { ageToday, record } = input.status;
  const values: Record<string, string | undefined> = {
    age: String(ageToday),
    topic: choose(scripts.topics, situation)?.[language],
    test: choose(scripts.tests, situation)?.[language],
    date: record ? formatDay(record.doneOn, language) : undefined,
  };
  const fill = (text: Localized) =>
    text[language].replace(/{{(\w+)}}/g, (blank, name: string) => values[name] ?? blank);

  return {
    sentences: [scripts.greetings, scripts.requests, scripts.lastTests]
      .flatMap((choices) => choose(choices, situation) ?? [])
      .map(fill),
    replies: scripts.replies
      .filter(({ when }) => fits(when, situation))
      .map(({ theySay, youSay }) => ({ theySay: fill(theySay), youSay: fill(youSay) })),
  };
}
