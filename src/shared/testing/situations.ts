import { situationOf } from '../access';
import { progressOf } from '../stored/changes';
import { NOTHING_STORED } from '../stored/schemas';
import { guidanceFor } from './guidance';
import { buildPlan } from '../screening';
import { EVERYTHING, profileOf, TODAY } from './people';

/** A Quebecer of 60 whom every check concerns, unless told otherwise. Undefined if it is left out. */
export function situationFor(checkId, answers = {}, more = {}) {
  const { records = [], exceptions = [], hasLetter = false, language = 'en' } = more;
  const profile = profileOf({ ...EVERYTHING, age: 60, jurisdiction: 'quebec', ...answers });
  const guidance = guidanceFor(profile.jurisdiction, language);
  const checks = guidance.checks.filter(({ id }) => id === checkId);
  const [status] = buildPlan({ profile, records, today: TODAY }, { ...guidance, checks }).statuses;
  const progress = {
    ...NOTHING_STORED.progress,
    exceptions,
    checks: { [checkId]: { ...progressOf(NOTHING_STORED.progress, checkId), hasLetter } },
  };
  return status && situationOf(status, { profile, progress }, guidance);
}
