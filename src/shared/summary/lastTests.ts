import type { Check } from '../content/schemas/check';
import { earliestDay } from '../dates';
import type { Words } from '../i18n/words';
import type { CheckStatus } from '../screening';
import { progressOf } from '../stored/changes';
import type { CheckRecord, Progress } from '../stored/schemas';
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
  const wanted = [sorted[0], status?.record, abnormal, sorted[1]].filter((record) => !!record);
  return newestFirst([...new Set(wanted)].slice(0, TESTS_A_CHECK));
}

const recordInWords = (record: CheckRecord, check: Check, words: Words): string =>
  [words.date(record.doneOn), ...recordLines(record, check, words)].join(' · ');

type Input = {
  records: readonly CheckRecord[];
  progress: Progress;
  checks: Check[];
  statuses: CheckStatus[];
  withNotes: boolean;
};

/** Every check with a past test, on the plan or not. */
export function lastTestsOf(
  { records, progress, checks, statuses, withNotes }: Input,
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
    const { lastTest } = progressOf(progress, check.id);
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
