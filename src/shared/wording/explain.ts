import type { Check } from '../content/schemas/check';
import { daysBetween, precisionOf, type Day } from '../dates';
import type { Words } from '../i18n/words';
import { awaitsFollowUp, type CheckStatus } from '../screening';
import type { CheckRecord } from '../stored/schemas';

export const testName = (
  { test }: Pick<CheckRecord, 'test'>,
  check: Check | undefined,
  { t }: Words,
): string => check?.tests.find(({ id }) => id === test)?.name ?? t('record.unsureTest');

/** The date of a status, only as precisely as it is known. */
function dateLine(status: CheckStatus, today: Day, words: Words) {
  const { state, reason, nextDue, dueAs } = status;
  const isFollowUp = awaitsFollowUp(status);
  if (!nextDue || !dueAs) return undefined;
  const { t } = words;
  const values = {
    date: words.date(dueAs),
    when: words.when(dueAs),
    count: daysBetween(today, nextDue),
  };
  if (reason === 'toldDate') return t(isFollowUp ? 'why.followUpBy' : 'why.toldDate', values);
  if (!today.startsWith(dueAs) && nextDue < today)
    return t(`why.overdue.${precisionOf(dueAs)}`, values);
  if (state === 'due_now') return t('why.due', values);
  return t(state === 'due_soon' && dueAs === nextDue ? 'why.dueSoon' : 'why.nextDue', values);
}

/** Why a check stands as it does, in one line. `canAnswer` is whether the app has a question left to ask. */
export function headlineOf(
  status: CheckStatus,
  today: Day,
  words: Words,
  canAnswer = false,
): string {
  const { reason, state, record, rule, ageToday } = status;
  const values = { when: record && words.when(record.doneOn), age: status.startsAtAge };
  switch (reason) {
    case 'dated':
    case 'toldDate':
      return dateLine(status, today, words) ?? '';
    case 'noRecord':
      if (status.purpose === 'relative') return words.t('why.familyRule');
      if (state === 'discuss') return words.t('why.personalChoice');
      return words.t(record ? 'why.oldRecord' : 'why.noRecord', values);
    case 'startsLater':
      return status.startsIn
        ? words.t('why.startsIn', { ...values, when: words.when(status.startsIn) })
        : words.t('why.startsLater', values);
    case 'needsAnswer':
      return words.t(canAnswer ? 'why.needsAnswer' : 'why.dependsOnUnknown');
    case 'notEligible':
      return words.t((rule?.maxAge ?? Infinity) < ageToday ? 'why.pastAges' : 'why.notEligible');
    default:
      return words.t(`why.${reason}`, values);
  }
}

/** What must never be left unsaid beside a date: where it came from, and what it assumes. */
export function notesOf(status: CheckStatus, check: Check, words: Words): string[] {
  const { t } = words;
  const { reason, record, rule, state } = status;
  if (!record || !(status.nextDue || reason === 'done')) return [];
  const ahead = reason === 'done' || (reason === 'dated' && state !== 'due_now');
  return [
    t('why.countedFrom', { test: testName(record, check, words), date: words.date(record.doneOn) }),
    awaitsFollowUp(status) && t('why.isFollowUp'),
    status.doneEarly && t('why.doneEarly'),
    ahead && record.result === 'unknown' && t('why.assumesNormal'),
    ahead && check.assumes,
    reason === 'dated' && rule?.dateNote,
    status.mayBePastAges && t('why.mayBePastAges'),
  ].filter((note) => typeof note === 'string');
}

/** A record's test, result and return date, one to a line. */
export function recordLines(record: CheckRecord, check: Check | undefined, words: Words): string[] {
  const { t } = words;
  return [
    `${testName(record, check, words)} · ${t(`record.results.${record.result}.short`)}`,
    record.result === 'abnormal' && record.backToRoutine && t('record.wasBackToRoutine'),
    record.returnOn && t('why.toldDate', { when: words.when(record.returnOn) }),
  ].filter((line) => typeof line === 'string');
}
