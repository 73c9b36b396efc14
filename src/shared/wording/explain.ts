import type { Check } from '../content/schemas/check';
import { daysBetween, precisionOf, type Day } from '../dates';
import type { Words } from '../i18n/words';
import { isDue, type CheckStatus } from '../screening';
import { HEALTH_FACTS, type Profile } from '../stored';
import type { CheckRecord } from '../stored/schemas';

export const testName = (
  { test }: Pick<CheckRecord, 'test'>,
  check: Check | undefined,
  { t }: Words,
): string => check?.tests.find(({ id }) => id === test)?.name ?? t('record.unsureTest');

/** The date of a status, only as precisely as it is known. */
function dateLine(status: CheckStatus, today: Day, words: Words) {
  const { state, reason, nextDue, dueAs } = status;
  if (!nextDue || !dueAs) return undefined;
  const { t } = words;
  const values = {
    date: words.date(dueAs),
    when: words.when(dueAs),
    count: daysBetween(today, nextDue),
  };
  if (reason === 'toldDate')
    return t(status.unsettled.length > 0 ? 'why.followUpBy' : 'why.toldDate', values);
  if (!today.startsWith(dueAs) && nextDue < today)
    return t(`why.overdue.${precisionOf(dueAs)}`, values);
  if (state === 'due_now') return t('why.due', values);
  return t(state === 'due_soon' && dueAs === nextDue ? 'why.dueSoon' : 'why.nextDue', values);
}

function riskLine({ risks }: CheckStatus, { t }: Words): string {
  const health = HEALTH_FACTS.find((fact) => risks.includes(fact));
  return t(`why.risk.${health ?? 'family'}`);
}

function choiceLine({ purpose, recommendedAtAge: age, startsIn }: CheckStatus, words: Words) {
  if (purpose === 'risk') return words.t('why.familyRule');
  if (!age) return words.t('why.personalChoice');
  return startsIn
    ? words.t('why.recommendedIn', { age, when: words.when(startsIn) })
    : words.t('why.recommendedAt', { age });
}

/** What changes the meaning of a status, and so stands beside it wherever it is shown. */
export function caveatOf(status: CheckStatus, { t }: Words): string | undefined {
  const { need, reason, record, goals } = status;
  if (isDue(status) && goals.includes('assessment')) {
    return t(goals.includes('test') ? 'why.assessToo' : 'why.assessFirst');
  }
  if (need === 'followed' && reason === 'toldDate' && status.unsettled.length === 0) {
    return t('why.notRoutine');
  }
  return need === 'covered' && record?.result === 'unknown' ? t('why.ifNormal') : undefined;
}

/** Why a check stands as it does, in one line. `canAnswer` is whether the app has a question left to ask. */
export function headlineOf(
  status: CheckStatus,
  today: Day,
  words: Words,
  canAnswer = false,
): string {
  const { reason, need, state, record, rule, ageToday } = status;
  const values = { when: record && words.when(record.doneOn), age: status.startsAtAge };
  switch (reason) {
    case 'dated':
    case 'toldDate':
      return dateLine(status, today, words) ?? '';
    case 'higherRisk':
      return riskLine(status, words);
    case 'askNext':
    case 'doneEarly':
      return words.t(need === 'followed' ? 'why.followed' : `why.${reason}`, values);
    case 'noRecord':
      if (need === 'followed') return words.t('why.followed');
      if (need === 'assess') return words.t('why.askIfYouQualify');
      if (state === 'discuss') return choiceLine(status, words);
      return words.t(record ? 'why.oldRecord' : 'why.noRecord', values);
    case 'startsLater':
      if (status.startsWithAssessment) return words.t('why.assessedFrom', values);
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
export function notesOf(
  status: CheckStatus,
  check: Check,
  profile: Profile,
  words: Words,
): string[] {
  const { t } = words;
  const { reason, record, rule, state } = status;
  if (!record || !(status.nextDue || reason === 'done')) return [];
  const ahead = reason === 'done' || (reason === 'dated' && state !== 'due_now');
  return [
    t('why.countedFrom', { test: testName(record, check, words), date: words.date(record.doneOn) }),
    status.unsettled.length > 0 && t('why.isFollowUp'),
    status.isReminder && check.tests.find(({ remindNote }) => remindNote)?.remindNote,
    ahead && profile.health === null && check.assumes,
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
    record.result === 'abnormal' &&
      record.followed &&
      !record.backToRoutine &&
      t('record.wasFollowed'),
    record.returnOn && t('why.toldDate', { when: words.when(record.returnOn) }),
  ].filter((line) => typeof line === 'string');
}
