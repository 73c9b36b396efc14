import type { Guidance } from '../content/guidance';
import type { CheckId } from '../content/ids';
import type { Day } from '../dates';
import { buildPlan } from '../screening';
import { edited, putSearch, together, type Answered, type PersonChange } from '../stored';

type Rules = Pick<Guidance, 'checks' | 'rules'>;

/** What a check's records make its calls about. Undefined is the check itself. */
function owedFor(id: CheckId, { profile, records }: Answered, guidance: Rules, today: Day) {
  const checks = guidance.checks.filter((check) => check.id === id);
  const [status] = buildPlan({ profile, records, today }, { ...guidance, checks }).statuses;
  return status?.purpose === 'result' || status?.purpose === 'follow_up'
    ? status.purpose
    : undefined;
}

/**
 * A no answers one request. Where a change to the records starts or ends a follow-up or the wait for
 * a result, that check's routes are all untried again.
 */
export const reopeningRoutes =
  (change: PersonChange, guidance: Rules, today: Day): PersonChange =>
  (before) => {
    const edit = change(before);
    if (!edit.records) return edit;
    const after = edited(before, edit);
    const outdated = after.searches.filter(
      ({ checkId, tried }) =>
        tried.length > 0 &&
        owedFor(checkId, before, guidance, today) !== owedFor(checkId, after, guidance, today),
    );
    return together(() => edit, ...outdated.map((it) => putSearch({ ...it, tried: [] })))(before);
  };
