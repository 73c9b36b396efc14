import { LASTING_FACTS, SCRIPT_BLANKS, type CoreFact } from '../../src/shared/access';
import { factNamed, type When } from '../../src/shared/content/conditions';
import type { Common, Pack } from '../../src/shared/content/guidance';
import { UNSURE_TEST } from '../../src/shared/content/ids';
import ruleStrings from '../../src/shared/i18n/strings/en/rule.json';
import { NEEDS, PURPOSES, REASONS } from '../../src/shared/screening';
import { DERIVED, HEALTH_FACTS } from '../../src/shared/stored';
import { clauseName } from '../../src/shared/wording/ruleInWords';
import { AWAITED } from '../../src/shared/wording/steps';
import { lineIdsIn } from './checkChanges';
import { readStrings } from './strings';

/** The values that each fact can take. Null allows any. */
type Vocabulary = Record<string, readonly unknown[] | null>;

const YES_NO = [true, false];
const ids = (items: { id: string }[]) => items.map(({ id }) => id);
const repeatedIn = (all: string[]) => all.filter((id, index) => all.indexOf(id) !== index);

const PERSON: Vocabulary = Object.fromEntries(
  DERIVED.map(({ name, values = null }) => [name, values]),
);

const plainKeysIn = (value: unknown, path: string[] = []): string[] =>
  typeof value === 'string'
    ? value.replaceAll('{{person}}', '').includes('{{')
      ? []
      : [path.join('.')]
    : Object.entries(value as object).flatMap(([key, it]) => plainKeysIn(it, [...path, key]));

/** The keys of the interface strings that have no blanks, but for the person's name. */
const PLAIN_STRINGS = plainKeysIn(readStrings('en'));

/** The names by which a route takes common script sentences. */
const scriptNames = ({ scripts }: Common) =>
  Object.values(scripts).flatMap((entries) =>
    entries.flatMap(({ when }) => (when?.script ?? []) as string | string[]),
  );

/** The facts that only a pack may name, since their values belong to one jurisdiction. */
const LOCAL_FACTS = ['jurisdiction', 'area', 'ruleId'] as const satisfies CoreFact[];
type LocalFact = (typeof LOCAL_FACTS)[number];

const sharedVocabulary = (
  common: Common,
): Record<Exclude<CoreFact, LocalFact> | 'routeId' | 'script' | 'awaits', Vocabulary[string]> => ({
  ...Object.fromEntries(LASTING_FACTS.map((name) => [name, PERSON[name]])),
  checkId: ids(common.checks),
  group: ['cancer', 'other'],
  routeId: ids(common.routes),
  script: scriptNames(common),
  reason: REASONS,
  purpose: PURPOSES,
  need: NEEDS,
  relative: ['had', 'maybe', 'no'],
  risk: ['family', ...HEALTH_FACTS],
  atRisk: YES_NO,
  aboutFamily: YES_NO,
  averageRisk: YES_NO,
  routineAge: YES_NO,
  due: YES_NO,
  age: null,
  lastTest: [null, UNSURE_TEST, ...common.checks.flatMap(({ tests }) => ids(tests))],
  hasDoctor: YES_NO,
  hasLetter: YES_NO,
  awaits: AWAITED,
  chasing: [null, ...AWAITED],
});

function packVocabulary(common: Common, pack: Pack): Vocabulary {
  const { areas, exceptions } = pack;
  const local: Record<LocalFact, Vocabulary[string]> = {
    jurisdiction: [pack.id],
    area: [null, ...(areas?.list.map(({ code }) => code) ?? [])],
    ruleId: ids(pack.rules),
  };
  const own = [...ids(exceptions), ...Object.keys(areas?.facts ?? {})];
  return {
    ...sharedVocabulary(common),
    ...local,
    routeId: ids([...common.routes, ...pack.routes]),
    ...Object.fromEntries(own.map((fact) => [fact, null])),
  };
}

function unknownIn(when: When, vocabulary: Vocabulary): string[] {
  return Object.entries(when).flatMap(([key, wanted]) => {
    if (key === 'not') return unknownIn(wanted as When, vocabulary);
    const values = vocabulary[typeof wanted === 'number' ? factNamed(key) : key];
    if (values === undefined) {
      return LOCAL_FACTS.some((fact) => fact === key)
        ? `a condition names "${key}", but what one jurisdiction adds belongs in its pack`
        : `a condition names the unknown fact "${key}"`;
    }
    const strange = [wanted].flat().filter((value) => values && !values.includes(value));
    return strange.map((value) => `a condition names the unknown ${key} "${value}"`);
  });
}

/** Looks at every condition and every blank, wherever it stands. */
function faultsIn(content: unknown, vocabulary: Vocabulary): string[] {
  const faults: string[] = [];
  const text = JSON.stringify(content, (key, value) => {
    if (['when', 'requires', 'assessIf'].includes(key) && value)
      faults.push(...unknownIn(value, vocabulary));
    // Only these are given a person's name.
    const isAboutSomeone = key === 'openings' || key.endsWith('_named');
    return isAboutSomeone ? JSON.parse(JSON.stringify(value).replaceAll('{{person}}', '')) : value;
  });
  const blanks = [...text.matchAll(/{{(.*?)}}/g)].map(([, name]) => name);
  return [
    ...faults,
    ...blanks.flatMap((name) =>
      [...SCRIPT_BLANKS, 'interpreter'].some((known) => known === name)
        ? []
        : `nothing fills {{${name}}}`,
    ),
  ];
}

function packFaults(pack: Pack, common: Common): string[] {
  const { rules, sources, publishers, routes, orders, areas, nearby } = pack;
  const vocabulary = packVocabulary(common, pack);
  const missing = (kind: string, wanted: string[], known: string[]) =>
    wanted.filter((id) => !known.includes(id)).map((id) => `there is no ${kind} "${id}"`);
  const repeated = [rules, sources, publishers, routes].map(ids).flatMap(repeatedIn);
  const named = orders.flatMap(({ steps, also = [] }) => [...steps, ...also]);
  const lineNames = areas?.list.flatMap(({ lines }) => Object.keys(lines)) ?? [];
  const inert = routes.filter(
    (it) => !(it.line ?? it.areaLines ?? it.lists ?? it.link ?? it.mapSearch ?? it.takesScript),
  );
  const unsourced = routes.filter(({ source, line, otherLines = [], variants = [] }) => {
    const inVariants = variants.flatMap((it) => (it.source ? [] : (it.otherLines ?? [])));
    return !source && [line, ...otherLines, ...inVariants].some((it) => it && !it.source);
  });

  return [
    ...repeated.map((id) => `"${id}" stands twice`),
    ...rules.flatMap(({ checkId, sourceId, alsoSee = [], schedule, earlier, despite = [] }) => [
      ...missing('check', [checkId], ids(common.checks)),
      ...missing('source', [sourceId, ...alsoSee], ids(sources)),
      ...missing(
        `${checkId} test`,
        Object.keys({ ...(schedule === 'once' ? {} : schedule), ...earlier?.schedule }).concat(
          despite,
        ),
        ids(common.checks.find(({ id }) => id === checkId)?.tests ?? []),
      ),
    ]),
    ...rules
      .filter(({ minAge, maxAge }) => (maxAge ?? Infinity) < minAge)
      .map(({ id }) => `rule "${id}" ends before it starts`),
    ...missing(
      'publisher',
      sources.map(({ publisherId }) => publisherId),
      ids(publishers),
    ),
    ...missing('route', named, ids([...routes, ...common.routes])),
    ...missing(
      'common script',
      routes.flatMap(({ scripts = [] }) => scripts),
      scriptNames(common),
    ),
    ...missing('order with the route', ids(routes), named),
    ...missing(
      'area line',
      routes.flatMap(({ areaLines }) => areaLines?.name ?? []),
      lineNames,
    ),
    ...missing('interface string', Object.keys(pack.usage.strings), PLAIN_STRINGS),
    ...missing('check', Object.keys(nearby), ids(common.checks)),
    ...inert.map(({ id }) => `route "${id}" has nothing to act on`),
    ...unsourced.map(({ id }) => `route "${id}" has a number with no source`),
    ...faultsIn(rules, PERSON),
    ...rules
      .flatMap(({ when }) => Object.entries(when ?? {}))
      .map(([key, value]) => clauseName(key, value))
      .filter((name) => !(name in ruleStrings.if))
      .map((key) => `a rule's condition "${key}" cannot be put in words`),
    ...faultsIn({ ...pack, rules: [], checkFields: {} }, vocabulary),
    ...faultsIn(pack.checkFields, { ...PERSON, ...vocabulary }),
  ];
}

/** What a schema cannot see: ids that lead nowhere, and conditions on facts that do not exist. */
export const brokenReferences = (common: Common, packs: Pack[]): string[] => [
  ...faultsIn(common, { ...PERSON, ...sharedVocabulary(common) }).map(
    (fault) => `checks or common: ${fault}`,
  ),
  ...common.checks.flatMap((check) =>
    repeatedIn(lineIdsIn(check)).map((id) => `checks/${check.id}.json: "${id}" stands twice`),
  ),
  ...packs.flatMap((pack) => packFaults(pack, common).map((fault) => `${pack.id}: ${fault}`)),
];
