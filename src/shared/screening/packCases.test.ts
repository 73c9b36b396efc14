import { byId } from '../content/lookup';
import { addDays } from '../dates';
import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { EVERYTHING, profileOf, recordOf } from '../testing/people';
import { buildPlan } from '.';

function casesOf(jurisdiction) {
  const { today, cases } = require(`../content/data/jurisdictions/${jurisdiction}/cases.json`);
  return cases.map((written) => {
    const { check, test, on, relative, smoked, expect, rule, ...answers } = written;
    const [years, perDay, quitYear] = smoked ?? [];
    const profile = profileOf({
      ...EVERYTHING,
      ...answers,
      jurisdiction,
      ageAnsweredOn: today,
      ...(smoked && { smoking: { years, perDay, quitYear, answeredOn: today } }),
      ...(relative && {
        familyCancer: 'yes',
        relativesHad: relative === 'unsure' ? relative : [relative],
      }),
    });
    return { written, input: { profile, records: test ? [recordOf(check, test, on)] : [], today } };
  });
}

/** The case as the plan would write it. */
function outcome({ written, input }, { checks, rules }) {
  const [status] = buildPlan(input, { checks: [byId(checks, written.check)], rules }).statuses;
  const { state, reason, nextDue, startsAtAge, rule } = status ?? {};
  return {
    ...written,
    expect: status ? [state, reason, nextDue ?? startsAtAge].filter(Boolean).join(' ') : null,
    rule: written.rule && rule?.id,
  };
}

/** Every copy of a value in which one number or day is off by one. */
function* offByOne(value, path = '') {
  for (const step of [-1, 1]) {
    if (typeof value === 'number') yield [`${path} ${value + step}`, value + step];
    if (path === '.earlier.before') yield [`${path} ${step}`, addDays(value, step)];
  }
  for (const key of typeof value === 'object' ? Object.keys(value ?? {}) : []) {
    for (const [name, changed] of offByOne(value[key], `${path}.${key}`)) {
      yield [name, { ...value, [key]: changed }];
    }
  }
}

/** Whether the one age that a change adds to a rule, or takes from it, never reaches that rule. */
function isShadowed(rule, changed, { checks, rules }) {
  const covers = ({ minAge, maxAge }, age) => age >= minAge && age <= (maxAge ?? Infinity);
  const age = [rule, changed]
    .flatMap(({ minAge, maxAge }) => [minAge, maxAge ?? minAge])
    .find((bound) => covers(rule, bound) !== covers(changed, bound));
  if (age === undefined) return false;
  const checkIsHidden = age < byId(checks, rule.checkId).shownFromAge;
  const earlierRuleWins = rules
    .slice(0, rules.indexOf(rule))
    .some(
      (other) =>
        other.checkId === rule.checkId &&
        covers(other, age) &&
        Object.entries(other.when ?? {}).every(([key, wanted]) => rule.when?.[key] === wanted),
    );
  return checkIsHidden || earlierRuleWins;
}

describe.each(JURISDICTIONS)('%s', (id) => {
  const guidance = guidanceFor(id);
  const cases = casesOf(id);

  test('the plan gives each of its cases', () => {
    expect(cases.map((one) => outcome(one, guidance))).toEqual(cases.map(({ written }) => written));
  });

  test('changing any figure of any rule by one fails a case', () => {
    // A borrowed rule is proved where it comes from.
    const borrowed = guidance.fallsBackOn ? guidanceFor(guidance.fallsBackOn).rules : [];
    const own = guidance.rules.filter((rule) => !borrowed.some((other) => other.id === rule.id));
    const changes = own.flatMap((rule) => [...offByOne(rule)].map((change) => [rule, ...change]));
    const unnoticed = changes.filter(([rule, , changed]) => {
      const rules = guidance.rules.map((other) => (other === rule ? changed : other));
      const fails = (one) => {
        const got = outcome(one, { ...guidance, rules });
        return got.expect !== one.written.expect || got.rule !== one.written.rule;
      };
      const noticed = cases.some((one) => one.written.check === rule.checkId && fails(one));
      return !noticed && !isShadowed(rule, changed, guidance);
    });
    expect(changes.length).toBeGreaterThanOrEqual(own.length * 2);
    expect(unnoticed.map(([rule, name]) => rule.id + name)).toEqual([]);
  });
});
