import { truthOf, type Facts } from '../content/conditions';
import type { Guidance } from '../content/guidance';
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

/** A check with its own rules and past tests: all that no answer changes. */
export type CheckFile = { check: Check; rules: Rule[]; tests: PastTests };

export function checkFilesOf(
  records: readonly CheckRecord[],
  { checks, rules }: Pick<Guidance, 'checks' | 'rules'>,
): CheckFile[] {
  const recordsOf = new Map(checks.map(({ id }) => [id, [] as CheckRecord[]]));
  for (const record of records) recordsOf.get(record.checkId)?.push(record);
  return checks.map((check) => ({
    check,
    rules: rules.filter(({ checkId }) => checkId === check.id),
    tests: pastTestsOf(recordsOf.get(check.id) ?? [], check.tests),
  }));
}

export function contextOf(
  { check, rules, tests }: CheckFile,
  profile: Profile,
  today: Day,
): CheckContext {
  const facts = personFacts(profile, today, check.familyCancers[0]);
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
