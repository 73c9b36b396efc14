import type { When } from '../content/conditions';
import { byId } from '../content/lookup';
import type { Check } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import type { Strings } from '../i18n/setup';
import type { Words } from '../i18n/words';
import { ADULT_AGE, CIGARETTES_IN_A_PACK, intervalsOf, isDated } from '../screening';
import { answerBehind, type FamilyCancer } from '../stored';

type Clause = Exclude<keyof Strings['rule']['if'], 'relativeHad'>;

/** The name of a condition's words under `rule.if`. The generator refuses one that has none. */
export const clauseName = (key: string, value: When[string]): string =>
  typeof value === 'number' || key === 'relativeHad' ? key : `${key}=${value}`;

function clause(key: string, value: When[string], { t }: Words): string {
  if (key !== 'relativeHad')
    return t(`rule.if.${clauseName(key, value) as Clause}`, { amount: value });
  const cancers = [value].flat().map((cancer) => t(`cancers.${cancer as FamilyCancer}.phrase`));
  return t('rule.if.relativeHad', { cancer: cancers.join(t('rule.or')) });
}

function whom({ when }: Rule, { requires }: Check, words: Words): string {
  const all = { ...requires, ...when };
  const saysHowMuch = Object.keys(all).some((key) => answerBehind(key) === 'smoking');
  const clauses = Object.entries(all)
    .filter(([key]) => !(key === 'everSmoked' && saysHowMuch))
    .map(([key, value]) => clause(key, value, words));
  return clauses.length > 0 ? `, ${clauses.join(words.t('rule.and'))}` : '';
}

/** Sources split one run of advice into bands, and a band's last age must not read as the end. */
function wholeRun(rule: Rule, all: readonly Rule[]): Rule {
  // Two bands that are only "to discuss" may differ in all that their notes say.
  if (rule.recommendation === 'discuss' && !rule.schedule) return rule;
  // A first or last day is true of one band only.
  if (isDated(rule)) return rule;
  const advice = ({ checkId, recommendation, schedule, when, maxTests, staysInFrom }: Rule) =>
    JSON.stringify([checkId, recommendation, schedule, when, maxTests, staysInFrom]);
  const alike = all.filter((other) => !isDated(other) && advice(other) === advice(rule));
  const before = alike.find(({ maxAge }) => maxAge === rule.minAge - 1);
  const after = alike.find(({ minAge }) => minAge - 1 === rule.maxAge);
  if (!before && !after) return rule;
  return wholeRun(
    { ...rule, minAge: (before ?? rule).minAge, maxAge: (after ?? rule).maxAge },
    all,
  );
}

function agesInWords({ minAge, maxAge }: Rule, { t }: Words) {
  if (minAge === maxAge) return t('rule.ages.at', { minAge });
  const from = minAge > ADULT_AGE ? 'from' : 'adults';
  return t(maxAge === null ? `rule.ages.${from}` : `rule.ages.${from}To`, { minAge, maxAge });
}

const span = (months: number, kind: 'every' | 'later', { t }: Words) =>
  months % 12 === 0
    ? t(`rule.${kind}.years`, { count: months / 12 })
    : t(`rule.${kind}.months`, { count: months });

/** A rule in plain words, composed from its own figures so that the two cannot disagree. */
export function ruleInWords(rule: Rule, check: Check, words: Words, all: readonly Rule[]): string {
  const { t, language } = words;
  const intervals = Object.entries(intervalsOf(rule) ?? {}).map(([id, months]) => ({
    ...byId(check.tests, id),
    months,
  }));
  const [main] = intervals;
  const repeats = main && !main.waitOnly;
  // With no schedule the rule names no test: some begin with a questionnaire.
  const screening = t('rule.screening', { topic: check.spoken.topic[language] });
  const what = repeats
    ? `${main.phrase} ${span(main.months, 'every', words)}`
    : rule.schedule === 'once'
      ? t('rule.once', { test: check.tests[0].phrase })
      : (main?.phrase ?? screening);
  const ages = agesInWords(wholeRun(rule, all), words);

  return [
    t(`rule.advice.${rule.recommendation}`, {
      ages,
      whom: whom(rule, check, words),
      what,
      screening,
    }),
    ...intervals
      .slice(repeats ? 1 : 0)
      .map(({ phrase, months }) =>
        t('rule.after', { test: phrase, later: span(months, 'later', words) }),
      ),
    ...Object.entries(rule.earlier?.schedule ?? {}).map(([id, months]) =>
      t('rule.earlier', {
        test: byId(check.tests, id).phrase,
        date: words.date(rule.earlier?.before ?? ''),
        later: span(months, 'later', words),
      }),
    ),
    ...(rule.from ? [t('rule.from', { date: words.date(rule.from) })] : []),
    ...(rule.until ? [t('rule.until', { date: words.date(rule.until) })] : []),
    ...(rule.maxTests ? [t('rule.maxTests', { most: rule.maxTests })] : []),
    ...(rule.staysInFrom ? [t('rule.staysIn', { date: words.date(rule.staysInFrom) })] : []),
    ...(rule.when?.minPackYears ? [t('rule.packYear', { pack: CIGARETTES_IN_A_PACK })] : []),
  ].join(' ');
}
