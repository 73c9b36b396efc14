import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { byId } from '../../src/shared/content/lookup';
import { contentFolder } from '../generated';
import { readContent } from './content';
import { withLiveChecks } from './liveChecks';

describe('content with a fault', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'content-'));
  const fileOf = (name) => path.join(folder, 'jurisdictions/ie', `${name}.json`);
  const read = (language = 'en') => readContent(language, folder, ['ie']);

  beforeEach(() => cpSync(contentFolder, folder, { recursive: true }));
  afterAll(() => rmSync(folder, { recursive: true }));

  // prettier-ignore
  test.each([
    ['orders', ({ orders }) => orders[0].steps.push('nowhere'), 'ie: there is no route "nowhere"'],
    ['orders', ({ clinician }) => clinician.steps.push('nowhere'), 'ie: there is no route "nowhere"'],
    ['orders', (file) => delete file.clinician, 'ie/orders.json: clinician'],
    ['orders', (file) => (file.clinician = null), 'ie/orders.json: the last order must have no condition'],
    ['orders', (file) => Object.assign(file, { clinician: null, orders: [{ id: 'all', when: {} }] }), '"all" has no steps'],
    ['orders', ({ orders }) => (orders[0].id = 'relative'), 'ie/orders.json: "relative" stands twice'],
    ['orders', ({ orders }) => (orders[0].when = { purpos: 'ask' }), 'unknown fact "purpos"'],
    ['orders', ({ orders }) => (orders[0].when = { not: { checkId: ['bowel'] } }), 'unknown checkId "bowel"'],
    ['routes', (routes) => routes.pop(), 'ie: there is no route'],
    ['routes', (routes) => routes.push({ ...routes[0], id: 'spare' }), 'no order with the route "spare"'],
    ['routes', (routes) => routes.push(routes[0]), 'stands twice'],
    ['routes', (routes) => delete routes[0].why.fr, 'ie/routes.json: 0.why.fr'],
    ['routes', (routes) => (routes[0].why.en = ''), 'ie/routes.json: 0.why.en'],
    ['routes', (routes) => (routes[0].line = { phone: '811, option 3' }), '0.line.phone'],
    ['routes', (routes) => (routes[0].line = { phone: '811' }), 'has a number with no source'],
    ['routes', (routes) => (routes[0].why.en = 'Say {{name}}.'), 'nothing fills {{name}}'],
    ['routes', (routes) => (routes[0].scripts = ['hotline']), 'there is no common script "hotline"'],
    ['sources', ({ sources }) => sources.shift(), 'ie: there is no source'],
    ['sources', ({ publishers }) => publishers.shift(), 'ie: there is no publisher'],
    ['rules', (rules) => (rules[0].checkId = 'gills'), 'there is no check "gills"'],
    ['rules', (rules) => (rules[0].schedule = { fit: 24 }), 'there is no breast test "fit"'],
    ['rules', (rules) => (rules[0].maxAge = 7), 'ends before it starts'],
    ['rules', (rules) => (rules[0].when = { minPacks: 20 }), 'unknown fact "minPacks"'],
    ['rules', (rules) => (rules[0].when = { minPackYears: '20' }), 'unknown fact "minPackYears"'],
    ['rules', (rules) => (rules[0].minage = 50), 'ie/rules.json: 0.minage'],
  ])('in %s.json is refused, with its cause (%#)', (name, spoil, cause) => {
    const content = JSON.parse(readFileSync(fileOf(name), 'utf8'));
    spoil(content);
    writeFileSync(fileOf(name), JSON.stringify(content));
    expect(read).toThrow(cause);
  });

  test('a new jurisdiction needs only its clinician to have every common order', () => {
    cpSync(path.dirname(fileOf('orders')), path.join(folder, 'jurisdictions/new'), {
      recursive: true,
    });
    const write = (name, content) =>
      writeFileSync(path.join(folder, `jurisdictions/new/${name}.json`), JSON.stringify(content));
    const steps = ['own-clinic', 'community-clinic'];
    write('orders', { clinician: { steps }, orders: [] });
    write('routes', [
      { id: 'own-clinic', name: { en: 'Your GP', fr: 'Votre médecin' }, cost: null },
    ]);
    write('scripts', {});
    const { common, packs } = readContent('en', folder, ['new']);
    expect(packs[0].orders).toMatchObject([
      { id: 'result', steps: ['test-provider', ...steps] },
      ...['advice', 'relative', 'done-early', 'default'].map((id) => ({ id, steps })),
    ]);
    const { cost, ...inherited } = byId(common.routes, 'own-clinic');
    expect(packs[0].routes).toEqual([{ ...inherited, name: 'Your GP' }]);
  });

  test('is refused when a file is cut short or missing, and read once it is whole', () => {
    expect(read('fr').packs[0].name).toBe('Irlande');
    writeFileSync(fileOf('rules'), '[{');
    expect(read).toThrow(/ie\/rules.json: +Invalid JSON/);
    rmSync(fileOf('rules'));
    expect(read).toThrow('jurisdictions/ie/rules.json is missing.');
  });
});

test("a province takes Canada's rules and sources only for the checks that it lacks", () => {
  const [province, canada] = readContent('en', contentFolder, ['ca-nb', 'ca']).packs;
  const borrowed = province.rules.filter(({ id }) => canada.rules.some((rule) => rule.id === id));
  const checkIds = borrowed.map(({ checkId }) => checkId);
  expect(checkIds).toContain('prostate');
  expect(checkIds).not.toContain('breast');
  expect(borrowed.filter((rule) => 'invited' in rule)).toEqual([]);
});

describe('a live check', () => {
  const packs = Object.fromEntries(
    ['en', 'fr'].map((language) => [
      language,
      readContent(language, contentFolder, ['quebec']).packs[0],
    ]),
  );
  function cited(language, ruleId, live) {
    const pack = withLiveChecks(packs[language], (other) => packs[other], live);
    const { quote, sourceId } = byId(pack.rules, ruleId);
    return { quote, ...byId(pack.sources, sourceId) };
  }
  const sentence = 'A test page says aged 50 to 74 and every 2 years.';
  const seen = (url, ...phrases) => ({
    [url]: {
      checkedOn: '2027-02-01',
      sentences: Object.fromEntries(phrases.map((it) => [it, sentence])),
    },
  });

  test('that was never run leaves the phrases, in their own language', () => {
    expect(cited('en', 'qc-breast-50', {}).quote.value).toEqual(['aged 50 to 74', 'every 2 years']);
    expect(cited('en', 'qc-prostate-55', {})).toMatchObject({
      quote: { language: 'fr', value: ['entre 55 et 69 ans'] },
      checkedOn: '2026-10-23',
      checkedAgainst: 'copy',
    });
  });

  test('puts in the whole sentence, once, for that page alone', () => {
    const live = seen(cited('en', 'qc-breast-50', {}).url, 'aged 50 to 74', 'every 2 years');
    expect(cited('en', 'qc-breast-50', live)).toMatchObject({
      quote: { value: [sentence] },
      checkedOn: '2027-02-01',
      checkedAgainst: 'live',
    });
    expect(cited('fr', 'qc-breast-50', live)).toEqual(cited('fr', 'qc-breast-50', {}));
  });

  test("takes a quotation from the page in the quotation's language, not the reader's", () => {
    const { url, quote } = cited('en', 'qc-cervix-21', {});
    const live = seen(url, ...quote.value);
    expect(cited('fr', 'qc-cervix-21', live).quote).toEqual({ language: 'en', value: [sentence] });
  });
});
