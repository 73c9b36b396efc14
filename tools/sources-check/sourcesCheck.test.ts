import { createServer } from 'node:http';
import { onLoopback } from '../testing/loopback';
import { checkPage } from './checkPage';
import { checkSources } from './checkSources';

const RULE = 'In this test, people aged 50 to 74 are seen every 2 years.';
const PAGES = {
  '/rule': `<nav>aged 50 to 74, every 2 years</nav><h1>Ages</h1><p>This page changes every 2 years.
    In this test, people aged&nbsp;50 to\u202f74 are seen <a href="/x">every 2&#160;years</a>. More follows.</p>
    <ul><li>Phone: 514\u00a0555\u20110100</li><li>1 877 555-0199</li></ul>`,
  '/new-ages':
    '<p>People aged 45 to 74 are seen every 2 years. <script>"aged 50 to 74"</script></p>',
};
let sample;
const address = onLoopback(
  createServer(({ url }, response) => {
    if (url === '/slow') return;
    if (url === '/old') response.writeHead(301, { Location: '/rule' }).end();
    else if (url === '/sample') response.writeHead(200, sample.headers).end(sample.body);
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
    hidden: [],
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

function checkSample(body, claims, headers = {}) {
  sample = { body, headers };
  return checkPage({ url: address('/sample'), phrases: [], phones: [], ...claims });
}

test('a link to a part of a page has not moved', async () => {
  expect(await checkPage(page('/rule#ages'))).toEqual({ verdict: 'confirmed', sentences });
});

test.each([
  ['<template>', '</template>'],
  ['<div hidden>', '</div>'],
  ['<div aria-hidden="true">', '</div>'],
  ['<div style="color: red; DISPLAY : none">', '</div>'],
  ['<div style="visibility:hidden">', '</div>'],
  ['<del>', '</del>'],
])('a phrase or number only inside %s is flagged', async (open, close) => {
  const html = `<!doctype html><html><head><title>aged 50 to 74</title></head><body><p>Now 45 to 74.</p>
    <main>${open}<p>People aged 50 to 74 call 811.</p>${close}</main></body></html>`;
  expect(
    await checkSample(html, { phrases: ['aged 50 to 74', 'yearly'], phones: ['811'] }),
  ).toEqual({
    verdict: 'changed',
    missing: ['aged 50 to 74', 'yearly', '811'],
    hidden: ['aged 50 to 74', '811'],
  });
});

test.each([
  ['Aged 50 to 74<sup>1</sup> only.', '50 to 74', 'Aged 50 to 74 only.'],
  ['To 74<sup><a href="#f"><i>Footnote </i>1,2</a></sup> only.', '74 only', 'To 74 only.'],
  ['By your 50<sup>th</sup> birthday.', '50th birthday', 'By your 50th birthday.'],
  ['Over 25 kg/m<sup>2</sup>.', 'Over 25', 'Over 25 kg/m2.'],
  ['Dé&shy;pistage jusqu’à 74 ans.', "jusqu'à 74\u00a0ans", 'Dépistage jusqu’à 74 ans.'],
])('%s confirms "%s"', async (html, phrase, sentence) => {
  expect(await checkSample(html, { phrases: [phrase] })).toEqual({
    verdict: 'confirmed',
    sentences: { [phrase]: sentence },
  });
});

test.each([
  ['latin1', '', { 'Content-Type': 'text/html; charset=ISO-8859-1' }],
  ['latin1', '<meta charset="windows-1252">', { 'Content-Type': 'text/html' }],
  ['latin1', '<meta http-equiv="Content-Type" content="text/html; charset=iso-8859-1">', {}],
  ['utf8', '', { 'Content-Type': 'text/html' }],
])('a page in %s is read, given %j and %j', async (encoding, meta, headers) => {
  const body = Buffer.from(`${meta}<p>Âgées de 50 à 74 ans.</p>`, encoding);
  expect(await checkSample(body, { phrases: ['50 à 74 ans'] }, headers)).toEqual({
    verdict: 'confirmed',
    sentences: { '50 à 74 ans': 'Âgées de 50 à 74 ans.' },
  });
});

test.each([
  ['514-555-0100', '+1 (514) 555-0100', 'confirmed'],
  ['514-555-0100', '1-514-555-0100', 'confirmed'],
  ['1-877-555-0199', '877.555.0199', 'confirmed'],
  ['0808 157 0199', '0808 1570 199', 'confirmed'],
  ['0808 157 0199', '+44 (0)808 157 0199', 'confirmed'],
  ['0808 157 0199', '+44 808 157 0199', 'confirmed'],
  ['1800 160 401', '1800160401', 'confirmed'],
  ['811', '8-1-1, 24 hours a day', 'confirmed'],
  ['811', '1811', 'changed'],
  ['811', '514 811-0100', 'changed'],
  ['1800 160 401', '800 160 401', 'changed'],
  ['514-555-0100', '514-555-01001', 'changed'],
])('%s, printed as %s, is %s', async (phone, printed, verdict) => {
  expect(await checkSample(`<p>Call ${printed}.</p>`, { phones: [phone] })).toMatchObject({
    verdict,
  });
});
