import { UNSURE_TEST } from '../content/ids';
import { labelled, plain, quiet, strong, type Entry, type Line } from '../handout';
import type { Words } from '../i18n/words';
import type { CheckRecord } from '../stored';
import { testName } from '../wording/explain';
import type { SummaryContext } from './context';
import type { Item } from './items';

/** A test that only a later release knows is shown by its id. */
function nameOf(record: CheckRecord, { check }: Item, words: Words): string {
  const known = record.test === UNSURE_TEST || check?.tests.some(({ id }) => id === record.test);
  return known ? testName(record, check, words) : record.test;
}

function resultOf({ result, backToRoutine, followed }: CheckRecord, { t }: Words): string {
  if (result !== 'abnormal') return t(`summary.results.${result}`);
  return t(`summary.results.${backToRoutine ? 'backToRoutine' : followed ? 'followed' : result}`);
}

const testAndDate = (record: CheckRecord, item: Item, words: Words) =>
  `${nameOf(record, item, words)}, ${words.date(record.doneOn)}`;

/** The cell for a check's last test, and the other tests that explain its status. */
export function lastTestsOf(item: Item, { person, words }: SummaryContext): Line[] {
  if (item.listed.length === 0) {
    return [quiet(words.t(`summary.lastTest.${person.choices.lastTests[item.id] ?? 'none'}`))];
  }
  return item.listed.map((record) => ({
    lead: labelled(testAndDate(record, item, words), '', words.language),
    ...(record.result === 'abnormal' ? strong : plain)(resultOf(record, words)),
  }));
}

/** Those that the table has no room for: a line for each test and outcome, with all its dates. */
export const otherAbnormalOf = (items: Item[], { words }: SummaryContext): Entry[] =>
  items
    .filter(({ otherAbnormal }) => otherAbnormal.length > 0)
    .map((item) => {
      const dates = new Map<string, string[]>();
      for (const record of item.otherAbnormal) {
        const kind = `${nameOf(record, item, words)}, ${resultOf(record, words)}`;
        const own = dates.get(kind) ?? [];
        dates.set(kind, own);
        own.push(words.date(record.doneOn));
      }
      const lines = Array.from(dates, ([kind, own]) =>
        labelled(kind, own.join('; '), words.language),
      );
      return { title: item.name, lines: lines.map(plain) };
    });

/** The tests that the summary shows, and that have a note. */
export const notedIn = ({ listed, otherAbnormal }: Item): CheckRecord[] =>
  [...listed, ...otherAbnormal].filter(({ note }) => note?.trim());

/** Each note is whole, and as it was typed. */
export const notesOf = (items: Item[], { words }: SummaryContext): Entry[] =>
  items
    .map((item) => ({
      title: item.name,
      lines: notedIn(item).map((record) =>
        plain(labelled(testAndDate(record, item, words), record.note ?? '', words.language)),
      ),
    }))
    .filter(({ lines }) => lines.length > 0);
