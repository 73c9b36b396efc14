import {
  groupByListing,
  stepScript,
  thingsToHaveReady,
  type Caller,
  type Errand,
  type Step,
} from '../access';
import type { Guidance } from '../content/guidance';
import type { Day } from '../dates';
import { labelled, plain, quiet, type Handout, type Line, type Section } from '../handout';
import type { Language } from '../i18n/languages';
import type { Words } from '../i18n/words';
import type { Directory } from '../places';
import type { Appointment } from '../stored';
import { bookingLine } from '../wording/answers';
import { safetyLine } from '../wording/safety';
import { chaseFrom, chaseLine, checkNames, waitTitle } from '../wording/steps';
import { contactOf, placesOf } from './contacts';

export type CallSheetInput = {
  steps: readonly Step[];
  waits: readonly Errand[];
  appointments: readonly Appointment[];
  errands: readonly Errand[];
  guidance: Guidance;
  directory: Directory | undefined;
  caller: Caller;
  callLanguage: Language;
  today: Day;
  words: Words;
};

const LARGE_PRINT_POINTS = 16;

/** On a booking site, what to pick for each listing. */
function siteLines({ errands }: Step, { guidance, words }: CallSheetInput): Line[] {
  const groups = groupByListing(errands).filter(([{ route }]) => route.steps);
  return groups.map((group) => ({
    lead: labelled(
      groups.length > 1 ? checkNames(group, guidance.checks) : words.t('where.onTheSite'),
      '',
      words.language,
    ),
    text: group[0].route.steps?.join(' ') ?? '',
  }));
}

function readyLines({ errands }: Step, { guidance, words: { t } }: CallSheetInput): Line[] {
  return thingsToHaveReady(errands).map(({ ready, about }, _, all) => {
    const names = checkNames(about, guidance.checks);
    return plain(`${all.length > 1 ? t('step.readyFor', { names }) : t('where.ready')} ${ready}`);
  });
}

const scriptLine = (
  errands: Step['errands'],
  { caller, callLanguage, words }: CallSheetInput,
): Line => ({
  lead: labelled(words.t('script.title'), '', words.language),
  text: stepScript(errands, callLanguage, caller).sentences.join(' '),
  style: 'strong',
  language: callLanguage,
});

/** The next number to try. After a site it comes with its words, since the reader may not be online. */
function fallbackLines(
  { errands: [lead, ...others], destination }: Step,
  input: CallSheetInput,
): Line[] {
  const { words } = input;
  const route = lead.journey.next.find((next) => next.line && next.destination !== destination);
  if (!route) return [];
  const alsoThere = others.flatMap((errand) => {
    const own = errand.journey.next.find((next) => next.destination === route.destination);
    return own ? { ...errand, route: own } : [];
  });
  const names = checkNames([lead, ...alsoThere], input.guidance.checks);
  const name = alsoThere.length < others.length ? `${route.name} (${names})` : route.name;
  return [
    ...contactOf(route, words).map((line) => ({
      lead: `${labelled(words.t('where.ifNot'), name, words.language)}. ${line.lead}`,
      text: line.text,
    })),
    ...(lead.route.takesScript ? [] : [scriptLine([{ ...lead, route }, ...alsoThere], input)]),
  ];
}

function linesOf(step: Step, input: CallSheetInput): Line[] {
  const { guidance, directory, caller, words } = input;
  const { t } = words;
  const [lead] = step.errands;
  const { route } = lead;
  const chase = chaseLine(lead, words);
  return [
    plain(t('step.for', { names: checkNames(step.errands, guidance.checks) })),
    ...(chase ? [plain(chase)] : []),
    ...contactOf(route, words),
    ...(route.hours ? [plain(`${t('where.hours')} ${route.hours}`)] : []),
    ...readyLines(step, input),
    ...(caller.name !== null && route.forSomeoneElse ? [plain(route.forSomeoneElse)] : []),
    ...(route.takesScript ? [scriptLine(step.errands, input)] : []),
    ...siteLines(step, input),
    ...placesOf(lead, directory, words),
    ...fallbackLines(step, input),
  ];
}

function underWay({ waits, appointments, guidance, today, words }: CallSheetInput): Line[] {
  const about = (goals: Parameters<typeof checkNames>[0], ...parts: (string | null)[]) =>
    plain(
      labelled(
        checkNames(goals, guidance.checks),
        parts.filter(Boolean).join(', '),
        words.language,
      ),
    );
  return [
    ...appointments.map((it) =>
      about(it.checks, bookingLine(it, today, words), it.place, it.phone),
    ),
    ...waits.flatMap((errand) =>
      errand.wait
        ? about([errand], waitTitle(errand.wait, words), chaseFrom(errand.wait, words))
        : [],
    ),
  ];
}

/** The steps with their numbers and words, in large print, for someone who does not use the app. */
export function callSheetOf(input: CallSheetInput): Handout {
  const { steps, errands, guidance, caller, today, words } = input;
  const { name } = caller;
  const { t, date, language } = words;
  const text = (lines: Line[], title?: string): Section[] =>
    lines.length > 0 ? [{ kind: 'text', title, lines }] : [];
  return {
    language,
    title: t('callSheet.title'),
    subtitle: [name, guidance.name, date(today)].filter(Boolean).join(' · '),
    typeSizes: [LARGE_PRINT_POINTS],
    pages: [
      [
        ...text(steps.length === 0 ? [plain(t('step.none'))] : []),
        ...text(name !== null && steps[0] ? [plain(t('people.beforeCalling', { name }))] : []),
        ...steps.flatMap((step, index) =>
          text(linesOf(step, input), `${index + 1}. ${step.errands[0].route.name}`),
        ),
        ...text(underWay(input), t('step.underWay')),
        ...text([
          ...errands.slice(0, 1).map(({ situation }) => plain(safetyLine(situation, words))),
          quiet(t('callSheet.asOf', { date: date(guidance.checkedOn) })),
        ]),
      ],
    ],
  };
}
