import type { Guidance } from '../content/guidance';
import { byId } from '../content/lookup';
import type { Day } from '../dates';
import type { Words } from '../i18n/words';
import { buildPlan, NEEDS } from '../screening';
import { appointmentFor, type Answered, type Profile } from '../stored';
import { bookingInWords } from '../wording/answers';
import { citationOf } from '../wording/citation';
import { headlineOf, notesOf, recordLines } from '../wording/explain';
import { answersOf } from './answers';
import type { Entry, Section, Summary } from './document';
import { lastTestsOf } from './lastTests';
import { questionsOf, type Item } from './questions';

const LAST_DUE = NEEDS.indexOf('choice');

const rankOf = ({ status }: Item) => NEEDS.indexOf(status.need);

const sectionOf = (item: Item): Section['id'] =>
  item.status.purpose === 'follow_up' ? 'followUps' : rankOf(item) <= LAST_DUE ? 'due' : 'notDue';

function statusEntry(item: Item, profile: Profile, today: Day, words: Words): Entry {
  const { status, check, appointment, declined } = item;
  const { t } = words;
  const { reason, record, relative } = status;
  const isFollowUp = status.purpose === 'follow_up';
  return {
    title: check.name,
    tag: t(`chips.${status.need}`),
    lines: [
      headlineOf(status, today, words),
      reason === 'followUp' && record && recordLines(record, check, words).join(' · '),
      reason === 'hadBefore' && t('summary.youSaid', { answer: check.hadBefore }),
      relative === 'had' && status.purpose !== 'risk' && t('summary.relativeHad'),
      appointment && t('booking.reminder', { date: bookingInWords(appointment, words) }),
      declined && !isFollowUp && t('summary.folded'),
    ].filter((line) => typeof line === 'string'),
    smallPrint: [notesOf(status, check, profile, words).join(' ')].filter(Boolean),
  };
}

function ruleEntries(items: Item[], guidance: Guidance, words: Words): Entry[] {
  const cited = items.flatMap(({ status, check }) =>
    [status.rule, status.relative === 'had' && status.familyRule].flatMap((rule) =>
      rule ? { rule, check } : [],
    ),
  );
  return cited.map(({ rule, check }, index) => {
    const { plain, note, publisher, title, url, checked } = citationOf(rule, guidance, words);
    const earlier = cited.slice(0, index).find((other) => other.rule.sourceId === rule.sourceId);
    return {
      title: check.name,
      lines: [[plain, note].filter(Boolean).join(' ')],
      smallPrint: earlier
        ? [words.t('summary.sameSource', { check: earlier.check.name })]
        : [`${words.t('summary.source', { publisher, title })} ${checked}`, url],
    };
  });
}

export type SummaryInput = {
  person: Answered;
  today: Day;
  withNotes: boolean;
};

/** `guidance` and `words` must be in the same language. Its length does not grow with the records. */
export function summaryOf(input: SummaryInput, guidance: Guidance, words: Words): Summary {
  const { t, language } = words;
  const { person, today, withNotes } = input;
  const { profile, records, choices } = person;
  const { checks, guidanceName } = guidance;
  // A status holds its rule, whose words are in the language of the guidance that it came from.
  const { statuses } = buildPlan({ profile, records, today }, guidance);
  const items = statuses
    .map((status) => ({
      status,
      check: byId(checks, status.checkId),
      appointment: appointmentFor(person, status.checkId),
      declined: status.checkId in choices.declined,
    }))
    .sort((a, b) => rankOf(a) - rankOf(b));
  const standing = (id: Section['id']) =>
    items
      .filter((item) => sectionOf(item) === id)
      .map((item) => statusEntry(item, profile, today, words));
  const tests = lastTestsOf(
    { records, lastTests: choices.lastTests, checks, statuses, withNotes },
    words,
  );
  const orElse = (entries: Entry[], title: string) =>
    entries.length > 0 ? entries : [{ title, lines: [] }];

  const parts: [Section['id'], Entry[]][] = [
    ['answers', answersOf(profile, today, words)],
    ['followUps', standing('followUps')],
    ['due', standing('due')],
    ['questions', questionsOf(items, words)],
    ['notDue', standing('notDue')],
    ['tests', orElse(tests.entries, t('summary.noTests'))],
    ['rules', ruleEntries(items, guidance, words)],
  ];
  return {
    language,
    title: t('summary.pageTitle'),
    subtitle: [words.date(today), guidanceName].join(' · '),
    sections: parts
      .filter(([, entries]) => entries.length > 0)
      .map(([id, entries]) => ({ id, title: t(`summary.sections.${id}`), entries })),
    disclaimer: [
      t('summary.madeWith', { app: t('app.name') }),
      ...(['advice', 'symptoms', 'independent'] as const).flatMap((point) => [
        t(`disclaimers.${point}.title`),
        t(`disclaimers.${point}.text`),
      ]),
    ].join(' '),
    hasNotes: tests.hasNotes,
  };
}
