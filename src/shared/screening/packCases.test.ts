import { truthOf } from '../content/conditions';
import { byId } from '../content/lookup';
import { addDays, isDay } from '../dates';
import { HEALTH_FACTS } from '../stored';
import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { EVERYTHING, profileOf, recordOf } from '../testing/people';
import { buildPlan } from '.';

function casesOf(jurisdiction) {
  const file = require(`../content/data/jurisdictions/${jurisdiction}/cases.json`);
  return file.cases.map((written) => {
    const { check, test, on, relative, relatives, smoked, expect, need, rule, ...rest } = written;
    const { today = file.today, ...answers } = rest;
    const [count, youngestAge, unusual] = relatives ?? [];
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
      ...(relatives && {
        relativeDetails: { [relative]: { count, youngestAge, unusual: !!unusual } },
      }),
    });
    const records = [on ?? []].flat().map((day) => recordOf(check, test, day));
    return { written, input: { profile, records, today } };
  });
}

/** The case as the plan would write it. */
function outcome({ written, input }, { checks, rules }) {
  const [status] = buildPlan(input, { checks: [byId(checks, written.check)], rules }).statuses;
  const { state, reason, need, nextDue, startsAtAge, rule } = status ?? {};
  return {
    ...written,
    expect: status ? [state, reason, nextDue ?? startsAtAge].filter(Boolean).join(' ') : null,
    need: written.need && need,
    rule: written.rule && rule?.id,
  };
}

const CASES = Object.fromEntries(JURISDICTIONS.map((id) => [id, casesOf(id)]));

/** Whether one of a jurisdiction's cases for a check fails with this guidance. */
const isNoticed = (id, checkId, guidance) =>
  CASES[id].some((one) => {
    const got = one.written.check === checkId && outcome(one, guidance);
    return got && ['expect', 'need', 'rule'].some((key) => got[key] !== one.written[key]);
  });

/** Every copy of a value in which one number or day is off by one. */
function* offByOne(value, path = '') {
  for (const step of [-1, 1]) {
    if (typeof value === 'number') yield [`${path} ${value + step}`, value + step];
    if (typeof value === 'string' && isDay(value)) yield [`${path} ${step}`, addDays(value, step)];
  }
  for (const key of typeof value === 'object' ? Object.keys(value ?? {}) : []) {
    for (const [name, changed] of offByOne(value[key], `${path}.${key}`)) {
      yield [name, Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: changed })];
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
        (other.from ?? '') <= (rule.from ?? '') &&
        !other.until &&
        Object.entries(other.when ?? {}).every(([key, wanted]) => rule.when?.[key] === wanted),
    );
  return checkIsHidden || earlierRuleWins;
}

describe.each(JURISDICTIONS)('%s', (id) => {
  const guidance = guidanceFor(id);
  const cases = CASES[id];

  test('the plan gives each of its cases', () => {
    expect(cases.map((one) => outcome(one, guidance))).toEqual(cases.map(({ written }) => written));
  });

  test('changing any figure or day of any rule by one fails a case', () => {
    // A borrowed rule is proved where it comes from.
    const borrowed = guidance.fallsBackOn ? guidanceFor(guidance.fallsBackOn).rules : [];
    const own = guidance.rules.filter((rule) => !borrowed.some((other) => other.id === rule.id));
    const changes = own.flatMap((rule) => [...offByOne(rule)].map((change) => [rule, ...change]));
    const unnoticed = changes.filter(([rule, , changed]) => {
      const rules = guidance.rules.map((other) => (other === rule ? changed : other));
      const noticed = isNoticed(id, rule.checkId, { ...guidance, rules });
      return !noticed && !isShadowed(rule, changed, guidance);
    });
    expect(changes.length).toBeGreaterThanOrEqual(own.length * 2);
    expect(unnoticed.map(([rule, name]) => rule.id + name)).toEqual([]);
  });
});

/** Each copy of a check's field with one figure moved, or one entry gone. */
function changesTo(field, value) {
  const moved = [...offByOne(value)];
  if (field === 'tests') return moved.filter(([name]) => name.includes('remindMonths'));
  const entries = Array.isArray(value) ? value : [];
  const without = entries.map((gone, at) => [`.${at} gone`, value.filter((it) => it !== gone)]);
  return [...moved, ...without];
}

/** Whether two lists of risk lines take in the same people, at and beside every figure in them. */
function takeInTheSame(lines, others) {
  const figures = (name) =>
    [...lines, ...others]
      .flatMap(({ when }) => Object.entries(when))
      .flatMap(([key, figure]) => (new RegExp(`^m..${name}$`).test(key) ? figure : []));
  const around = (name) => [
    ...new Set([30, ...figures(name)].flatMap((it) => [it - 1, it, it + 1])),
  ];
  const families = [
    { relatives: 0, youngestRelative: Infinity },
    ...[1, 2].flatMap((relatives) =>
      around('YoungestRelative').map((youngestRelative) => ({ relatives, youngestRelative })),
    ),
  ];
  const rest = [
    {},
    { unusualRelative: true },
    { relativeHad: ['ovarian'] },
    ...HEALTH_FACTS.map((fact) => ({ health: [fact] })),
  ];
  const people = around('Age').flatMap((age) =>
    families.flatMap((family) =>
      rest
        .filter(({ unusualRelative }) => !unusualRelative || family.relatives > 0)
        .map((more) => ({ age, ...family, ...more })),
    ),
  );
  const takesIn = (list, facts) => list.some(({ when }) => truthOf(when, facts));
  return people.every((facts) => takesIn(lines, facts) === takesIn(others, facts));
}

test.each(['riskLines', 'endedBy', 'assessIf', 'tests'])(
  "changing a check's %s fails a case in a jurisdiction that uses them",
  (field) => {
    const uses = JURISDICTIONS.flatMap((id) =>
      guidanceFor(id).checks.map((check) => {
        const home = field in (guidanceFor(id).checkFields[check.id] ?? {}) ? id : 'shared';
        return { id, check, name: `${home} ${check.id}` };
      }),
    );
    const firsts = uses.filter((use) => use === uses.find(({ name }) => name === use.name));
    const changes = firsts.flatMap(({ name, check }) =>
      changesTo(field, check[field]).map(([what, changed]) => ({ name, check, what, changed })),
    );
    const unnoticed = changes.filter(({ name, check, changed }) => {
      const fails = (use) => {
        const checks = [{ ...use.check, [field]: changed }];
        return use.name === name && isNoticed(use.id, check.id, { ...guidanceFor(use.id), checks });
      };
      return !uses.some(fails) && !(field === 'riskLines' && takeInTheSame(check[field], changed));
    });
    expect(changes).not.toEqual([]);
    expect(unnoticed.map(({ name, what }) => name + what)).toEqual([]);
  },
);
