import { createServer } from 'node:http';
import { rules } from '../../src/shared/content/guidelines';
import { onLoopback } from '../testing/loopback';
import { checkPage } from './checkPage';
import { checkSources } from './checkSources';
import { citedPages } from './pages';

const RULE = 'In this test, people aged 50 to 74 are seen every 2 years.';
const PAGES = {
  '/rule': `<nav>aged 50 to 74, every 2 years</nav><h1>Ages</h1><p>This page changes every 2 years.
    In this test, people aged&nbsp;50 to\u202f74 are seen <a href="/x">every 2&#160;years</a>. More follows.</p>
    <ul><li>Phone: 514\u00a0555\u20110100</li><li>1 877 555-0199</li></ul>`,
  '/new-ages':
    '<p>People aged 45 to 74 are seen every 2 years. <script>"aged 50 to 74"</script></p>',
};
const address = onLoopback(
  createServer(({ url }, response) => {
    if (url === '/slow') return;
    if (url === '/old') response.writeHead(301, { Location: '/rule' }).end();
    else response.writeHead(PAGES[url] ? 200 : 404).end(PAGES[url]);
  }),
);
const page = (path, phones = []) => ({
  url: address(path),
  phrases: ['aged 50 to 74', 'every 2 years'],
  phones,
});
const sentences = { 'aged 50 to 74': RULE, 'every 2 years': RULE };

test('a page with its phrases and numbers is confirmed, whatever its spaces', async () => {
  expect(await checkPage(page('/rule', ['514-555-0100', '1-877-555-0199']))).toEqual({
    verdict: 'confirmed',
    sentences,
  });
});

test('a redirect is reported as moved', async () => {
  expect(await checkPage(page('/old'))).toEqual({
    verdict: 'moved',
    to: address('/rule'),
    sentences,
  });
});

test('a missing phrase or number is reported as changed', async () => {
  expect(await checkPage(page('/new-ages', ['514-555-0100']))).toEqual({
    verdict: 'changed',
    missing: ['aged 50 to 74', '514-555-0100'],
  });
});

test('an error or a time-out is reported as unreachable', async () => {
  expect(await checkPage(page('/gone'))).toEqual({ verdict: 'unreachable', why: 'HTTP 404' });
  expect(await checkPage(page('/slow'), 50)).toEqual({
    verdict: 'unreachable',
    why: expect.stringMatching(/timeout/),
  });
});

test('a page that fails keeps what was saved before', async () => {
  const earlier = { checkedOn: '2026-12-01', sentences: { 'aged 50 to 74': 'Earlier.' } };
  const lines = [];
  const result = await checkSources(
    ['/rule', '/new-ages', '/gone'].map((path) => page(path)),
    {
      before: { [address('/new-ages')]: earlier },
      today: '2027-01-06',
      print: (line) => lines.push(line),
    },
  );
  expect(result).toEqual({
    failed: 2,
    checks: {
      [address('/rule')]: { checkedOn: '2027-01-06', sentences },
      [address('/new-ages')]: earlier,
    },
  });
  expect(lines.flatMap((line) => line.match(/^\w+/) ?? [])).toEqual([
    'confirmed',
    'changed',
    'unreachable',
  ]);
});

test('every quoted phrase and every bundled number is on the list to check', () => {
  const pages = citedPages();
  const bundled = ['routes', 'regions', 'places'].flatMap((name) =>
    JSON.stringify(require(`../../src/shared/content/data/${name}.json`)).match(
      /(?<="phone":")[\d-]+/g,
    ),
  );
  expect(new Set(pages.flatMap(({ phones }) => phones))).toEqual(new Set(bundled));
  expect(new Set(pages.flatMap(({ phrases }) => phrases))).toEqual(
    new Set(rules.flatMap(({ quote }) => Object.values(quote).flat())),
  );
});
