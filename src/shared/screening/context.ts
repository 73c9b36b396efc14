import { truthOf, type Facts } from '../content/conditions';
import type { Check } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import { earliestDay, type Day } from '../dates';
import { personFacts, type CheckRecord, type Profile } from '../stored';
import { currentAge } from './age';
import { pastTestsOf, type PastTests } from './pastTests';
import { ruleBookOf, type RuleBook } from './ruleBook';
import type { CheckStatus } from './status';

/** One check, for one person, on one day. */
export type CheckContext = {
  check: Check;
  profile: Profile;
  today: Day;
  age: number;
  facts: Facts;
  relative: CheckStatus['relative'];
  rules: RuleBook;
  tests: PastTests;
};

function relativeFor({ familyCancers }: Check, facts: Facts): CheckStatus['relative'] {
  const had = familyCancers.length > 0 && truthOf({ relativeHad: familyCancers }, facts);
  return had === undefined ? 'maybe' : had ? 'had' : 'no';
}

/** `records` and `rules` are the check's own. */
export function contextOf(
  check: Check,
  { profile, records, today }: { profile: Profile; records: CheckRecord[]; today: Day },
  rules: Rule[],
): CheckContext {
  const facts = personFacts(profile, today, check.familyCancers[0]);
  const tests = pastTestsOf(records, check.tests);
  return {
    check,
    profile,
    today,
    age: currentAge(profile, today),
    facts,
    relative: relativeFor(check, facts),
    tests,
    rules: ruleBookOf(rules, {
      facts,
      today,
      testedOn: tests.newest && earliestDay(tests.newest.doneOn),
      profile,
    }),
  };
}
