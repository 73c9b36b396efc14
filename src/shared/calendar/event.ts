import type { Check } from '../content/schemas/check';
import { addDays, asRoughAs, precisionOf, type Day } from '../dates';
import type { Words } from '../i18n/words';
import type { StackParams } from '../navigation';
import { dayOfTurning, type CheckStatus } from '../screening';
import type { Booking, Profile } from '../stored/schemas';

export type CalendarEvent = {
  title: string;
  day: Day;
  /** `HH:mm` on the calendar's own clock. Null lasts all day. */
  time: string | null;
  place: string | null;
  lines: string[];
  /** The days on whose morning an alert rings. */
  alertDays: Day[];
  /** One more alert, for an event that has a time. */
  alertHoursBefore: number | null;
};

type Subject = {
  kind: StackParams['Calendar']['event'];
  check: Check;
  status: CheckStatus;
  booking: Booking | null;
  profile: Profile;
  today: Day;
};

/** Calendars are synced and shared, so without `named` none of our words tells which check it is. */
type Choices = { named: boolean; withPlace: boolean };

const DAYS_TO_BOOK = [56, 28];
const HOURS_TO_GET_THERE = 2;

/** Null when there is no such date ahead. */
export function eventOf(subject: Subject, choices: Choices, words: Words): CalendarEvent | null {
  const { kind, check } = subject;
  const event = { booking: appointment, due: dueDate, start: startAge }[kind](
    subject,
    choices,
    words,
  );
  if (!event) return null;
  const title = words.t(`calendar.titles.${kind}.${choices.named ? 'named' : 'plain'}`, {
    check: check.name,
  });
  return { ...event, title };
}

const mornings = (day: Day, daysBefore: number[], today: Day): Day[] =>
  daysBefore.map((days) => addDays(day, -days)).filter((morning) => morning > today);

function appointment({ booking, today }: Subject, { withPlace }: Choices, { t }: Words) {
  if (!booking || booking.day < today) return null;
  const { day, time, place, phone } = booking;
  return {
    day,
    time,
    place: withPlace ? place : null,
    lines: withPlace && phone ? [`${t('calendar.phone')} ${phone}`] : [],
    alertDays: mornings(day, [1], today),
    alertHoursBefore: time ? HOURS_TO_GET_THERE : null,
  };
}

function reminder(day: Day, lines: string[], today: Day, { t }: Words) {
  if (day <= today) return null;
  const ahead = mornings(day, DAYS_TO_BOOK, today);
  return {
    day,
    time: null,
    place: null,
    lines: [...lines, t('calendar.openApp', { app: t('app.name') })],
    alertDays: ahead.length > 0 ? ahead : [addDays(today, 1)],
    alertHoursBefore: null,
  };
}

/** Naming the check adds no history: what the date rests on and assumes stays in the app. */
function dueDate({ status: { nextDue, dueAs }, today }: Subject, _: Choices, words: Words) {
  const { t } = words;
  if (!nextDue || !dueAs) return null;
  const rough = precisionOf(dueAs) === 'day' ? [] : [t('calendar.rough')];
  return reminder(
    nextDue,
    [t('calendar.due', { when: words.when(dueAs) }), ...rough],
    today,
    words,
  );
}

/** With no month of birth, the birthday is only known to fall in the year before the event. */
function startAge({ status, profile, today }: Subject, { named }: Choices, words: Words) {
  const { t } = words;
  const age = status.startsAtAge;
  if (age === null) return null;
  const day = dayOfTurning(profile, age);
  const birthday = profile.bornIn
    ? t('calendar.turnsIn', { age, when: words.when(asRoughAs(day, profile.bornIn)) })
    : t('calendar.turnsBy', { age, date: words.date(day) });
  return reminder(day, [named ? birthday : t('calendar.starts')], today, words);
}
