import { labelled, plain, quiet, strong, type Entry, type Line } from '../handout';
import { smokingTotals } from '../screening';
import {
  DETAILS,
  FAMILY_CANCERS,
  HEALTH_FACTS,
  personFacts,
  QUESTIONS,
  stillMatters,
  type Detail,
  type Question,
} from '../stored';
import { answerInWords, choiceInWords } from '../wording/answers';
import type { SummaryContext } from './context';

// These read the answers, never the plan, so no status can hide one. An unknown id is shown as it is.

const ORGANS = ['hasBreasts', 'hasCervix', 'hasProstate'] as const;

/** The answers that are worded here. A month of birth says no more than the age. */
const WORDED: (Question | Detail)[] = [
  ...ORGANS,
  ...(['age', 'bornIn', 'sex', 'hasFamilyDoctor', 'health', 'overweight'] as const),
  ...(['familyCancer', 'relativesHad', 'everSmoked', 'smoking'] as const),
];

/** Any other fact is given as Settings words it, so that declaring one is enough. */
function otherAnswers({ person: { profile }, today, words }: SummaryContext): string[] {
  const { t, language } = words;
  const questions = QUESTIONS.map((name) => [name, t(`questions.${name}.short`)] as const);
  const details = DETAILS.filter((name) => stillMatters(name, profile)).map(
    (name) => [name, t(`details.${name}.short`)] as const,
  );
  return [...questions, ...details].flatMap(([name, label]) => {
    const answer = !WORDED.includes(name) && answerInWords(name, profile, today, words);
    return answer ? labelled(label, answer, language) : [];
  });
}

function diagnoses({ person: { profile }, guidance, words: { t } }: SummaryContext): Line[] {
  const { hadBefore, assessed, health } = profile;
  if (hadBefore.length === 0)
    return [plain(t(health ? 'summary.noDiagnosis' : 'summary.notAnswered'))];
  return hadBefore.map((id) => {
    const said = guidance.checks.find((check) => check.id === id)?.hadBefore ?? id;
    const verdict = assessed[id];
    return strong(verdict ? `${said} (${t(`summary.assessed.${verdict}`)})` : said);
  });
}

function family({ person: { profile }, words: { t, language } }: SummaryContext): Line[] {
  const { familyCancer, relativesHad, relativeDetails } = profile;
  if (familyCancer === 'no') return [plain(t('summary.family.no'))];
  if (!Array.isArray(relativesHad)) return [plain(t(`summary.family.${familyCancer}`))];
  if (relativesHad.length === 0) return [plain(t('summary.family.noneOfFive'))];
  return relativesHad.map((id) => {
    const known = FAMILY_CANCERS.find((cancer) => cancer === id);
    const { count, youngestAge: age = null, unusual } = relativeDetails[id] ?? {};
    const many = count === 2 ? 'several' : 'one';
    const details = [
      t(`summary.family.count.${count ? many : 'unknown'}`),
      age === null ? t('summary.family.age.unknown') : t(`summary.family.age.${many}`, { age }),
      unusual && t('summary.family.unusual'),
    ];
    const name = known ? t(`cancers.${known}.name`) : id;
    return strong(labelled(name, details.filter(Boolean).join(', '), language));
  });
}

/** Rounded down, so that it never reaches a rule's threshold that the plan did not. */
export function packYearsInWords({ person, today, words: { t } }: SummaryContext) {
  const { packYears } = personFacts(person.profile, today);
  if (typeof packYears !== 'number') return undefined;
  return packYears < 1
    ? t('summary.smoking.underOne')
    : t('summary.smoking.packYears', { count: Math.floor(packYears) });
}

function tobacco(context: SummaryContext): Line[] {
  const { person, today, words } = context;
  const { everSmoked, smoking } = person.profile;
  const { t } = words;
  if (!everSmoked) return [plain(t('summary.smoking.never'))];
  if (!smoking) return [strong(t('summary.smoking.unknown'))];
  const { perDay, quitYear, answeredOn } = smoking;
  const { years } = smokingTotals(smoking, today);
  const amount = t('summary.smoking.amount', {
    perDay: Math.round(perDay),
    count: Math.round(years),
  });
  const now = quitYear
    ? t('summary.smoking.quit', { year: quitYear })
    : t('summary.smoking.current', { when: words.when(answeredOn.slice(0, 7)) });
  return [strong(`${packYearsInWords(context)} (${amount}), ${now}`)];
}

function otherRisks(context: SummaryContext): Line[] {
  const { health, overweight } = context.person.profile;
  const { t } = context.words;
  const risks = (health ?? []).map((id) => {
    const known = HEALTH_FACTS.find((fact) => fact === id);
    return known ? t(`summary.health.${known}`) : id;
  });
  if (overweight === 'yes') risks.push(t('summary.overweight'));
  risks.push(...otherAnswers(context));
  if (!health) return [...risks.map(strong), plain(t('summary.healthNotAnswered'))];
  return risks.length > 0 ? risks.map(strong) : [plain(t('summary.noOtherRisk'))];
}

function background({ person: { profile }, words }: SummaryContext): Line[] {
  const { t, language } = words;
  const doctor = choiceInWords(profile.hasFamilyDoctor, words).toLowerCase();
  const { sex } = profile;
  const facts = [
    labelled(t('questions.hasFamilyDoctor.short'), doctor, language),
    (sex === 'female' || sex === 'male') && t(`summary.sex.${sex}`),
    ...ORGANS.map((organ) => profile[organ] === 'yes' && t(`summary.organs.${organ}`)),
  ];
  return [quiet(facts.filter(Boolean).join('; '))];
}

const PARTS = { diagnoses, family, tobacco, otherRisks, background };

export const risksOf = (context: SummaryContext): Entry[] =>
  (Object.keys(PARTS) as (keyof typeof PARTS)[]).map((part) => ({
    title: context.words.t(`summary.risks.${part}`),
    lines: PARTS[part](context),
  }));
