import { buildPlan } from '../../../shared/screening';
import { EVERYTHING, profileOf, TODAY } from '../../../shared/testing/people';

/** A Quebecer of 60 to whom every check applies, unless the answers say otherwise. */
export function inputFor(checkId, answers = {}, { records = [], ...more } = {}) {
  const profile = profileOf({ ...EVERYTHING, age: 60, region: 'quebec', ...answers });
  const { statuses } = buildPlan({ profile, records, today: TODAY });
  return { profile, status: statuses.find((status) => status.checkId === checkId), ...more };
}
