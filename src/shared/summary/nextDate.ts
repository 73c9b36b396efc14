import { latestDay, type RoughDate } from '../dates';
import { plain, quiet, strong, type Line } from '../handout';
import type { Words } from '../i18n/words';
import type { CheckStatus } from '../screening';
import type { SummaryContext } from './context';
import type { Item } from './items';

/** It ties a date to what the date assumes, which stands with its rule. */
export const CAVEAT_MARK = '*';

export function caveatsOf({ status, check, declined }: Item, { t }: Words): string[] {
  if (status?.reason !== 'dated' || declined) return [];
  return [
    status.isReminder && check?.tests.find(({ remindNote }) => remindNote)?.remindNote,
    status.rule?.dateNote,
    status.mayBePastAges && t('why.mayBePastAges'),
  ].filter((caveat) => typeof caveat === 'string');
}

function withNoDate(status: CheckStatus, { t }: Words): Line {
  const { need, reason, startsAtAge, recommendedAtAge } = status;
  switch (need) {
    case 'due':
    case 'soon':
      return strong(t('summary.next.now'));
    case 'follow_up':
    case 'assess':
      return plain(t('summary.next.toSet'));
    case 'later': {
      const what = status.startsWithAssessment ? 'assessAt' : 'startsAt';
      return plain(t(`summary.next.${what}`, { age: startsAtAge }));
    }
    case 'choice':
      return recommendedAtAge
        ? plain(t('summary.next.recommendedAt', { age: recommendedAtAge }))
        : quiet(t('summary.next.choice'));
    case 'none':
      return quiet(t(reason === 'notOffered' ? 'summary.next.notOffered' : 'summary.next.none'));
    default:
      return quiet(t(`summary.next.${need}`));
  }
}

/** Every return date that is still open, whatever the status; or else the plan's own date. */
export function nextDatesOf(item: Item, { today, words }: SummaryContext): Line[] {
  const { status, returnDates } = item;
  const { t } = words;
  function dated(date: RoughDate, ending: string): Line {
    const text = words.date(date);
    if (latestDay(date) < today) return strong(t('summary.next.since', { date: text }) + ending);
    return (date <= today ? strong : plain)(text + ending);
  }

  if (returnDates.length > 0) {
    const dates = new Set(returnDates.map(({ returnOn }) => returnOn));
    return Array.from(dates, (date) => dated(date, `, ${t('summary.next.advised')}`));
  }
  if (!status) return item.check ? [quiet(t('summary.next.offPlan'))] : [];
  if (!status.dueAs) return [withNoDate(status, words)];
  return [dated(status.dueAs, caveatsOf(item, words).length > 0 ? CAVEAT_MARK : '')];
}
