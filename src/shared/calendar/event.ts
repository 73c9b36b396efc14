import { addDays, asRoughAs, precisionOf, toDay, type Day } from '../dates';
import type { Words } from '../i18n/words';
import { dayOfTurning, type CheckStatus } from '../screening';
import type { Appointment, Profile } from '../stored';
import { phoneOf } from '../wording/answers';
import { alertFor, type Instant, type When } from './times';

export type CalendarEvent = When & {
  title: string;
  place: string | null;
  lines: string[];
  alert: Instant;
};

type Reminder = { kind: 'due' | 'start'; status: CheckStatus; profile: Profile };

export type EventSubject = (Reminder | { kind: 'booking'; booking: Appointment | undefined }) & {
  /** The check, or an appointment's checks. */
  name: string;
};

/** `now` is an ISO instant. */
type Timed = { now: string };

/** Calendars are synced and shared, so without `named` none of our words tells which check it is. */
type Choices = {
  named: boolean;
  withPlace: boolean;
  /** Whose it is, if they want that in the title. */
  person?: string | null;
};

const DAYS_TO_BOOK = [56, 28];

/** Null when there is no such date ahead. */
export function eventOf(
  subject: EventSubject & Timed,
  choices: Choices,
  words: Words,
): CalendarEvent | null {
  const { kind, name, now } = subject;
  const event =
    kind === 'booking'
      ? appointment(subject.booking, choices, words)
      : { due: dueDate, start: startAge }[kind](subject, choices, words);
  const alert = event && alertFor(event, Date.parse(now));
  if (!alert) return null;
  const title = words.t(`calendar.titles.${kind}.${choices.named ? 'named' : 'plain'}`, {
    check: name,
  });
  return { ...event, title: choices.person ? `${choices.person} · ${title}` : title, alert };
}

function appointment(booking: Appointment | undefined, { withPlace }: Choices, { t }: Words) {
  if (!booking) return null;
  const { day, time, place } = booking;
  const phone = phoneOf(booking);
  return {
    day,
    time,
    place: withPlace ? place : null,
    lines: withPlace && phone ? [`${t('calendar.phone')} ${phone}`] : [],
  };
}

/** It sits on the day to book, so `lines` must give the date that it is for. */
function reminder(due: Day, lines: string[], now: string, { t }: Words) {
  const today = toDay(new Date(now));
  if (due <= today) return null;
  const toBook = DAYS_TO_BOOK.map((days) => addDays(due, -days)).find((day) => day > today);
  return {
    day: toBook ?? addDays(today, 1),
    time: null,
    place: null,
    lines: [...lines, t('calendar.openApp', { app: t('app.name') })],
  };
}

/** Naming the check adds no history: what the date rests on and assumes stays in the app. */
function dueDate({ status: { nextDue, dueAs }, now }: Reminder & Timed, _: Choices, words: Words) {
  const { t } = words;
  if (!nextDue || !dueAs) return null;
  const rough = precisionOf(dueAs) === 'day' ? [] : [t('calendar.rough')];
  return reminder(nextDue, [t('calendar.due', { when: words.when(dueAs) }), ...rough], now, words);
}

/** With no month of birth, the birthday is only known to fall in the year before `day`. */
function startAge({ status, profile, now }: Reminder & Timed, { named }: Choices, words: Words) {
  const { t } = words;
  const age = status.startsAtAge ?? status.recommendedAtAge;
  if (age === null) return null;
  const day = dayOfTurning(profile, age);
  const line = named ? 'turns' : 'starts';
  const birthday = profile.bornIn
    ? t(`calendar.${line}In`, { age, when: words.when(asRoughAs(day, profile.bornIn)) })
    : t(`calendar.${line}By`, { age, date: words.date(day) });
  return reminder(day, [birthday], now, words);
}
