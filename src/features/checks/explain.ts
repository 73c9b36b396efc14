import { checks, rules } from '../../shared/content/guidelines';
import { byId } from '../../shared/content/lookup';
import { daysBetween, type Day } from '../../shared/dates';
import type { Words } from '../../shared/i18n';
import { hasFamilyHistory, Reason, type CheckStatus } from '../../shared/screening';
import type { Profile } from '../../shared/stored/schemas';

type Explanation = { headline: string; notes: string[] };

/** A status in words: why, and whatever must never be left unsaid beside it. */
export function explain(
  status: CheckStatus,
  profile: Profile,
  today: Day,
  { t, say, date }: Words,
): Explanation {
  const { reason, state, nextDue, record, checkId } = status;
  const lines = (headline: string, ...notes: (string | false | undefined)[]) => ({
    headline,
    notes: notes.filter((note) => typeof note === 'string'),
  });
  const rule = byId(rules, status.ruleId);
  const lastOn = record && date(record.doneOn);

  if (nextDue) {
    const values = { date: date(nextDue), count: daysBetween(today, nextDue) };
    const { assumes } = checks[checkId];
    const when = state === 'due_soon' ? 'dueSoon' : nextDue < today ? 'overdue' : 'nextDue';
    return lines(
      t(`why.${when}`, values),
      [t('why.assumes'), assumes && say(assumes)].filter(Boolean).join(' '),
      status.dueAfterAgesEnd && t('why.afterAges'),
    );
  }

  switch (reason) {
    case Reason.followUp:
      return lines(t('why.followUp', { date: lastOn }));
    case Reason.organUnspecified:
      return lines(t('why.unspecified'));
    case Reason.startsLater:
      return lines(
        t('why.startsAt', { age: status.startsAtAge }),
        hasFamilyHistory(profile) && t('why.askNow'),
        profile.region === 'international' && t('why.someStartEarlier'),
      );
    case Reason.notRecommended:
      return lines(
        t(rule.recommendation === 'not_recommended' ? 'why.advisedAgainst' : 'why.pastAges'),
      );
    case Reason.noInterval:
      return lines(t('why.noInterval', { date: lastOn }));
    default:
      if (state === 'due_now') return lines(t('why.noRecord'));
      if (rule.requiresFamilyHistory) return lines(t('why.askNow'));
      return lines(t(rule.requiresSmoking ? 'why.dependsOnSmoking' : 'why.personalChoice'));
  }
}
