import type { Day } from '../dates';
import type { Words } from '../i18n/words';
import { currentAge } from '../screening';
import type { Booking, Profile } from '../stored/schemas';
import type { Detail, Question } from '../vocabulary';

export type Choice = boolean | 'yes' | 'no' | 'unsure' | 'unspecified' | 'female' | 'male';

export const choiceInWords = (choice: Choice, { t }: Words): string =>
  t(`answers.${typeof choice === 'boolean' ? (choice ? 'yes' : 'no') : choice}`);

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
        relativesHad.map((cancer) => t(`cancers.${cancer}.name`)).join(', ') ||
        t('details.relativesHad.none')
      );
    case 'smoking':
      if (!smoking) return undefined;
      return t(smoking.quitYear ? 'details.smoking.former' : 'details.smoking.current', {
        count: smoking.years,
        perDay: smoking.perDay,
        year: smoking.quitYear ?? smoking.answeredOn.slice(0, 4),
      });
    default: {
      const choice = profile[field];
      return choice === null ? undefined : choiceInWords(choice, words);
    }
  }
}

/** The details that the first answers have not made moot. */
export const stillMatters = (detail: Detail, { familyCancer, everSmoked }: Profile): boolean =>
  detail === 'relativesHad' ? familyCancer !== 'no' : detail !== 'smoking' || everSmoked;

export const bookingInWords = ({ day, time }: Booking, words: Words): string =>
  time
    ? words.t('booking.dayAndTime', { date: words.date(day), time: words.time(time) })
    : words.date(day);

export const bookingLine = (booking: Booking, today: Day, words: Words): string =>
  booking.day < today
    ? words.t('booking.didItHappen', { date: words.date(booking.day) })
    : words.t('booking.reminder', { date: bookingInWords(booking, words) });
