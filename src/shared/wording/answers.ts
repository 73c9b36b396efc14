import type { Guidance } from '../content/guidance';
import type { Day } from '../dates';
import type { Strings } from '../i18n/setup';
import type { Words } from '../i18n/words';
import { checklistOf, currentAge } from '../screening';
import {
  declarationOf,
  FAMILY_CANCERS,
  HEALTH_FACTS,
  type Appointment,
  type Detail,
  type Person,
  type Profile,
  type Question,
  type Relatives,
} from '../stored';
import { joinPhone } from './phone';

export type Choice = boolean | keyof Strings['answers'];

export const choiceInWords = (choice: Choice, { t }: Words): string =>
  t(`answers.${typeof choice === 'boolean' ? (choice ? 'yes' : 'no') : choice}`);

/** The answers that a question offers. */
export const optionsOf = (question: Question | Detail, words: Words) =>
  ((declarationOf(question).choices ?? []) as Choice[]).map((value) => ({
    value,
    label: choiceInWords(value, words),
  }));

/** One that only a later release knows is shown by its id. */
function cancerName(id: string, { t }: Words): string {
  const known = FAMILY_CANCERS.find((cancer) => cancer === id);
  return known ? t(`cancers.${known}.name`) : id;
}

export function healthName(id: string, { t }: Words): string {
  const known = HEALTH_FACTS.find((fact) => fact === id);
  return known ? t(`details.health.facts.${known}.short`) : id;
}

/** The checklist's answer, a line for each thing ticked. "None" says what it was none of. */
export function healthInWords(profile: Profile, today: Day, guidance: Guidance, words: Words) {
  const { health, hadBefore } = profile;
  const { facts, diagnoses } = checklistOf(profile, today, guidance);
  const ticked = [
    ...(health ?? []).map((id) => healthName(id, words)),
    ...hadBefore.map((id) => diagnoses.find((check) => check.id === id)?.hadBefore ?? id),
  ];
  if (ticked.length > 0) return ticked.join('\n');
  if (!health) return undefined;
  return words.t('details.health.noneOf', {
    facts: facts.map((id) => healthName(id, words).toLowerCase()).join(', '),
    checks: diagnoses.map(({ shortName }) => shortName.toLowerCase()).join(', '),
  });
}

export const relativesInWords = ({ count, youngestAge, unusual }: Relatives, { t }: Words) =>
  [
    youngestAge === null
      ? t('details.relatives.noAge', { count })
      : t('details.relatives.atAge', { count, age: youngestAge }),
    unusual && t('details.relatives.wasUnusual'),
  ]
    .filter(Boolean)
    .join('\n');

/** An answer as Settings and the summary show it. Undefined for one not given yet. */
export function answerInWords(
  field: Question | Detail,
  profile: Profile,
  today: Day,
  words: Words,
) {
  const { t } = words;
  const { bornIn, relativesHad, smoking } = profile;
  switch (field) {
    case 'age':
      return String(currentAge(profile, today));
    case 'bornIn':
      return bornIn ? words.date(bornIn) : undefined;
    case 'relativesHad':
      if (!Array.isArray(relativesHad)) return relativesHad ? t('answers.unsure') : undefined;
      return (
        relativesHad.map((cancer) => cancerName(cancer, words)).join(', ') ||
        t('details.relativesHad.noneOf')
      );
    case 'health':
      return profile.health?.map((id) => healthName(id, words)).join(', ') ?? undefined;
    case 'smoking':
      if (!smoking) return undefined;
      return t(smoking.quitYear ? 'details.smoking.former' : 'details.smoking.current', {
        count: smoking.years,
        perDay: Math.max(1, Math.round(smoking.perDay)),
        year: smoking.quitYear ?? smoking.answeredOn.slice(0, 4),
      });
    default: {
      const choice = profile[field];
      return choice === null ? undefined : choiceInWords(choice, words);
    }
  }
}

/** Its number with its extension. One from format 2 may hold both as they were typed. */
export const phoneOf = ({ phone, extension }: Pick<Appointment, 'phone' | 'extension'>) =>
  phone && joinPhone({ number: phone, extension });

export const bookingInWords = (
  { day, time }: Pick<Appointment, 'day' | 'time'>,
  words: Words,
): string =>
  time
    ? words.t('booking.dayAndTime', { date: words.date(day), time: words.time(time) })
    : words.date(day);

export const bookingLine = (booking: Appointment, today: Day, words: Words): string =>
  booking.day < today
    ? words.t('booking.didItHappen', { date: words.date(booking.day) })
    : words.t('booking.reminder', { date: bookingInWords(booking, words) });

/** Someone with no name is whoever holds the device. */
export const nameOf = ({ name }: Pick<Person, 'name'>, { t }: Words): string =>
  name ?? t('people.me');
