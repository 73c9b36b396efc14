import { plain, quiet, type Handout, type Row, type Section } from '../handout';
import { currentAge } from '../screening';
import type { SummaryContext } from './context';
import { itemsOf, type Item } from './items';
import { CAVEAT_MARK, caveatsOf, nextDatesOf } from './nextDate';
import { requestsOf } from './requests';
import { lastTestsOf, notedIn, notesOf, otherAbnormalOf } from './results';
import { risksOf } from './risks';
import { sourcesOf } from './sources';

const TYPE_SIZES = [11, 10.5, 10];

const COLUMNS = [
  ['check', 17],
  ['last', 38],
  ['next', 18],
  ['request', 27],
] as const;

function rowOf(item: Item, context: SummaryContext): Row {
  const { t, when } = context.words;
  if (item.declined) {
    const day = context.person.choices.declined[item.id];
    const line = day ? t('summary.declined', { when: when(day) }) : t('summary.setAside');
    return { title: item.name, cells: [[plain(line)]] };
  }
  const cells = [lastTestsOf, nextDatesOf, requestsOf].map((cellOf) => cellOf(item, context));
  return { title: item.name, cells };
}

function footOf(items: Item[], withNotes: boolean, { person, words }: SummaryContext): Section {
  const { t } = words;
  const hasAbnormal = person.records.some(({ result }) => result === 'abnormal');
  const hasCaveat = items.some((item) => caveatsOf(item, words).length > 0);
  const sentences = [
    hasCaveat && `${CAVEAT_MARK} ${t('summary.foot.caveat')}`,
    hasAbnormal && t('summary.foot.abnormal'),
    t('summary.foot.madeWith', { app: t('app.name') }),
    t('disclaimers.advice.title'),
    withNotes && t('summary.foot.notes'),
  ];
  return { kind: 'text', lines: [quiet(sentences.filter(Boolean).join(' '))] };
}

function disclaimerOf({ words: { t } }: SummaryContext): Section {
  const sentences = (['symptoms', 'independent'] as const).flatMap((point) => [
    t(`disclaimers.${point}.title`),
    t(`disclaimers.${point}.text`),
  ]);
  return { kind: 'text', lines: [quiet(sentences.join(' '))] };
}

function isFilled(section: Section): boolean {
  if (section.kind === 'entries') return section.entries.length > 0;
  if (section.kind === 'table') return section.rows.length > 0;
  return section.kind === 'fields' || section.lines.length > 0;
}

export type Summary = Handout & {
  /** Whether a test that it shows has a note, included or not. */
  hasNotes: boolean;
};

/** One page for a clinician, and a second for notes and sources. */
export function summaryOf(context: SummaryContext, { withNotes }: { withNotes: boolean }): Summary {
  const { person, today, guidance, words } = context;
  const { t, language } = words;
  const items = itemsOf(context);
  const notes = withNotes ? notesOf(items, context) : [];

  const first: Section[] = [
    {
      kind: 'fields',
      fields: [
        { label: t('summary.name'), value: person.name },
        { label: t('summary.birthDate'), value: null },
        { label: t('questions.age.short'), value: String(currentAge(person.profile, today)) },
      ],
    },
    { kind: 'entries', title: t('summary.sections.risks'), entries: risksOf(context) },
    {
      kind: 'table',
      title: t('summary.sections.checks'),
      columns: COLUMNS.map(([id, share]) => ({ title: t(`summary.columns.${id}`), share })),
      rows: items.map((item) => rowOf(item, context)),
    },
    {
      kind: 'entries',
      title: t('summary.sections.otherAbnormal'),
      entries: otherAbnormalOf(items, context),
      prose: true,
    },
    footOf(items, notes.length > 0, context),
  ];
  const second: Section[] = [
    { kind: 'entries', title: t('summary.sections.notes'), entries: notes, prose: true },
    ...sourcesOf(items, context),
    disclaimerOf(context),
  ];
  return {
    language,
    title: t('summary.pageTitle'),
    subtitle: [words.date(today), guidance.guidanceName].join(' · '),
    pages: [first, second].map((page) => page.filter(isFilled)),
    typeSizes: TYPE_SIZES,
    hasNotes: items.some((item) => notedIn(item).length > 0),
  };
}
