import { summaryOf } from '..';
import { handoutAsText } from '../../handout';
import { guidanceFor, planOf } from '../../testing/guidance';
import { personOf, TODAY } from '../../testing/people';
import { wordsFor } from '../../testing/words';

export const spaced = (text) => text.replaceAll('\u00a0', ' ');

/** A summary, in Quebec unless the answers say otherwise, and its parts as shared text. */
export function summarize({ answers, withNotes = false, language = 'en', ...more } = {}) {
  const person = personOf({ jurisdiction: 'quebec', ...answers }, more);
  const guidance = guidanceFor(person.profile.jurisdiction, language);
  const words = wordsFor(language, guidance);
  const { statuses } = planOf(person.profile, person.records);
  const summary = summaryOf({ person, statuses, today: TODAY, guidance, words }, { withNotes });
  const textOf = (pages) => spaced(handoutAsText({ ...summary, pages }));
  const [firstPage, secondPage] = summary.pages.map((page) => textOf([page]));
  const about = (name) => firstPage.split('\n\n').find((row) => row.includes(`• ${name}`));
  return { summary, guidance, words, text: textOf(summary.pages), firstPage, secondPage, about };
}
