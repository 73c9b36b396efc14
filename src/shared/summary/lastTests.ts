import type { Check } from '../content/schemas/check';
import { earliestDay } from '../dates';
import type { Words } from '../i18n/words';
import type { CheckStatus } from '../screening';
import type { Choices } from '../stored';
import type { CheckRecord } from '../stored/schemas';
import { recordLines } from '../wording/explain';
import type { Entry } from './document';
import { fitNotes } from './fitNotes';

const TESTS_A_CHECK = 3;

const newestFirst = (records: readonly CheckRecord[]) =>
  records
    .map((record) => ({ record, day: earliestDay(record.doneOn) }))
    .sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day))
    .map(({ record }) => record);

/** However old they are, the test that the plan rests on and the last abnormal one are kept. */
function worthListing(own: CheckRecord[], status: CheckStatus | undefined): CheckRecord[] {
  const sorted = newestFirst(own);
  const abnormal = sorted.find(({ result }) => result === 'abnormal');
  const deciding = sorted.find(({ id }) => id === status?.record?.id);
  const wanted = [sorted[0], deciding, abnormal, sorted[1]].filter((record) => !!record);
  return newestFirst([...new Set(wanted)].slice(0, TESTS_A_CHECK));
}

const recordInWords = (record: CheckRecord, check: Check, words: Words): string =>
  [words.date(record.doneOn), ...recordLines(record, check, words)].join(' · ');

type Input = {
  records: readonly CheckRecord[];
  lastTests: Choices['lastTests'];
  checks: Check[];
  statuses: CheckStatus[];
  withNotes: boolean;
};

/** Every check with a past test, on the plan or not. */
export function lastTestsOf(
  { records, lastTests, checks, statuses, withNotes }: Input,
  words: Words,
) {
  const { t } = words;
  const histories = checks.map((check) => {
    const own = records.filter(({ checkId }) => checkId === check.id);
    const status = statuses.find(({ checkId }) => checkId === check.id);
    const listed = worthListing(own, status);
    return { check, status, listed, others: own.length - listed.length };
  });
  const noted = histories.flatMap(({ listed }) => listed).filter(({ note }) => note?.trim());
  const notes = withNotes ? fitNotes(noted.map(({ note }) => note ?? '')) : [];

  const entries = histories.flatMap(({ check, status, listed, others }): Entry | [] => {
    const lastTest = lastTests[check.id];
    const lines = listed.flatMap((record) => {
      const note = notes[noted.indexOf(record)];
      const label = t(note?.cut ? 'summary.noteCut' : 'summary.note');
      return [recordInWords(record, check, words), ...(note ? [`${label} ${note.text}`] : [])];
    });
    if (lines.length === 0 && status && lastTest) lines.push(t(`why.lastTest.${lastTest}`));
    const smallPrint = others > 0 ? [t('summary.otherTests', { count: others })] : [];
    return lines.length > 0 ? { title: check.name, lines, smallPrint } : [];
  });
  return { entries, hasNotes: noted.length > 0 };
}
