import type { Check } from '../content/schemas/check';
import { plain, quiet, strong, type Line } from '../handout';
import { intervalsOf, isDue, type CheckStatus } from '../screening';
import { answerBehind, HEALTH_FACTS } from '../stored';
import { bookingInWords } from '../wording/answers';
import type { SummaryContext } from './context';
import type { Item } from './items';
import { packYearsInWords } from './risks';

function assessment(status: CheckStatus, check: Check, context: SummaryContext): string {
  const { t } = context.words;
  const { reason, risks } = status;
  if (
    reason === 'hadBefore' ||
    reason === 'askNext' ||
    reason === 'relative' ||
    reason === 'doneEarly'
  ) {
    return t(`summary.request.${reason}`);
  }
  if (risks.length > 0) {
    const why = risks.map((risk) =>
      t(`summary.because.${HEALTH_FACTS.find((fact) => fact === risk) ?? 'family'}`),
    );
    return t('summary.request.assessRisk', { why: why.join(', ') });
  }
  const bySmoking = Object.keys(check.assessIf ?? {}).some(
    (key) => answerBehind(key) === 'smoking',
  );
  const why = bySmoking && packYearsInWords(context);
  return why ? t('summary.request.assessEligibility', { why }) : t('summary.request.applies');
}

function testing(status: CheckStatus, check: Check, { words: { t } }: SummaryContext): string {
  const { reason, rule, unsettled } = status;
  if (reason === 'toldDate') {
    return t(unsettled.length > 0 ? 'summary.request.followUpDue' : 'summary.request.repeat');
  }
  // With no schedule the rule names no test: some begin with a questionnaire.
  const [main] = Object.keys(intervalsOf(rule ?? undefined) ?? {});
  const test =
    rule?.schedule === 'once' ? check.tests[0] : check.tests.find(({ id }) => id === main);
  return test ? t('summary.request.test', { test: test.phrase }) : t('summary.request.screening');
}

function discussion({ need, reason, purpose, hangsOnAnswer }: CheckStatus) {
  if (need === 'answer' || reason === 'organUnspecified') return 'applies';
  if (hangsOnAnswer) return 'askRisks';
  if (need !== 'choice') return undefined;
  if (reason === 'noInterval' || reason === 'doneEarly') return 'again';
  return purpose === 'risk' ? 'discussFamily' : 'discuss';
}

/** What is asked of the clinician. A thing to do stands out, and a test booked ahead is not asked for. */
function asked(item: Item, testIsBooked: boolean, context: SummaryContext): Line[] {
  const { need, status, check } = item;
  const { t } = context.words;
  if (need === 'follow_up' || need === 'waiting') return [strong(t(`summary.request.${need}`))];
  if (!status || !check) return [];

  const toDiscuss = discussion(status);
  const isRoutine = context.person.profile.assessed[item.id] === 'routine';
  return [
    status.goals.includes('assessment') && strong(assessment(status, check, context)),
    isDue(status) &&
      status.goals.includes('test') &&
      !testIsBooked &&
      strong(testing(status, check, context)),
    toDiscuss && plain(t(`summary.request.${toDiscuss}`)),
    status.record?.result === 'unknown' && plain(t('summary.request.findResult')),
    need === 'followed' && quiet(t('summary.request.followed')),
    isRoutine && status.goals.length === 0 && quiet(t('summary.request.routine')),
  ].filter((line) => !!line);
}

export function requestsOf(item: Item, context: SummaryContext): Line[] {
  const { person, today, words } = context;
  const { t } = words;
  const appointments = person.appointments
    .map(({ checks, ...rest }) => ({ ...rest, own: checks.filter((it) => it.checkId === item.id) }))
    .filter(({ own }) => own.length > 0);
  // Today's appointment may be the very visit at which this is read.
  const testIsBooked = appointments.some(
    ({ day, own }) => day > today && own.some(({ goal }) => goal === 'test'),
  );
  return [
    ...asked(item, testIsBooked, context),
    ...appointments.map((appointment) =>
      plain(
        appointment.day < today
          ? t('summary.request.pastAppointment', { date: words.date(appointment.day) })
          : t('summary.request.booked', { date: bookingInWords(appointment, words) }),
      ),
    ),
  ];
}
