import type { Guidance } from '../content/guidance';
import type { Check } from '../content/schemas/check';
import { earliestDay } from '../dates';
import { withEntry, type CheckRecord, type Matter, type Verdict } from '../stored';
import { buildPlan } from './buildPlan';
import { pastTestsOf } from './pastTests';
import type { CheckStatus, PlanInput } from './status';

export const awaitsVerdict = (status: CheckStatus | undefined): boolean =>
  status?.goals.includes('assessment') ?? false;

/** The record on which a return date would stay open, and put every unsettled result in hand. */
function recordToDate({ id, tests }: Check, all: readonly CheckRecord[], unsettled: CheckRecord[]) {
  const definitiveIds = tests.filter((test) => test.settlesFollowUp).map((test) => test.id);
  const records = all.filter(({ checkId }) => checkId === id);
  const definitive = records.filter(({ test }) => definitiveIds.includes(test));
  const onlyThose = definitive.length > 0 || (definitiveIds.length > 0 && unsettled.length > 0);
  const { newest } = pastTestsOf(onlyThose ? definitive : records, tests);
  const isLater = ({ doneOn }: CheckRecord) =>
    earliestDay(doneOn) > earliestDay(newest?.doneOn ?? doneOn);
  return unsettled.some(isLater) ? undefined : newest;
}

/** What a professional's word on a check is about. Once it is given, what it was about. */
export function matterOf(check: Check, input: PlanInput, { rules }: Pick<Guidance, 'rules'>) {
  const { id } = check;
  const { profile } = input;
  const statusWith = (assessed: typeof profile.assessed) =>
    buildPlan({ ...input, profile: { ...profile, assessed } }, { checks: [check], rules })
      .statuses[0];
  const now = statusWith(profile.assessed);
  const open = awaitsVerdict(now);
  const status = open ? now : statusWith(withEntry(profile.assessed, id, undefined));
  const offPlan = profile.hadBefore.filter((other) => other === id);
  const { unsettled = [], diagnoses = offPlan, risks = [] } = status ?? {};

  // What was said of another check's diagnosis is changed from here only when nothing else is at issue.
  const own = diagnoses.includes(id) || risks.length > 0;
  const others = diagnoses.filter((other) => other !== id);
  const unassessed = others.filter((other) => !profile.assessed[other]);
  const about = own || unsettled.length > 0 || open ? unassessed : others;
  const ids = own || (about.length === 0 && unsettled.length === 0) ? [id, ...about] : about;

  const dated = recordToDate(check, input.records, unsettled);
  const outside = diagnoses.length + risks.length > 0;
  const matter: Matter = { checkId: id, open, ids, outside, unsettled, dated };

  function given(): Verdict | undefined {
    if (open) return undefined;
    const said = profile.assessed[ids[0] ?? id];
    return said !== 'routine' && now?.reason === 'toldDate' && now.record === dated ? 'date' : said;
  }
  const offered: Verdict[] = dated
    ? ['routine', 'followed', 'date', 'undecided']
    : ['routine', 'followed', 'undecided'];
  return {
    ...matter,
    risks,
    diagnoses: diagnoses.filter((diagnosis) => ids.includes(diagnosis)),
    offered,
    given: given(),
  };
}
