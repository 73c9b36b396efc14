import * as v from 'valibot';
import { dialDigits } from '../text/phone';
import { CHECK_IDS, REGIONS } from '../vocabulary';
import { citationOf } from './citation';
import { countries } from './countries';
import { checks, publishers, rules, sources } from './guidelines';
import { places } from './places';
import { healthRegions } from './regions';
import { routeOrders, routes, scripts } from './routes';
import { CheckSchema, RulesSchema, SourcesSchema } from './schemas/guidelines';
import { PlacesSchema } from './schemas/places';
import { OrdersSchema, RegionsSchema, RoutesSchema, ScriptsSchema } from './schemas/routes';

const ids = (items) => items.map(({ id }) => id);
const problems = (schema, data) =>
  v.safeParse(schema, data).issues?.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`) ??
  [];

test.each([
  ['rules', RulesSchema],
  ['sources', SourcesSchema],
  ['routes', RoutesSchema],
  ['route-orders', OrdersSchema],
  ['scripts', ScriptsSchema],
  ['regions', RegionsSchema],
  ['places', PlacesSchema],
  ...CHECK_IDS.map((id) => [`checks/${id}`, CheckSchema]),
])('%s.json fits its schema', (name, schema) => {
  expect(problems(schema, require(`./data/${name}.json`))).toEqual([]);
});

test('a missing translation does not fit', () => {
  expect(problems(CheckSchema, { ...checks.lung, purpose: { en: 'A scan.' } })).toEqual([
    expect.stringContaining('purpose.fr'),
  ]);
});

test('the bundle is whole', () => {
  expect([rules.length, sources.length, healthRegions.length]).toEqual([20, 12, 18]);
  expect(places.filter(({ kind }) => kind === 'mammography_centre')).toHaveLength(103);
  expect(countries.filter(({ en, fr }) => en && fr)).toHaveLength(249);
  for (const items of [rules, sources, routes, routeOrders.orders]) {
    expect(new Set(ids(items)).size).toBe(items.length);
  }
});

test('no two rules of a check overlap, or leave a gap between them', () => {
  for (const region of REGIONS) {
    for (const checkId of CHECK_IDS) {
      const own = rules
        .filter((rule) => rule.region === region && rule.checkId === checkId)
        .sort((a, b) => a.minAge - b.minAge);
      expect(own).not.toHaveLength(0);
      expect(own.slice(1).map(({ id, minAge }) => [id, minAge])).toEqual(
        own.slice(1).map(({ id }, index) => [id, (own[index].maxAge ?? Infinity) + 1]),
      );
    }
  }
});

test.each(rules)('$id has its source, and an interval for each test if any', (rule) => {
  expect(ids(sources)).toEqual(expect.arrayContaining([rule.sourceId, ...rule.alsoSee]));
  const source = sources.find(({ id }) => id === rule.sourceId);
  expect(ids(publishers)).toContain(source.publisherId);
  expect(Object.keys(source.url)).toEqual(expect.arrayContaining(Object.keys(rule.quote)));
  expect(rule.maxAge ?? Infinity).toBeGreaterThanOrEqual(rule.minAge);
  if (rule.recommendation === 'recommended' || rule.intervalMonths) {
    expect(Object.keys(rule.intervalMonths)).toEqual(checks[rule.checkId].tests);
  }
});

test('every route that an order or a script names exists', () => {
  const named = [
    ...routeOrders.orders.flatMap(({ steps, also }) => [...steps, ...also]),
    ...[
      ...scripts.greetings,
      ...scripts.requests,
      ...scripts.lastTests,
      ...scripts.replies,
    ].flatMap(({ when }) => when.routeId ?? []),
  ];
  expect([...new Set(named)].sort()).toEqual(ids(routes).sort());
});

test('every region outside the north has a designated centre with a number', () => {
  const served = places.filter(
    ({ kind, phone }) => kind === 'mammography_centre' && dialDigits(phone).length >= 10,
  );
  expect([...new Set(served.map(({ healthRegion }) => healthRegion))]).toEqual(
    healthRegions.filter(({ has811 }) => has811).map(({ code }) => code),
  );
});

test('English and French content give the same figures', () => {
  const figures = (text) =>
    text
      .replace(/(\d)[,\u00a0](?=\d{3})/g, '$1')
      .match(/\d+/g)
      ?.sort();
  const pairs = [];
  JSON.stringify([checks, rules, routes, scripts], (key, value) => {
    if (['quote', 'source', 'url', 'hours'].includes(key)) return undefined;
    if (typeof value?.fr === 'string') pairs.push(value);
    return value;
  });
  expect(pairs.length).toBeGreaterThan(300);
  expect(pairs.filter(({ en, fr }) => `${figures(en)}` !== `${figures(fr)}`)).toEqual([]);
});

describe('a citation', () => {
  const rule = rules.find(({ id }) => id === 'qc-breast-50');

  test('puts each phrase in its own quotation marks and language', () => {
    expect(citationOf(rule, 'en', {}).quotes).toEqual(['“aged 50 to 74”', '“every 2 years”']);
    const frenchOnly = rules.find(({ id }) => id === 'qc-prostate-55');
    expect(citationOf(frenchOnly, 'en', {})).toMatchObject({
      language: 'fr',
      quotes: ['«\u00a0entre 55 et 69 ans\u00a0»'],
      checked: { on: '2026-10-23', against: 'copy' },
    });
  });

  test('shows the whole sentence, once, after a live check of that page', () => {
    const sentence = 'A test page says aged 50 to 74 and every 2 years.';
    const live = {
      [citationOf(rule, 'en', {}).url]: {
        checkedOn: '2027-02-01',
        sentences: { 'aged 50 to 74': sentence, 'every 2 years': sentence },
      },
    };
    expect(citationOf(rule, 'en', live)).toMatchObject({
      quotes: [`“${sentence}”`],
      checked: { on: '2027-02-01', against: 'live' },
    });
    expect(citationOf(rule, 'fr', live).checked.against).toBe('copy');
  });
});
